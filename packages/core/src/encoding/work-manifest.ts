import type { MediaInput } from '../media/media-input'
import type { Services } from '../services'
import type { SubtitleTrack } from '../subtitle-rendering'
import { buildAudioArguments } from './audio-arguments'
import type { EncodePlan } from './encode-plan'
import { buildMuxArguments } from './mux-arguments'
import { buildSegmentArguments } from './segment-arguments'
import type { WorkManifest } from './work-directory'

export const AUDIO_FILE_NAME = 'audio.mp4'

export function getOutputFileName({ settings }: EncodePlan): string {
  return `output.${settings.container}`
}

/** Stands in for an engine path, which can change on every open and when the file is moved. */
function identifyInput({ name, sizeBytes, modifiedAtMs }: MediaInput): string {
  return JSON.stringify([name, sizeBytes, modifiedAtMs])
}

async function readTrackFingerprint(
  { fileStore }: Pick<Services, 'fileStore'>,
  track: SubtitleTrack,
): Promise<string> {
  const fontEntries = (await fileStore.listDirectory(track.fontsDirectoryUri)) ?? []
  const fonts = await Promise.all(
    fontEntries.map(
      async ({ name, uri }) => `${name} ${(await fileStore.getInfo(uri))?.sizeBytes}`,
    ),
  )
  return [...fonts.sort(), await fileStore.readText(track.assUri)].join('\n')
}

/** Describes each file of a run by the command that writes it and the data that it reads. */
export async function createWorkManifest(
  services: Pick<Services, 'appVersion' | 'fileStore'>,
  plan: EncodePlan,
  encoderName: string,
  subtitleTrack: SubtitleTrack | null,
): Promise<WorkManifest> {
  const inputIdentities = plan.clips.map(({ input }) => identifyInput(input))
  const fingerprints = new Map<string, string>()
  for (const segment of plan.segments) {
    const transfer = segment.input.video.hdrTransfer
    const args = buildSegmentArguments(plan, segment, {
      encoderName,
      inputPath: identifyInput(segment.input),
      toneMapping: transfer && { transfer, lutPath: 'table' },
      assFilter: null,
    })
    fingerprints.set(segment.fileName, args.join(' '))
  }
  fingerprints.set(AUDIO_FILE_NAME, buildAudioArguments(plan, inputIdentities).join(' '))
  fingerprints.set(
    getOutputFileName(plan),
    [...fingerprints.values(), ...buildMuxArguments(plan, 'list', null)].join(' '),
  )

  const trackFingerprint = subtitleTrack && (await readTrackFingerprint(services, subtitleTrack))
  return { sharedFingerprint: `${services.appVersion}\n${trackFingerprint}`, fingerprints }
}
