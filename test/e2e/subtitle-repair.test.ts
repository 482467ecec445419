import { expect, test } from 'vitest'
import { pickBurnInputs } from '../../dev/harness/app-steps'
import { findColor, readFrame } from '../support/media-analysis'
import { listAppFiles } from './support/app-files'
import { startSession } from './support/start-session'

/** Nothing in dolomites.mp4 is white, so white pixels are a caption in the default style. */
async function hasCaption(videoPath, timeSeconds) {
  return findColor(await readFrame(videoPath, timeSeconds), [255, 255, 255]).count > 500
}

test('a broken file is fixed, edited, shifted and burned at the corrected times', async () => {
  const session = await startSession()
  const { page, tap, waitForText } = session
  await session.open()
  await pickBurnInputs(session, 'dolomites.mp4', 'broken.srt')

  await waitForText('Cue 5 · Line 19')
  await tap('Fix it')
  await waitForText('Cue 6 · Line 23')
  await tap('Edit line')
  await page.getByLabel('Line', { exact: true }).fill('00:00:11,000 --> 00:00:14,500')
  await tap('Save')
  await tap('Shift timing, 0.0 s')
  await tap('1.0 seconds later')
  await tap('Apply')
  await tap('Start')
  await waitForText('Subtitles burned in')

  // With the shift, the fixed cue is from 8 s to 10 s, and the edited one from 12 s to 15.5 s.
  const [outputPath] = listAppFiles(session, 'documents')
  expect(await hasCaption(outputPath, 9.5)).toBe(true)
  expect(await hasCaption(outputPath, 11.5)).toBe(false)
  expect(await hasCaption(outputPath, 15)).toBe(true)
  expect(await hasCaption(outputPath, 16)).toBe(false)
})
