import { z } from 'zod'

/** The files that libass draws from, written before the job is queued. */
export const subtitleTrackSchema = z.object({
  assUri: z.string(),
  /** Fonts that only this job uses: the `fontsdir` of the `ass` filter. */
  fontsDirectoryUri: z.string(),
})
export type SubtitleTrack = z.infer<typeof subtitleTrackSchema>

export function getTrackInDirectory(directoryUri: string): SubtitleTrack {
  return { assUri: `${directoryUri}/subtitles.ass`, fontsDirectoryUri: `${directoryUri}/fonts` }
}
