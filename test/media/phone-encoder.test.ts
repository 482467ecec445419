import { execFileSync, spawn } from 'node:child_process'
import { once } from 'node:events'
import fs from 'node:fs'
import { text } from 'node:stream/consumers'
import { isAppUri } from '@subweld/core/files'
import { describe, expect, test } from 'vitest'
import { createDocumentPath } from '../../apps/mobile/src/services/encoder/document-inputs'
import { createEncoderFactory } from '../../apps/mobile/src/services/encoder/ffmpeg-kit-encoder'
import { FFMPEG_PATH, FFPROBE_PATH } from '../../dev/host/ffmpeg-paths'
import { prepareFontconfig } from '../../dev/host/host-fonts'
import { resolveHostPath } from '../../dev/host/host-paths'
import { findColor, readFrame, readFrameHashes } from '../support/media-analysis'
import { expectTimeline } from '../support/media-assertions'
import { getFixturePath } from '../support/media-fixtures'
import { createPipeline } from '../support/media-pipeline'
import { createTemporaryDirectory } from '../support/temporary-directory'

const CAPTION_COLOR = [255, 255, 0]
const hasFdProtocol = /^\s*fd$/m.test(execFileSync(FFMPEG_PATH, ['-hide_banner', '-protocols']))

/**
 * Runs the pipeline on the phone's encoder, with every input treated as an Android document. A
 * child process that inherits the open descriptors stands in for FFmpegKit.
 */
function createPhonePipeline() {
  const dataDirectory = createTemporaryDirectory()
  const openDescriptors = new Set()
  const sessionArguments = []

  async function executeProgram(program, args) {
    const stdio = Array(Math.max(2, ...openDescriptors) + 1).fill('ignore')
    stdio[1] = stdio[2] = 'pipe'
    for (const descriptor of openDescriptors) stdio[descriptor] = descriptor
    const env = { ...process.env, FONTCONFIG_FILE: prepareFontconfig(dataDirectory) }
    const child = spawn(program, args, { stdio, env })
    const [report, log] = await Promise.all([
      text(child.stdout),
      text(child.stderr),
      once(child, 'close'),
    ])
    return { returnCode: child.exitCode, report, fragments: [log] }
  }

  const createEncoder = createEncoderFactory({
    mediaEncoder: {
      probe: (args) => executeProgram(FFPROBE_PATH, args),
      createSession: async (args) => sessionArguments.push(args),
      runSession: (sessionId) => executeProgram(FFMPEG_PATH, sessionArguments[sessionId - 1]),
      cancelSession() {},
      clearSessions() {},
      addListener: () => ({ remove() {} }),
    },
    documentAccess: {
      async openFileDescriptor(uri) {
        const descriptor = fs.openSync(new URL(uri), 'r')
        openDescriptors.add(descriptor)
        return descriptor
      },
      async closeFileDescriptor(descriptor) {
        openDescriptors.delete(descriptor)
        fs.closeSync(descriptor)
      },
      readTextFile: (path) => fs.promises.readFile(path, 'utf8'),
      writeTextFile: fs.promises.writeFile,
    },
    hardwareHevcEncoderName: null,
    resolvePath: (uri) =>
      isAppUri(uri) ? resolveHostPath(dataDirectory, uri) : createDocumentPath(uri),
    prepareFonts: async () => {},
  })
  const pipeline = createPipeline({ dataDirectory })
  pipeline.services.createEncoder = createEncoder
  return pipeline
}

// FFmpeg has had the fd protocol since version 6.
describe.runIf(hasFdProtocol)('inputs that are Android documents', () => {
  test('are joined by stream copy', async () => {
    const { outputPath } = await createPhonePipeline().merge(['baseline', 'baseline'])

    const sourceHashes = await readFrameHashes(getFixturePath('baseline.mp4'))
    expect(await readFrameHashes(outputPath)).toEqual([...sourceHashes, ...sourceHashes])
    await expectTimeline(outputPath, { durationSeconds: 4, flashTimes: [1, 3] })
  })

  test('are joined in sync when their formats differ', async () => {
    const { outputPath } = await createPhonePipeline().merge(['baseline', 'vp8_vorbis.webm'])

    await expectTimeline(outputPath, { durationSeconds: 4, flashTimes: [1, 3] })
  })

  test('show a burned caption during its cue only', async () => {
    const { outputPath } = await createPhonePipeline().burn('landscape_1280x720_10fps')

    expect(findColor(await readFrame(outputPath, 0.5), CAPTION_COLOR).count).toBeGreaterThan(2000)
    expect(findColor(await readFrame(outputPath, 1.5), CAPTION_COLOR).count).toBe(0)
  })

  test('give the same frames in segments as files do', async () => {
    const options = { segmentDurationSeconds: 2 }

    const fromDocument = await createPhonePipeline().burn('long_hevc_open_gop.mkv', options)

    const fromFile = await createPipeline().burn('long_hevc_open_gop.mkv', options)
    expect(await readFrameHashes(fromDocument.outputPath)).toEqual(
      await readFrameHashes(fromFile.outputPath),
    )
  })
})
