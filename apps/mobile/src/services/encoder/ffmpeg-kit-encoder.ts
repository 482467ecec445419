import type { Encoder, EncoderProgress, EncoderResult } from '@subweld/core/services'
import type { MediaEncoderModule, SessionResult } from '../../../modules/media-encoder'
import { runWithOpenDocuments, type DocumentAccess } from './document-inputs'
import { createLogCollector } from './engine-log'

const RUN_ARGUMENTS = ['-nostdin', '-nostats', '-stats_period', '0.25']
const CANCELLED_RETURN_CODE = 255
/** kVTInvalidSessionErr: iOS takes the hardware encoder away from a suspended app. */
const LOST_HARDWARE_ENCODER_PATTERN = /videotoolbox.*-12903/

interface EncoderDependencies {
  mediaEncoder: MediaEncoderModule
  documentAccess: DocumentAccess
  hardwareHevcEncoderName: string | null
  resolvePath(uri: string): string
  /** Awaited before every FFmpeg command. */
  prepareFonts(): Promise<void>
}

interface Command {
  sessionId: number | null
  isCancelled: boolean
  onProgress?: (progress: EncoderProgress) => void
  onLogLine?: (line: string) => void
}

function getRunStatus(returnCode: number, logLines: string[]): EncoderResult['status'] {
  if (returnCode === 0) return 'succeeded'
  const isInterrupted =
    returnCode === CANCELLED_RETURN_CODE ||
    logLines.some((line) => LOST_HARDWARE_ENCODER_PATTERN.test(line))
  return isInterrupted ? 'interrupted' : 'failed'
}

/** Returns `Services.createEncoder`. Call it once, since all encoders share FFmpegKit's state. */
export function createEncoderFactory(dependencies: EncoderDependencies): () => Encoder {
  const { mediaEncoder, documentAccess, resolvePath } = dependencies
  let activeSessionCount = 0

  /** FFmpegKit keeps the log of every session in memory until all of them are cleared. */
  async function trackSession<T>(execute: () => Promise<T>): Promise<T> {
    activeSessionCount += 1
    try {
      return await execute()
    } finally {
      activeSessionCount -= 1
      if (activeSessionCount === 0) mediaEncoder.clearSessions()
    }
  }

  function sendCancel({ sessionId, isCancelled }: Command): void {
    if (isCancelled && sessionId !== null) mediaEncoder.cancelSession(sessionId)
  }

  async function runCommand(command: Command, args: readonly string[]): Promise<EncoderResult> {
    const log = createLogCollector(command.onLogLine)

    async function runSession(resolvedArgs: string[]): Promise<SessionResult> {
      command.sessionId = await mediaEncoder.createSession(resolvedArgs)
      if (command.isCancelled) return { returnCode: CANCELLED_RETURN_CODE, fragments: [] }
      return mediaEncoder.runSession(command.sessionId)
    }

    // FFmpegKit loses a cancel that arrives while the session starts, so each event repeats it.
    const subscriptions = [
      mediaEncoder.addListener('onLog', (event) => {
        if (event.sessionId !== command.sessionId) return
        sendCancel(command)
        log.addFragment(event.text)
      }),
      mediaEncoder.addListener('onStatistics', ({ sessionId, timeMs, frameCount, sizeBytes }) => {
        if (sessionId !== command.sessionId) return
        sendCancel(command)
        command.onProgress?.({
          processedMs: Math.max(0, Math.round(timeMs)),
          frameCount,
          sizeBytes: Math.max(0, sizeBytes),
        })
      }),
    ]
    try {
      await dependencies.prepareFonts()
      const { returnCode, fragments } = await runWithOpenDocuments(
        documentAccess,
        [...RUN_ARGUMENTS, ...args],
        (resolvedArgs) => trackSession(() => runSession(resolvedArgs)),
      )
      const logLines = log.finish(fragments)
      return { status: getRunStatus(returnCode, logLines), logLines }
    } catch (error) {
      // A deleted input or a full disk fails the command, as it would inside FFmpeg.
      log.addFragment(String(error))
      return { status: 'failed', logLines: log.finish([]) }
    } finally {
      subscriptions.forEach((subscription) => subscription.remove())
    }
  }

  return () => {
    let runningCommand: Command | null = null

    return {
      hardwareHevcEncoderName: dependencies.hardwareHevcEncoderName,
      resolvePath: async (uri) => resolvePath(uri),

      async probe(uri, args) {
        try {
          const { returnCode, report } = await runWithOpenDocuments(
            documentAccess,
            [...args, '-i', resolvePath(uri)],
            (resolvedArgs) => trackSession(() => mediaEncoder.probe(resolvedArgs)),
          )
          return { isSuccessful: returnCode === 0, output: report }
        } catch {
          // The document cannot be opened, which ffprobe also reports as a failure.
          return { isSuccessful: false, output: '' }
        }
      },

      async run(args, onProgress, onLogLine) {
        if (runningCommand) throw new Error('Encoder.run was called while a command was running.')
        const command: Command = { sessionId: null, isCancelled: false, onProgress, onLogLine }
        runningCommand = command
        try {
          const result = await runCommand(command, args)
          return command.isCancelled ? { ...result, status: 'cancelled' } : result
        } finally {
          runningCommand = null
        }
      },

      cancel() {
        if (!runningCommand) return
        runningCommand.isCancelled = true
        sendCancel(runningCommand)
      },
    }
  }
}
