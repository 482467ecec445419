import { expect, test } from 'vitest'
import { pickBurnInputs } from '../../dev/harness/app-steps'
import { findColor, readFrame } from '../support/media-analysis'
import { listAppFiles } from './support/app-files'
import { startSession } from './support/start-session'

/** Nothing in dolomites.mp4 is white, so white pixels are a caption in the default style. */
async function countCaptionPixels(videoPath, timeSeconds) {
  return findColor(await readFrame(videoPath, timeSeconds), [255, 255, 255]).count
}

async function readPercentage({ page }) {
  const progressBar = page.getByRole('progressbar', { name: 'Progress', exact: true })
  return Number(await progressBar.getAttribute('aria-valuenow'))
}

/** Returns a function that lists each value that Job detail's progress bar has had since. */
async function recordPercentages({ page }) {
  const percentages = await page.evaluateHandle(() => {
    const values = []
    new MutationObserver(() => {
      const progressBar = document.querySelector('[role=progressbar][aria-label=Progress]')
      if (progressBar) values.push(Number(progressBar.ariaValueNow))
    }).observe(document.body, { subtree: true, attributeFilter: ['aria-valuenow'] })
    return values
  })
  return () => percentages.jsonValue()
}

/** Starts a burn of the samples that stays half done until the test releases it. */
async function startHeldBurn(options) {
  const session = await startSession(options)
  await session.open()
  await pickBurnInputs(session)
  session.encoder.holdAt(15_000)
  await session.tap('Start')
  await expect.poll(() => readPercentage(session)).toBeGreaterThan(40)
  return session
}

test('Acceptance check 1: Empty app', async () => {
  const { open, page } = await startSession()

  await open()

  await expect.poll(() => page.getByText('No jobs yet').isVisible()).toBe(true)
  expect(await page.getByRole('button', { name: 'Burn subtitles' }).isVisible()).toBe(true)
  expect(await page.getByRole('button', { name: 'Join videos' }).isVisible()).toBe(true)
})

test('Acceptance check 2: Successful burn', async () => {
  const session = await startSession()
  await session.open()
  await pickBurnInputs(session)
  const readPercentages = await recordPercentages(session)
  session.encoder.limitSpeed(5)

  await session.tap('Start')
  await session.waitForText('Subtitles burned in')

  const percentages = await readPercentages()
  expect(percentages).toEqual([...percentages].sort((first, second) => first - second))
  expect(new Set(percentages).size).toBeGreaterThan(3)
  expect(percentages.at(-1)).toBe(100)

  // The sample's first two cues are from 1 s to 4 s and from 5 s to 8 s.
  const [outputPath] = listAppFiles(session, 'documents')
  expect(await countCaptionPixels(outputPath, 0.5)).toBe(0)
  expect(await countCaptionPixels(outputPath, 2.5)).toBeGreaterThan(500)
  expect(await countCaptionPixels(outputPath, 4.5)).toBe(0)

  await session.tap('Play')
  const player = session.page.locator('video')
  await expect.poll(() => player.evaluate((video) => video.currentTime)).toBeGreaterThan(1)
  expect(await player.evaluate((video) => video.duration)).toBeCloseTo(30, 0)
})

test('Acceptance check 8: Completion alert', async () => {
  const session = await startHeldBurn()
  await session.tap('Back')
  await session.setAppVisibility('hidden')

  session.encoder.release()

  await expect
    .poll(session.listNotifications)
    .toMatchObject([{ title: expect.stringContaining('dolomites_sub') }])
  await session.setAppVisibility('visible')
  await session.tapNewestNotification()
  await session.waitForText('Saved as dolomites_sub.mp4')
})

test('Acceptance check 12: Cancel', async () => {
  const session = await startHeldBurn()
  const listJobVideos = () =>
    listAppFiles(session, 'private/jobs').filter((filePath) => filePath.includes('/work/'))
  expect(listJobVideos()).not.toEqual([])

  await session.tap('Cancel')

  await session.waitForText('You cancelled this job')
  await expect.poll(listJobVideos).toEqual([])
  expect(listAppFiles(session, 'documents')).toEqual([])
  expect(session.encoder.getRunningCommandCount()).toBe(0)
})

test('a job that a reload interrupts succeeds on Retry', async () => {
  const session = await startHeldBurn()

  await session.page.reload()

  await session.waitForText('Interrupted; tap Retry')
  expect(session.encoder.getRunningCommandCount()).toBe(0)
  session.encoder.release()
  await session.tap('Retry')
  await session.waitForText('Subtitles burned in')
})
