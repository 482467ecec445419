import { TEMPORARY_DIRECTORY_URI } from '@subweld/core/files'
import {
  createSubtitlePreview,
  DEFAULT_SUBTITLE_STYLE,
  SAMPLE_CUE,
  SAMPLE_SUBTITLES,
} from '@subweld/core/subtitle-rendering'
import { expect, onTestFinished, test, vi } from 'vitest'
import { resolveHostPath } from '../../dev/host/host-paths'
import { compareCaptions } from '../support/caption-comparison'
import { createJobRequest } from '../support/job-factories'
import { findColor, readFrame } from '../support/media-analysis'
import { probeFixture } from '../support/media-job-requests'
import { launchMediaQueue } from '../support/media-queue'
import { createSrtCues, createStyledAss } from '../support/subtitle-texts'
import { createTrackWorkspace } from '../support/subtitle-tracks'

const YELLOW = [255, 255, 0]
const STYLE = { ...DEFAULT_SUBTITLE_STYLE, fontFamily: 'Lora', sizePt: 70, primaryColor: '#FFFF00' }
const SRT = createSrtCues('We reached the pass at sunset, and nobody said a word.')
const ASS = createStyledAss('{\\c&H00FFFF&\\fs120\\bord9\\move(200,500,1000,500)}Sunset')

function startPreview({ dataDirectory, services }, source) {
  const onResult = vi.fn()
  const preview = createSubtitlePreview(services, source, onResult)
  onTestFinished(preview.dispose)
  const [cue] = source.document.cues

  /** Requests each style in turn, and resolves to the result of the last one. */
  async function drawPreviews(...styles) {
    for (const style of styles) preview.update({ cue, frameTimeMs: 500, style, importedFonts: [] })
    await vi.waitFor(
      () => expect(onResult.mock.lastCall[0].request.style).toBe(styles.at(-1)),
      60_000,
    )
    return onResult.mock.lastCall[0]
  }

  const readImage = ({ imageUri }) => readFrame(resolveHostPath(dataDirectory, imageUri))
  return { preview, onResult, drawPreviews, readImage }
}

async function drawPreviewAndOutput(fixtureName, subtitleText, previewStyle = STYLE) {
  const workspace = createTrackWorkspace()
  const video = await probeFixture(workspace.services, fixtureName)
  const subtitle = await workspace.getTrackOptions(subtitleText, { style: STYLE })
  const { runJob, getPath } = await launchMediaQueue(workspace.dataDirectory)
  const { drawPreviews, readImage } = startPreview(workspace, {
    document: subtitle.document,
    video,
  })

  const [result, job] = await Promise.all([
    drawPreviews(previewStyle),
    runJob(createJobRequest({ type: 'burn', inputs: [video], subtitle })),
  ])
  return compareCaptions(
    await readImage(result),
    await readFrame(getPath(job.outputUri), 1),
    YELLOW,
  )
}

test.each([
  ['SRT on 1080p', 'landscape_1920x1080_10fps.mp4', SRT],
  ['SRT on portrait video', 'portrait_1080x1920_10fps.mp4', SRT],
  ['an animated ASS cue', 'landscape_1920x1080_10fps.mp4', ASS],
])(
  'the preview of %s, drawn while the job runs, matches the output',
  async (_description, fixtureName, subtitleText) => {
    const { boxError, overlap } = await drawPreviewAndOutput(fixtureName, subtitleText)

    expect(boxError).toBeLessThan(0.01)
    expect(overlap).toBeGreaterThan(0.6)
  },
)

test('a preview in another font does not match the output', async () => {
  const style = { ...STYLE, fontFamily: 'Inter' }

  const { overlap } = await drawPreviewAndOutput('landscape_1280x720_10fps.mp4', SRT, style)

  expect(overlap).toBeLessThan(0.3)
})

test('draws only the last of several quick changes', async () => {
  const source = { document: SAMPLE_SUBTITLES, video: null }
  const { drawPreviews, onResult, readImage } = startPreview(createTrackWorkspace(), source)
  const colors = ['#FF0000', '#00FF00', '#FFFF00']

  const result = await drawPreviews(...colors.map((primaryColor) => ({ ...STYLE, primaryColor })))

  expect(onResult).toHaveBeenCalledTimes(1)
  expect(findColor(await readImage(result), YELLOW).count).toBeGreaterThan(1000)
})

test('reads the frame from the video once for any number of style changes', async () => {
  const workspace = createTrackWorkspace()
  const video = await probeFixture(workspace.services, 'baseline.mp4')
  const extractFrame = vi.spyOn(workspace.services.frameExtractor, 'extractFrame')
  const { drawPreviews } = startPreview(workspace, { document: SAMPLE_SUBTITLES, video })

  await drawPreviews(STYLE)
  await drawPreviews({ ...STYLE, sizePt: 20 })

  expect(extractFrame).toHaveBeenCalledTimes(1)
})

test('reports a failure when the video is gone', async () => {
  const workspace = createTrackWorkspace()
  const video = {
    ...(await probeFixture(workspace.services, 'baseline.mp4')),
    uri: 'app://private/gone.mp4',
  }

  const result = await startPreview(workspace, { document: SAMPLE_SUBTITLES, video }).drawPreviews(
    STYLE,
  )

  expect(result.status).toBe('failed')
})

test('leaves no file behind when it is disposed in the middle of a drawing', async () => {
  const workspace = createTrackWorkspace()
  const { preview, drawPreviews } = startPreview(workspace, {
    document: SAMPLE_SUBTITLES,
    video: null,
  })
  await drawPreviews(STYLE)
  preview.update({ cue: SAMPLE_CUE, frameTimeMs: 1, style: STYLE, importedFonts: [] })
  await Promise.resolve()

  await preview.dispose()

  expect(await workspace.services.fileStore.listDirectory(TEMPORARY_DIRECTORY_URI)).toEqual([])
})
