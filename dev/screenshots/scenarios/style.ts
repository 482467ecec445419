import fs from 'node:fs'
import { BUNDLED_FONT_FILES } from '@subweld/core/fonts'
import { pickBurnInputs } from '../../harness/app-steps'
import type { Session } from '../../harness/session'
import { getBundledFontPath } from '../../host/host-fonts'
import type { Scenario } from '../scenario'

const LONG_CUES = [
  '这是一段非常长的中文字幕，它没有任何空格，所以必须自动换行才不会跑到画面外面去。',
  'وصلنا إلى الممر عند الغروب.',
]

/** A bundled font under another family name of the same length, so that it can be imported. */
function renameFont(fileName: string, family: string, newFamily: string) {
  const file = BUNDLED_FONT_FILES.find((candidate) => candidate.fileName === fileName)
  if (!file) throw new Error(`No bundled font has the fileName "${fileName}".`)
  const encodeName = (name: string) => Buffer.from(name, 'utf16le').swap16().toString('latin1')
  const text = fs.readFileSync(getBundledFontPath(file), 'latin1')
  const content = Buffer.from(text.replaceAll(encodeName(family), encodeName(newFamily)), 'latin1')
  return { name: fileName.replace(family, newFamily), content }
}

const FONT_FILES = [
  renameFont('Lora_400Regular_Italic.ttf', 'Lora', 'Fern'),
  renameFont('Oswald_400Regular.ttf', 'Oswald', 'Poster'),
  renameFont('Oswald_700Bold.ttf', 'Oswald', 'Poster'),
]

async function waitForPreview({ page }: Session, cueText = '') {
  await page
    .getByRole('img', { name: `Preview: ${cueText}` })
    .last()
    .waitFor()
  await page.getByLabel('Drawing the preview').waitFor({ state: 'hidden' })
  // A style change keeps the previous picture on screen until the next one has been drawn.
  await page.waitForTimeout(1500)
}

export const scenarios: Scenario[] = [
  {
    name: 'srt',
    async run(session) {
      const { tap, chooseFiles, waitForText, capture, page } = session
      await session.open()
      await pickBurnInputs(session, 'dolomites.mp4', 'english.srt')
      await tap('Next: Style')
      await waitForPreview(session)
      await capture('default')

      await tap('Font, Inter')
      await capture('font-picker')
      await page.getByRole('radio', { name: 'Lora' }).click()
      await page.getByLabel('Size value').fill('48')
      await page.getByRole('radio', { name: 'Text colour: Yellow' }).click()
      await page.getByLabel('Outline colour hex code').fill('#12')
      await tap('Next cue')
      await waitForPreview(session)
      await capture('invalid-colour')

      await tap('Font, Lora')
      await tap('Import font')
      await chooseFiles(...FONT_FILES, { name: 'scan.ttf', content: 'Not a font' })
      await waitForText('1 font not imported')
      await page.getByRole('radio', { name: 'Top' }).click()
      await waitForPreview(session)
      await capture('imported-font')
      await tap('Font, Fern')
      await capture('font-picker-imported')
    },
  },
  {
    name: 'portrait',
    async run(session) {
      const content = LONG_CUES.map(
        (text, index) => `${index + 1}\n00:00:${index}1,000 --> 00:00:${index}8,000\n${text}\n`,
      ).join('\n')
      await session.open()
      await pickBurnInputs(session, 'lagoon.mp4', { name: 'lagoon.srt', content })
      await session.tap('Next: Style')
      await waitForPreview(session)
      await session.capture('portrait')

      await session.services.fileStore.delete('app://private/inputs')
      await session.tap('Next cue')
      await session.waitForText('The preview couldn’t be drawn.')
      await session.capture('preview-failed')
    },
  },
  {
    name: 'ass',
    async run(session) {
      await session.open()
      await pickBurnInputs(session, 'dolomites.mp4', 'styled.ass')
      await session.tap('Styles come from the file')
      await waitForPreview(session)
      await session.capture('ass')
    },
  },
  {
    name: 'settings',
    async run(session) {
      const { open, tap, chooseFiles, waitForText, capture } = session
      await open('/settings/default-style')
      await waitForPreview(session)
      await capture('default-style')

      await open('/settings/fonts')
      await capture('fonts-empty')
      await tap('Import fonts')
      await chooseFiles(...FONT_FILES, renameFont('Inter_700Bold.ttf', 'Inter', 'Inter'), {
        name: 'A font with a very long file name (final) copy 2.otf',
        content: 'Not a font',
      })
      await waitForText('2 fonts not imported')
      await capture('fonts-imported')
      await tap('Delete Poster Bold')
      await capture('delete-font')
    },
  },
]
