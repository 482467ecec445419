import { describeOutput } from '../encoding'
import { UserFacingError } from '../errors'
import type { Font } from '../fonts'
import type { MediaInput } from '../media'
import { prepareSubtitleTrack } from '../subtitle-rendering'
import { hasVisibleCue, loadSubtitle, serializeSubtitle, type Cue } from '../subtitles'
import type { Job, SubtitleFile } from './job'
import { getJobUris, getTrackDirectoryUri } from './job-files'
import type { SubtitleRequest } from './job-request'
import type { JobServices } from './job-services'

/** Videos often open on black or on titles. */
const POSTER_POSITION = 0.1

/** Returns the middle of the first cue that is on screen after the video's opening. */
function choosePosterTimeMs(cues: readonly Cue[], offsetMs: number, video: MediaInput): number {
  const preferredTimeMs = video.durationMs * POSTER_POSITION
  const cueTimesMs = cues
    .map(({ startMs, endMs }) => ({
      startMs: Math.max(startMs + offsetMs, 0),
      endMs: Math.min(endMs + offsetMs, video.durationMs),
    }))
    .filter(({ startMs, endMs }) => startMs < endMs)
    .map(({ startMs, endMs }) => (startMs + endMs) / 2)
  const timeMs = cueTimesMs.find((cueTimeMs) => cueTimeMs >= preferredTimeMs) ?? cueTimesMs.at(-1)
  return Math.round(timeMs ?? preferredTimeMs)
}

/**
 * Writes the job's corrected copy of the subtitles, and the track that libass draws. Both are
 * written while the app is visible, because building them yields through timers.
 */
export async function writeJobSubtitle(
  services: JobServices,
  job: Job,
  { document, style, offsetMs, importedFonts }: SubtitleRequest,
): Promise<SubtitleFile> {
  const [video] = job.inputs
  if (job.type !== 'burn' || !video) throw new Error(`Job ${job.id} is not a burn with a video.`)
  if (!document.valid) throw new UserFacingError(`Fix the errors in ${document.name} first.`)

  const id = services.createId()
  const uri = `${getJobUris(job.id).directoryUri}/subtitle-${id}.${document.format}`
  const { width, height } = describeOutput(job)
  await services.fileStore.write(uri, serializeSubtitle(document))
  const track = await prepareSubtitleTrack(services, {
    document,
    style,
    offsetMs,
    importedFonts,
    video,
    frameSize: { width, height },
    directoryUri: getTrackDirectoryUri(job.id, id),
  })
  const { name, format, encoding, cueCount, valid, cues } = document
  return {
    id,
    uri,
    name,
    format,
    encoding,
    cueCount,
    valid,
    problems: [],
    offsetMs,
    track,
    hasVisibleCue: hasVisibleCue(cues, { videoDurationMs: video.durationMs, offsetMs }),
    posterTimeMs: choosePosterTimeMs(cues, offsetMs, video),
  }
}

/** Builds the track again from the job's copy: its layout and attached fonts come from the video. */
export async function rebuildJobSubtitle(
  services: JobServices,
  job: Job,
  { uri, name, encoding, offsetMs }: SubtitleFile,
  importedFonts: readonly Font[],
): Promise<SubtitleFile> {
  const document = await loadSubtitle(services, { uri, name, sizeBytes: 0 }, { encoding: 'utf-8' })
  const request = { document, style: job.style, offsetMs, importedFonts }
  return { ...(await writeJobSubtitle(services, job, request)), encoding }
}
