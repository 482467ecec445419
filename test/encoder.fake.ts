import fs from 'node:fs'
import { createProgressParser } from '@subweld/core/encoding'
import { isAppUri } from '@subweld/core/files'
import type { Encoder, EncoderResult } from '@subweld/core/services'

type ScriptStep =
  /** Lines of FFmpeg's `-progress` output, such as `out_time_ms=1500000`. */
  | { progress: string[] }
  | { log: string }
  /** Pauses until the promise settles or the command is cancelled. */
  | { waitFor: Promise<unknown> }

interface EncoderScript {
  steps?: ScriptStep[]
  /** `delegate` runs the real command, `interrupted` is a kill by the OS. Default: `delegate`. */
  ending?: 'delegate' | 'failed' | 'interrupted' | 'waitUntilCancelled'
  /** Selects the command. Default: the next one that writes a job's video. */
  matches?: (args: readonly string[]) => boolean
}

/** As in FFmpeg's output, `out_time_ms` holds microseconds. */
export function createProgressStep(processedMs: number, sizeBytes = 0): ScriptStep {
  return {
    progress: [`total_size=${sizeBytes}`, `out_time_ms=${processedMs * 1000}`, 'progress=continue'],
  }
}

/** A run that fails on a line of the subtitle file that the engine was given. */
export function createSubtitleFailureScript(lineNumber: number): EncoderScript {
  return {
    steps: [{ log: `Error in subtitle file at line ${lineNumber}` }, { log: 'Conversion failed!' }],
    ending: 'failed',
  }
}

/** Thumbnails, previews, font extraction and the separate audio encode do not match. */
function isJobVideoCommand(args: readonly string[]) {
  return /\/jobs\/[^/]+\/work\//.test(args.at(-1) ?? '') && !args.includes('-vn')
}

/** Returns each `-i` path, and the entries of each concat list. */
function listOpenedPaths(args: readonly string[]) {
  return args.flatMap((inputPath, index) => {
    if (args[index - 1] !== '-i') return []
    const inputOptions = args.slice(Math.max(args.lastIndexOf('-i', index - 2), 0), index)
    if (!inputOptions.includes('concat')) return [inputPath]
    const list = fs.readFileSync(inputPath.replace(/^file:/, ''), 'utf8')
    const entries = [...list.matchAll(/^file '(.*)'$/gm)]
    return entries.map(([, entry]) => entry.replaceAll("'\\''", "'"))
  })
}

/**
 * Creates encoders that replay scripts, and pass probes and unscripted commands to a real encoder.
 * As on Android, the path of an external URI is valid for one open.
 */
export function createFakeEngine(createDelegate: () => Encoder) {
  const scripts: EncoderScript[] = []
  const commands: (readonly string[])[] = []
  const unusedPaths = new Set<string>()
  const usedPaths = new Set<string>()

  /** Returns a new spelling of `realPath`, such as `/././videos/clip.mp4`. */
  function issuePath(realPath: string) {
    let issuedPath = `/.${realPath}`
    while (unusedPaths.has(issuedPath) || usedPaths.has(issuedPath)) issuedPath = `/.${issuedPath}`
    unusedPaths.add(issuedPath)
    return issuedPath
  }

  function consumePaths(args: readonly string[]) {
    for (const openedPath of listOpenedPaths(args).map((path) => path.replace(/^file:/, ''))) {
      if (usedPaths.has(openedPath)) throw new Error(`"${openedPath}" was opened twice.`)
      if (unusedPaths.delete(openedPath)) usedPaths.add(openedPath)
    }
  }

  function takeScript(args: readonly string[]): EncoderScript {
    const index = scripts.findIndex(({ matches = isJobVideoCommand }) => matches(args))
    return index === -1 ? {} : scripts.splice(index, 1)[0]
  }

  function createEncoder(): Encoder {
    const delegate = createDelegate()
    let cancelScript: (() => void) | null = null

    const run: Encoder['run'] = async (args, onProgress = () => {}, onLogLine = () => {}) => {
      const { steps = [], ending = 'delegate' } = takeScript(args)
      const logLines: string[] = []
      const parseProgressLine = createProgressParser(onProgress)
      let isCancelled = false
      const cancellation = new Promise<void>((resolve) => {
        cancelScript = () => {
          isCancelled = true
          resolve()
        }
      })

      for (const step of steps) {
        if (isCancelled) break
        if ('waitFor' in step) await Promise.race([step.waitFor, cancellation])
        if ('progress' in step) step.progress.forEach(parseProgressLine)
        if ('log' in step) {
          logLines.push(step.log)
          onLogLine(step.log)
        }
      }
      if (ending === 'waitUntilCancelled') await cancellation
      if (isCancelled || ending === 'waitUntilCancelled') return { status: 'cancelled', logLines }
      if (ending !== 'delegate') return { status: ending, logLines }
      const result: EncoderResult = await delegate.run(args, onProgress, onLogLine)
      return { ...result, logLines: [...logLines, ...result.logLines] }
    }

    return {
      hardwareHevcEncoderName: delegate.hardwareHevcEncoderName,
      async resolvePath(uri) {
        const realPath = await delegate.resolvePath(uri)
        return isAppUri(uri) ? realPath : issuePath(realPath)
      },
      probe: (uri, args) => delegate.probe(uri, args),
      async run(args, onProgress, onLogLine) {
        if (cancelScript) throw new Error('Encoder.run was called while a command was running.')
        consumePaths(args)
        commands.push(args)
        try {
          return await run(args, onProgress, onLogLine)
        } finally {
          cancelScript = null
        }
      },
      cancel() {
        cancelScript?.()
        delegate.cancel()
      },
    }
  }

  return {
    createEncoder,
    /** The arguments of every command so far, in order. */
    commands,
    /** Adds a script, which replaces the next matching command once. */
    addScript(script: EncoderScript) {
      scripts.push(script)
    },
  }
}
