import { expect, test } from 'vitest'
import { openClipChooser } from '../../dev/harness/app-steps'
import { probeFile } from '../support/media-analysis'
import { listAppFiles } from './support/app-files'
import { startSession } from './support/start-session'

/** Each of the sample clips lasts 6 s. */
const TOTAL_DURATION_SECONDS = 12

async function pickSampleClips(...names) {
  const session = await startSession()
  await session.open()
  await openClipChooser(session)
  for (const name of names) await session.tap(new RegExp(`^${name}`))
  await session.tap('Add selected')
  return session
}

async function runMerge(session) {
  await session.tap('Next: Output')
  await session.tap('Start')
  await session.waitForText('Videos joined')
  return probeFile(listAppFiles(session, 'documents')[0])
}

test('Acceptance check 6: Fast join', async () => {
  const session = await pickSampleClips('harbour.mp4', 'ferry.mp4')

  const output = await runMerge(session)

  expect(Math.abs(output.durationSeconds - TOTAL_DURATION_SECONDS)).toBeLessThanOrEqual(0.2)
  await session.tap('Engine log')
  await session.waitForText(/video: stream copy/i)
})

test('Acceptance check 7: Mismatched join', async () => {
  const session = await pickSampleClips('island.mov', 'harbour.mp4')
  await session.waitForText('These clips don’t match')

  const output = await runMerge(session)

  expect(output.video).toMatchObject({ width: 1280, height: 720 })
})

test('a finished job is still listed after a reload', async () => {
  const session = await pickSampleClips('harbour.mp4', 'ferry.mp4')
  await runMerge(session)

  await session.open()

  const row = session.page.getByRole('button', { name: /^joined_.*Done/ })
  await expect.poll(() => row.count()).toBe(1)
})
