import fs from 'node:fs'
import path from 'node:path'
import { pathToFileURL } from 'node:url'
import { CONTAINERS, JobError } from '@subweld/core/encoding'
import { UserFacingError } from '@subweld/core/errors'
import { BUNDLED_FONTS } from '@subweld/core/fonts'
import type { JobRequest, SubtitleRequest } from '@subweld/core/jobs'
import type { MediaInput } from '@subweld/core/media'
import {
  DEFAULT_SUBTITLE_STYLE,
  findFontProblems,
  getStyleForVideo,
} from '@subweld/core/subtitle-rendering'
import { loadSubtitle, type SubtitleProblem } from '@subweld/core/subtitles'
import type { HostServices } from '../host/host-services'
import { describeFile } from './describe-file'
import type { OutputOptions, SubtitleOptions } from './options'

type OutputTarget = Pick<JobRequest, 'name' | 'settings' | 'outputDirectory'>

/** Splits `--output` into the app's name, container and directory, and creates that directory. */
export function prepareOutputTarget(options: OutputOptions): OutputTarget {
  const { dir, name, ext } = path.parse(path.resolve(options.output))
  const container = CONTAINERS.find((extension) => ext.toLowerCase() === `.${extension}`)
  if (!container || container !== (options.container ?? container)) {
    const extensions = options.container ? [options.container] : CONTAINERS
    throw new Error(
      `--output must end in .${extensions.join(' or .')}, received "${options.output}".`,
    )
  }
  fs.mkdirSync(dir, { recursive: true })
  fs.accessSync(dir, fs.constants.W_OK)
  const { maxHeight, crf, audioKbps, videoCodec } = options
  return {
    name: `${name}.${container}`,
    settings: { maxHeight, crf, audioKbps, container, videoCodec },
    outputDirectory: { uri: pathToFileURL(dir).href, name: path.basename(dir) },
  }
}

function buildStyle(video: MediaInput, options: SubtitleOptions) {
  const style = getStyleForVideo(DEFAULT_SUBTITLE_STYLE, video)
  const families = BUNDLED_FONTS.map(({ family }) => family)
  if (options.font && !families.includes(options.font)) {
    throw new Error(`--font must be one of ${families.join(', ')}, received "${options.font}".`)
  }
  return {
    ...style,
    fontFamily: options.font ?? style.fontFamily,
    sizePt: options.fontSize ?? style.sizePt,
    primaryColor: options.color ?? style.primaryColor,
    outlineColor: options.outlineColor ?? style.outlineColor,
    outlineWidth: options.outlineWidth ?? style.outlineWidth,
    marginV: options.margin ?? style.marginV,
    position: options.position ?? style.position,
  }
}

/** Rejects with a subtitle `JobError` that names the first error of an invalid file. */
export async function loadSubtitleRequest(
  services: HostServices,
  subtitlePath: string,
  video: MediaInput,
  options: SubtitleOptions,
): Promise<SubtitleRequest> {
  const document = await loadSubtitle(services, describeFile(subtitlePath), {
    videoDurationMs: video.durationMs,
    encoding: options.encoding,
  }).catch((error: unknown) => {
    throw error instanceof UserFacingError ? new JobError('subtitle', error.message) : error
  })
  const describeProblem = ({ lineNumber, explanation }: SubtitleProblem) =>
    `Line ${lineNumber} of ${document.name}: ${explanation}`
  const style = document.format === 'srt' ? buildStyle(video, options) : null
  const request = { document, style, offsetMs: options.offsetMs, importedFonts: [] }
  const problems = document.valid
    ? await findFontProblems(services, { ...request, video })
    : document.problems
  const subtitleProblem = problems.find(({ severity }) => severity === 'error')
  if (subtitleProblem) {
    throw new JobError('subtitle', describeProblem(subtitleProblem), { subtitleProblem })
  }
  for (const problem of problems) console.error(`warning: ${describeProblem(problem)}`)
  return request
}
