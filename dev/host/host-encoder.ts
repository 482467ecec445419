import { spawn, type ChildProcess } from 'node:child_process'
import { once } from 'node:events'
import { createInterface } from 'node:readline'
import { text } from 'node:stream/consumers'
import { createProgressParser } from '@subweld/core/encoding'
import type { Encoder, EncoderResult } from '@subweld/core/services'
import { FFMPEG_PATH, FFPROBE_PATH } from './ffmpeg-paths'
import { prepareFontconfig } from './host-fonts'
import { resolveHostPath } from './host-paths'

const PROGRESS_ARGUMENTS = ['-nostdin', '-nostats', '-progress', 'pipe:1', '-stats_period', '0.25']
/** FFmpeg must never open the network, whatever an input refers to. */
const PROTOCOL_ARGUMENTS = ['-protocol_whitelist', 'file']
/** FFmpeg's exit code after it handles a termination signal. */
const SIGNALLED_EXIT_CODE = 255

function restrictProtocols(args: readonly string[]): string[] {
  return args.flatMap((argument) =>
    argument === '-i' ? [...PROTOCOL_ARGUMENTS, argument] : argument,
  )
}

/** An `Encoder` over this computer's FFmpeg. */
export function createHostEncoder(dataDirectory: string): Encoder {
  let runningProcess: ChildProcess | null = null

  return {
    hardwareHevcEncoderName: null,
    resolvePath: async (uri) => resolveHostPath(dataDirectory, uri),

    async probe(uri, args) {
      const child = spawn(
        FFPROBE_PATH,
        restrictProtocols([...args, '-i', resolveHostPath(dataDirectory, uri)]),
        {
          stdio: ['ignore', 'pipe', 'ignore'],
        },
      )
      const [output] = await Promise.all([text(child.stdout), once(child, 'close')])
      return { isSuccessful: child.exitCode === 0, output }
    },

    async run(args, onProgress = () => {}, onLogLine) {
      if (runningProcess) throw new Error('Encoder.run was called while a command was running.')
      const child = spawn(FFMPEG_PATH, [...PROGRESS_ARGUMENTS, ...restrictProtocols(args)], {
        env: { ...process.env, FONTCONFIG_FILE: prepareFontconfig(dataDirectory) },
        stdio: ['ignore', 'pipe', 'pipe'],
      })
      runningProcess = child
      const logLines: string[] = []
      createInterface(child.stdout).on('line', createProgressParser(onProgress))
      createInterface(child.stderr).on('line', (line) => {
        logLines.push(line)
        onLogLine?.(line)
      })
      try {
        await once(child, 'close')
      } finally {
        runningProcess = null
      }
      return { status: getExitStatus(child), logLines }
    },

    cancel() {
      runningProcess?.kill('SIGKILL')
    },
  }
}

function getExitStatus(child: ChildProcess): EncoderResult['status'] {
  if (child.killed) return 'cancelled'
  if (child.signalCode || child.exitCode === SIGNALLED_EXIT_CODE) return 'interrupted'
  return child.exitCode === 0 ? 'succeeded' : 'failed'
}
