import fs from 'node:fs'
import path from 'node:path'
import { expect, test } from 'vitest'
import { pickBurnInputs } from '../../dev/harness/app-steps'
import { compareCaptions } from '../support/caption-comparison'
import { readFrame } from '../support/media-analysis'
import { listAppFiles } from './support/app-files'
import { startSession } from './support/start-session'

const YELLOW = [255, 255, 0]

test('Acceptance check 5: SRT style output', async () => {
  const session = await startSession()
  const { page, tap, dataDirectory } = session
  const preview = page.getByRole('img', { name: /^Preview: / }).last()

  /** Makes one change, and returns the picture that the page then shows. */
  async function changeStyle(change) {
    const previousUrl = await preview.getAttribute('src')
    await change()
    await expect.poll(() => preview.getAttribute('src')).not.toBe(previousUrl)
    const response = await page.request.get(await preview.getAttribute('src'))
    const imagePath = path.join(dataDirectory, 'shown.jpg')
    fs.writeFileSync(imagePath, await response.body())
    return readFrame(imagePath)
  }

  await session.open()
  await pickBurnInputs(session)
  await tap('Next: Style')
  await changeStyle(() => page.getByLabel('Size value').fill('40'))
  const interFrame = await changeStyle(() =>
    page.getByLabel('Text colour hex code').fill('#FFFF00'),
  )
  await tap('Font, Inter')
  const previewFrame = await changeStyle(() => page.getByRole('radio', { name: 'Oswald' }).click())

  await tap('Next: Output')
  await tap('Start')
  await session.waitForText('Subtitles burned in')

  // The preview is at 10% of the 30 s sample.
  const outputFrame = await readFrame(listAppFiles(session, 'documents')[0], 3)
  const { boxError, overlap } = compareCaptions(previewFrame, outputFrame, YELLOW)
  expect(boxError).toBeLessThan(0.02)
  expect(overlap).toBeGreaterThan(0.5)
  expect(compareCaptions(interFrame, outputFrame, YELLOW).overlap).toBeLessThan(0.3)
})
