import fs from 'node:fs'
import path from 'node:path'
import { deleteImportedFont } from '@subweld/core/fonts'
import { probeVideo } from '@subweld/core/media'
import { findFontProblems } from '@subweld/core/subtitle-rendering'
import { expect, onTestFinished, test, vi } from 'vitest'
import { prepareFontconfig } from '../../dev/host/host-fonts'
import { createBlockFont } from '../support/font-factory'
import { createJobRequest } from '../support/job-factories'
import { findColor, readFrame, runFfmpeg } from '../support/media-analysis'
import { createPickedFile } from '../support/media-fixtures'
import { launchMediaQueue } from '../support/media-queue'
import { createSrtCues, createStyledAss } from '../support/subtitle-texts'
import { createTrackWorkspace } from '../support/subtitle-tracks'

vi.mock('../../dev/host/host-fonts', { spy: true })

const WHITE = [255, 255, 255]
const TAMIL_TEXT = 'வணகம'

/** A queue over real FFmpeg, and a grey 640 x 360 video of 2 s with `attachedFont` in it. */
async function createWorkspace({ attachedFont } = {}) {
  const workspace = createTrackWorkspace()
  const { dataDirectory, services, writePickedFile } = workspace
  const videoPath = path.join(dataDirectory, 'video.mkv')
  if (attachedFont) writePickedFile('attached.otf', attachedFont)
  const attachmentArguments = [
    ...['-attach', path.join(dataDirectory, 'attached.otf')],
    ...['-metadata:s:t', 'mimetype=font/otf', '-metadata:s:t', 'filename=../outside.otf'],
  ]
  await runFfmpeg([
    ...['-f', 'lavfi', '-i', 'color=0x404040:size=640x360:rate=5:duration=2'],
    ...(attachedFont ? attachmentArguments : []),
    ...['-c:v', 'libx264', '-preset', 'ultrafast', videoPath],
  ])
  const video = await probeVideo(services, createPickedFile(videoPath))
  const mediaQueue = await launchMediaQueue(dataDirectory)

  async function burnSubtitles(subtitleText, options = {}) {
    const subtitle = await workspace.getTrackOptions(subtitleText, options)
    return mediaQueue.runJob(createJobRequest({ type: 'burn', inputs: [video], subtitle }))
  }

  async function findCaption(job) {
    return findColor(await readFrame(mediaQueue.getPath(job.outputUri), 1), WHITE)
  }

  return { ...workspace, mediaQueue, video, burnSubtitles, findCaption }
}

function expectSolidBox({ count, width, height }, expectedWidth) {
  expect(Math.abs(width - expectedWidth)).toBeLessThanOrEqual(2)
  expect(count / (width * height)).toBeGreaterThan(0.9)
}

test('burns an ASS file in the font that is attached to the MKV', async () => {
  const { burnSubtitles, findCaption } = await createWorkspace({ attachedFont: createBlockFont() })

  const job = await burnSubtitles(createStyledAss('ABC', { fontName: 'Block' }))

  expectSolidBox(await findCaption(job), 3 * 25)
})

test('does not report a font that is attached to the MKV as missing', async () => {
  const { services, video, getTrackOptions } = await createWorkspace({
    attachedFont: createBlockFont(),
  })
  const subtitleText = createStyledAss('ABC{\\fnGhost}ABC', { fontName: 'Block' })

  const problems = await findFontProblems(services, await getTrackOptions(subtitleText, { video }))

  expect(problems).toMatchObject([{ explanation: expect.stringContaining('“Ghost”') }])
})

test('burns in the default font when the attached font is damaged', async () => {
  const attachedFont = createBlockFont().subarray(0, 100)
  const { burnSubtitles, findCaption } = await createWorkspace({ attachedFont })

  const job = await burnSubtitles(createStyledAss('HELLO WORLD', { fontName: 'Block' }))

  expect((await findCaption(job)).count).toBeGreaterThan(100)
})

test.each([
  ['the font of its style', createSrtCues('ABCA'), 'Block'],
  ['the only font with its characters', createSrtCues(TAMIL_TEXT), 'Inter'],
])(
  'a waiting job still uses %s after that font is deleted',
  async (_description, subtitleText, fontFamily) => {
    const { services, mediaQueue, burnSubtitles, findCaption, importFontBytes } =
      await createWorkspace()
    const font = await importFontBytes(createBlockFont({ characters: `ABC${TAMIL_TEXT}` }))
    mediaQueue.engine.addScript({ steps: [], status: 'interrupted' })
    const { id } = await burnSubtitles(subtitleText, {
      importedFonts: [font],
      style: { fontFamily },
    })
    await deleteImportedFont(services, font)

    const job = await mediaQueue.retryJob(id)

    expectSolidBox(await findCaption(job), 4 * 18)
  },
)

test('a job with a cue that no font can draw fails at that line', async () => {
  const { burnSubtitles } = await createWorkspace()

  const job = await burnSubtitles(createSrtCues(`OK\n${TAMIL_TEXT}`))

  expect(job).toMatchObject({ status: 'failed', errorKind: 'subtitle', outputUri: null })
  expect(job.subtitle.problems).toMatchObject([{ code: 'missing_glyph', lineNumber: 4 }])
})

test('a job with one emoji that no font can draw succeeds', async () => {
  const { burnSubtitles } = await createWorkspace()

  expect(await burnSubtitles(createSrtCues('Hello 😀'))).toMatchObject({ status: 'succeeded' })
})

test('a job fails when the engine has no font at all', async () => {
  const { dataDirectory, burnSubtitles } = await createWorkspace()
  const configurationPath = path.join(dataDirectory, 'empty.conf')
  fs.writeFileSync(configurationPath, '<fontconfig></fontconfig>')
  vi.mocked(prepareFontconfig).mockReturnValue(configurationPath)
  onTestFinished(() => vi.mocked(prepareFontconfig).mockRestore())

  const job = await burnSubtitles(createSrtCues('Hello'))

  expect(job).toMatchObject({ status: 'failed', errorKind: 'subtitle', outputUri: null })
  expect(job.subtitle.problems).toMatchObject([{ code: 'missing_font', lineNumber: 3 }])
})
