import { createSrt } from '../../../test/support/subtitle-builders'
import { pickBurnInputs } from '../../harness/app-steps'
import type { Scenario } from '../scenario'

const LONG_NAME = 'Dolomites – the long way over the pass, second edit (final) 山の旅'

const ASS_WITH_FAULTS = `[Script Info]
ScriptType: v4.00+

[V4+ Styles]
Format: Name, Fontname, Fontsize
Style: Default,Gandhi Sans,28

[Events]
Format: Layer, Start, End, Style, Name, MarginL, MarginR, MarginV, Effect, Text
Dialogue: 0,0:00:01.00,0:00:03.00,Default,,0,0,0,,{\\fnKomika Axis}We left before dawn.
Dialogue: 0,0:00:04.00,0:00:06.00,Narrator,,0,0,0,,The path climbs through the forest.
`

export const scenarios: Scenario[] = [
  {
    name: 'valid',
    async run({ open, tap, chooseFiles, waitForText, encoder, capture, page }) {
      await open()
      await tap('Burn subtitles')
      await waitForText('Pick video')
      await capture('empty')
      await tap('Pick video')
      await tap('Files')
      const resumeProbes = encoder.holdProbes()
      await chooseFiles('dolomites.mp4')
      await waitForText('Getting your video…')
      await capture('picking')
      resumeProbes()
      await waitForText('dolomites.mp4')
      await tap('Pick subtitles')
      await chooseFiles('english.srt')
      await waitForText('All cues')
      await capture('valid')

      await tap('Shift timing, 0.0 s')
      await tap('1.0 seconds later')
      await capture('shift')
      await page.getByLabel('Seconds', { exact: true }).fill('12.5')
      await tap('Apply')
      await waitForText('+12.5 s')
      await capture('warnings')
      await page.getByRole('button', { name: /All cues/ }).click()
      await waitForText('Cue 1')
      await capture('cues')
      await page.getByRole('button', { name: /^Cue 2,/ }).click()
      await capture('cue-editor')
      await tap('Cancel')
      await page.getByLabel('Search cues').fill('glacier')
      await waitForText('No matching cues')
      await capture('cues-no-match')
      await tap('Back')
      await tap('Back')
      await capture('discard')
    },
  },
  {
    name: 'errors',
    async run(session) {
      const { open, tap, waitForText, capture, page } = session
      await open()
      await pickBurnInputs(session, 'dolomites.mp4', 'broken.srt')
      await waitForText('1280 × 720')
      await waitForText('Fix 2 errors to continue')
      await capture('blocked')
      await page.getByRole('button', { name: /View all/ }).click()
      await waitForText('Subtitle errors')
      await capture('errors')
      await tap('Fix it')
      await waitForText('Corrected')
      await capture('errors-fixed')
      await page.getByRole('button', { name: 'Edit line' }).first().click()
      const lineField = page.getByLabel('Line', { exact: true })
      await lineField.fill('00:00:22,000 --> 00:00:24,5')
      await tap('Save')
      await waitForText('needs 3 digits')
      await capture('editor-error')
      await lineField.fill('00:00:22,000 --> 00:00:24,500')
      await tap('Save')
      await waitForText('Corrections 2')
      await capture('errors-resolved')
      await tap('Done')
      await capture('corrected')
    },
  },
  {
    name: 'bad-input',
    options: { switches: { deniesAccess: true } },
    async run({ open, tap, chooseFiles, waitForText, capture, setSwitches }) {
      await open()
      await tap('Burn subtitles')
      await tap('Pick video')
      await tap('Photo library')
      await waitForText('Open system settings')
      await capture('access-denied')
      await setSwitches({ deniesAccess: false })
      await tap('Pick video')
      await tap('Files')
      await chooseFiles({ name: 'holiday.mp4', content: 'Not a video' })
      await waitForText('Can’t use holiday.mp4')
      await tap('Pick subtitles')
      await chooseFiles({ name: 'captions.srt', content: 'WEBVTT\n\n00:01.000 --> 00:02.000\nHi' })
      await waitForText('WebVTT file')
      await capture('bad-files')

      await tap('Pick video')
      await tap('Files')
      await chooseFiles({ name: `${LONG_NAME}.mp4`, copyOf: 'lagoon.mp4' })
      await waitForText('720 × 1280')
      await tap('Replace subtitle')
      const frenchSrt = createSrt(['Le café était déjà fermé.', 'Nous sommes partis à la nuit.'])
      await chooseFiles({ name: `${LONG_NAME}.srt`, content: Buffer.from(frenchSrt, 'latin1') })
      await waitForText('isn’t saved as UTF-8')
      await capture('bad-encoding')
      await tap('Choose encoding')
      await capture('encoding')
      await tap('Use Windows-1252')
      await waitForText('All cues')
      await capture('portrait-long-names')
    },
  },
  {
    name: 'ass',
    async run(session) {
      const { open, tap, chooseFiles, waitForText, capture, page } = session
      await open()
      await pickBurnInputs(session, 'dolomites.mp4', 'styled.ass')
      await waitForText('1280 × 720')
      await waitForText('Styles come from the file')
      await capture('ass')
      await tap('Change subtitles')
      await chooseFiles({ name: 'episode-04.ass', content: ASS_WITH_FAULTS })
      await waitForText('Unknown style')
      await capture('ass-unknown-style')
      await tap('Fix it')
      await waitForText('2 fonts missing')
      await capture('ass-missing-fonts')
      await page.getByRole('button', { name: /All cues/ }).click()
      await page.getByRole('button', { name: /^Cue 1,/ }).click()
      await capture('ass-cue-editor')
    },
  },
  {
    name: 'outside-video',
    async run(session) {
      const { open, tap, chooseFiles, waitForText, capture, page } = session
      const srt = createSrt(['We left before dawn.', 'The path climbed through the pines.'])
      await open()
      await pickBurnInputs(session, 'dolomites.mp4', 'english.srt')
      await tap('Change subtitles')
      await chooseFiles({ name: 'part-2.srt', content: srt.replaceAll('00:00:', '00:04:') })
      await waitForText('No subtitles would show')
      await capture('no-visible-cue')
      await tap('Change subtitles')
      await chooseFiles({ name: 'timeline.srt', content: srt.replaceAll('00:00:', '01:00:') })
      await waitForText('Move 1 hour earlier')
      await capture('timeline-start')
      await tap('Move 1 hour earlier')
      await page.getByRole('button', { name: /2 corrections/ }).click()
      await tap('Undo all')
      await capture('undo-all')
    },
  },
  {
    name: 'many-problems',
    async run({ open, tap, chooseFiles, waitForText, capture, page }) {
      await open()
      await tap('Burn subtitles')
      await tap('Pick subtitles')
      const content = createSrt(Array<string>(50_000).fill('Hello')).replaceAll('-->', '->')
      const devTools = await page.context().newCDPSession(page)
      await devTools.send('Emulation.setCPUThrottlingRate', { rate: 20 })
      await chooseFiles({ name: 'archive.srt', content })
      await waitForText('Checking subtitles…')
      await capture('validating')
      await devTools.send('Emulation.setCPUThrottlingRate', { rate: 1 })
      await page.getByRole('button', { name: /View all/ }).click()
      await waitForText('Fix all (50,000)')
      await capture('many-problems')
      await tap('Fix all (50,000)')
      await waitForText('Undo all')
      await capture('many-corrections')
    },
  },
  {
    name: 'failed-job',
    async run({ open, tap, seedJobs, waitForText, capture, page }) {
      const problem = {
        cueIndex: 3,
        lineNumber: 11,
        lineText: 'By noon the valley was far below us.',
        code: 'rejected_line' as const,
        severity: 'error' as const,
        explanation: 'The engine could not read this line.',
        ranges: [],
      }
      await seedJobs([
        { status: 'failed', errorKind: 'subtitle', subtitleChanges: { problems: [problem] } },
      ])
      await open()
      await page
        .getByRole('button', { name: /dolomites/ })
        .first()
        .click()
      await tap('Show subtitle problem')
      await waitForText('Cue 3 · Line 11')
      await capture('job-subtitle-problem')
    },
  },
]
