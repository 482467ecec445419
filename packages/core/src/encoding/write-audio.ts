import { buildAudioArguments } from './audio-arguments'
import type { EncodeRun } from './encode-run'
import { EngineError, runCommand } from './engine-command'
import { findAudioFault } from './verification'
import { AUDIO_FILE_NAME } from './work-manifest'

/** Encodes the output's sound, unless it is copied or an earlier run completed it. */
export async function writeAudio(run: EncodeRun): Promise<void> {
  const { directory, encoder, plan, progress } = run
  if (plan.output.audioMode !== 'encode') return
  const isComplete =
    directory.hasFile(AUDIO_FILE_NAME) &&
    !(await findAudioFault(encoder, directory.getUri(AUDIO_FILE_NAME), plan))
  if (isComplete) return progress.report('audio', 'resumed', plan.output.durationMs)

  await directory.createFile(AUDIO_FILE_NAME, async (partialUri) => {
    const paths = await Promise.all(plan.clips.map(({ input }) => encoder.resolvePath(input.uri)))
    const { status, logLines } = await runCommand(
      run,
      buildAudioArguments(plan, paths),
      partialUri,
      ({ processedMs }) => progress.report('audio', 'pending', processedMs),
    )
    const fault = status === 'succeeded' ? await findAudioFault(encoder, partialUri, plan) : status
    if (fault) throw new EngineError(`Audio encode: ${fault}.`, logLines)
  })
  progress.report('audio', 'retained', plan.output.durationMs)
}
