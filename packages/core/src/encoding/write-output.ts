import { assertInputsCopied } from './damage-detection'
import type { EncodeRun } from './encode-run'
import { EngineError, runCommand } from './engine-command'
import { assertInputsUnchanged } from './input-checks'
import {
  buildConcatList,
  buildIndexArguments,
  buildMuxArguments,
  type ConcatEntry,
} from './mux-arguments'
import { findOutputFault } from './verification'
import { AUDIO_FILE_NAME, getOutputFileName } from './work-manifest'

const LIST_FILE_NAME = 'concat-list.txt'

function resolveConcatEntries({ directory, encoder, plan }: EncodeRun): Promise<ConcatEntry[]> {
  const sources =
    plan.segments.length > 0
      ? plan.segments.map((segment) => ({
          ...segment,
          uri: directory.getUri(segment.fileName),
          inpointSeconds: 0,
        }))
      : plan.clips.map((clip) => ({
          ...clip,
          uri: clip.input.uri,
          inpointSeconds: clip.input.video.startSeconds,
        }))
  return Promise.all(
    sources.map(async (source) => ({ ...source, path: await encoder.resolvePath(source.uri) })),
  )
}

/** Returns the file that supplies the sound, or null if the concat list does or there is none. */
function getAudioUri({ directory, plan: { clips, output } }: EncodeRun): string | null {
  if (output.audioMode === 'encode') return directory.getUri(AUDIO_FILE_NAME)
  const isCopiedIntoBurn = output.audioMode === 'copy' && output.videoMode === 'encode'
  return isCopiedIntoBurn && clips[0] ? clips[0].input.uri : null
}

/** Muxes the video and the sound, and keeps the file only if it matches the plan. */
export async function writeOutput(run: EncodeRun): Promise<void> {
  const { directory, encoder, plan, progress, services } = run
  const listUri = directory.getUri(LIST_FILE_NAME)
  await services.fileStore.write(listUri, buildConcatList(await resolveConcatEntries(run)))
  const audioUri = getAudioUri(run)
  const audioPath = audioUri && (await encoder.resolvePath(audioUri))
  const args = [
    ...buildMuxArguments(plan, await encoder.resolvePath(listUri), audioPath),
    ...buildIndexArguments(plan, progress.getProjectedSizeBytes() ?? 0),
  ]

  await directory.createFile(getOutputFileName(plan), async (partialUri) => {
    const { status, logLines } = await runCommand(run, args, partialUri, ({ processedMs }) =>
      progress.report('mux', 'pending', processedMs),
    )
    const inputs = plan.clips.map((clip) => clip.input)
    await assertInputsUnchanged(services.fileStore, inputs)
    await assertInputsCopied(run, inputs, logLines)
    const fault = status === 'succeeded' ? await findOutputFault(encoder, partialUri, plan) : status
    if (fault) throw new EngineError(`Mux: ${fault}.`, logLines)
  })
}
