import type { Encoder, EncoderProgress, EncoderResult } from '../services'
import { INTERRUPTED_MESSAGE, JobError } from './job-error'

const MUXER_NAMES: Record<string, string> = { mov: 'mov', mkv: 'matroska' }

/** FFmpeg failed, or wrote something other than what was planned. */
export class EngineError extends Error {
  constructor(
    message: string,
    readonly logLines: readonly string[] = [],
  ) {
    super(message)
  }
}

export interface CommandContext {
  encoder: Encoder
  signal: AbortSignal
  onLogLine(line: string): void
}

export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('The encode was aborted.')
}

async function buildOutputArguments(encoder: Encoder, outputUri: string | null): Promise<string[]> {
  if (!outputUri) return ['-f', 'null', '-']
  const muxerName = MUXER_NAMES[outputUri.slice(outputUri.lastIndexOf('.') + 1)] ?? 'mp4'
  return [
    // Removes the location and device tags of the inputs.
    ...['-map_metadata', '-1', '-map_chapters', '-1'],
    ...['-f', muxerName, await encoder.resolvePath(outputUri)],
  ]
}

/**
 * Runs FFmpeg with `args` to write `outputUri`, if any, in the container that its extension names.
 * Rejects, once the engine has stopped, if it was aborted or interrupted.
 */
export async function runCommand(
  { encoder, signal, onLogLine }: CommandContext,
  args: readonly string[],
  outputUri: string | null,
  onProgress?: (progress: EncoderProgress) => void,
): Promise<EncoderResult> {
  const outputArguments = await buildOutputArguments(encoder, outputUri)
  const commandArguments = ['-hide_banner', '-y', ...args, ...outputArguments]
  throwIfAborted(signal)
  const cancel = () => encoder.cancel()
  signal.addEventListener('abort', cancel)
  try {
    const result = await encoder.run(commandArguments, onProgress, onLogLine)
    throwIfAborted(signal)
    if (result.status === 'interrupted' || result.status === 'cancelled') {
      throw new JobError('engine', INTERRUPTED_MESSAGE)
    }
    return result
  } finally {
    signal.removeEventListener('abort', cancel)
  }
}

/** Runs `tasks` together. The first failure aborts the rest, and is thrown once all have ended. */
export async function runConcurrently(
  signal: AbortSignal,
  tasks: readonly ((taskSignal: AbortSignal) => Promise<void>)[],
): Promise<void> {
  throwIfAborted(signal)
  const controller = new AbortController()
  const abort = () => controller.abort()
  const errors: unknown[] = []
  signal.addEventListener('abort', abort)
  await Promise.all(
    tasks.map((task) =>
      task(controller.signal).catch((error: unknown) => {
        errors.push(error)
        abort()
      }),
    ),
  )
  signal.removeEventListener('abort', abort)
  if (errors.length > 0) throw errors[0]
}
