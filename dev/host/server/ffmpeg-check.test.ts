import fs from 'node:fs'
import path from 'node:path'
import { afterEach, expect, test, vi } from 'vitest'
import { createTemporaryDirectory } from '../../../test/support/temporary-directory'

async function checkFfmpegAt(ffmpegPath) {
  vi.stubEnv('FFMPEG_PATH', ffmpegPath)
  vi.resetModules()
  const { findFfmpegProblem } = await import('./ffmpeg-check')
  return findFfmpegProblem()
}

afterEach(() => vi.unstubAllEnvs())

test('accepts the installed FFmpeg', async () => {
  expect(await checkFfmpegAt(process.env.FFMPEG_PATH)).toBeNull()
})

test('says what to install when FFmpeg is missing', async () => {
  const ffmpegPath = path.join(createTemporaryDirectory(), 'ffmpeg')

  expect(await checkFfmpegAt(ffmpegPath)).toMatch(/^FFmpeg was not found: install .*$/)
})

test('names the ass filter when FFmpeg was built without it', async () => {
  const ffmpegPath = path.join(createTemporaryDirectory(), 'ffmpeg')
  fs.writeFileSync(ffmpegPath, `#!/bin/sh\necho "Unknown filter 'ass'." >&2\n`, { mode: 0o755 })

  expect(await checkFfmpegAt(ffmpegPath)).toMatch(/^FFmpeg has no "ass" filter: install .*$/)
})
