import { screen } from 'expo-router/testing-library'
import { createSrt } from '../support/subtitle-builders'
import { CUE_DURATION_MS, renderBurnDraft } from './support/burn-setup'
import { createScriptedServices, listJobs, renderAppWithJobs } from './support/job-setup'
import { writePickedFile } from './support/test-services'
import { pressButton } from './support/user-actions'

const VALID_SRT = createSrt(['One', 'Two'], CUE_DURATION_MS)
/** U+0077 is the "w" of the second cue. */
const MISSING_GLYPH_LOG = 'fontselect: failed to find any fallback with glyph 0x77 for font'

/** Burns a file whose fix inserts a line, and has the engine reject its second cue. */
async function renderSubtitleProblem() {
  const services = createScriptedServices()
  const app = await renderBurnDraft(VALID_SRT.replace('1\n', ''), { services })
  await pressButton('Fix it')
  services.engine.addScript({ steps: [{ log: MISSING_GLYPH_LOG }], ending: 'failed' })
  await pressButton('Start')
  await pressButton('Show subtitle problem')
  return app
}

async function replaceSubtitle({ services }, text) {
  services.filePicker.pickSubtitle.mockResolvedValueOnce(writePickedFile('new.srt', text))
  await pressButton('Replace subtitle')
}

test('shows the line of the original file that the engine rejected', async () => {
  await renderSubtitleProblem()

  expect(await screen.findByText('1 error in film.srt')).toBeOnTheScreen()
  expect(screen.getByText('Cue 2 · Line 6')).toBeOnTheScreen()
})

test('a valid replacement runs the same job again', async () => {
  const app = await renderSubtitleProblem()

  await replaceSubtitle(app, VALID_SRT)

  expect(await screen.findByRole('button', { name: 'Open file location' })).toBeOnTheScreen()
  expect(listJobs(app)).toMatchObject([{ status: 'succeeded', subtitle: { name: 'new.srt' } }])
})

test('an invalid replacement shows its own errors and leaves the job as it is', async () => {
  const app = await renderSubtitleProblem()

  await replaceSubtitle(app, VALID_SRT.replaceAll('-->', '->'))

  expect(await screen.findByText('2 errors in new.srt')).toBeOnTheScreen()
  expect(listJobs(app)).toMatchObject([{ status: 'failed', subtitle: { name: 'film.srt' } }])
})

test('a job without a subtitle problem says so', async () => {
  await renderAppWithJobs([{ id: 'job' }], { initialUrl: '/jobs/job/subtitle-problem' })

  expect(await screen.findByText('No subtitle problems')).toBeOnTheScreen()
})
