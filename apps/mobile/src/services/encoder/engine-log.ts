import type { LogFragment } from '../../../modules/media-encoder'

const INFO_LEVEL = 32
const LOG_LEVELS: Record<string, number> = { quiet: -8, fatal: 8, error: 16, warning: 24 }
const LOG_LEVEL_OPTIONS = ['-v', '-loglevel']
/** FFmpeg starts a line with this, whereas FFmpegKit starts every fragment with it. */
const CONTEXT_PREFIX_PATTERN = /^(\[[^\]]+ @ 0x[\da-f]+\] )+/

/**
 * Removes the log level option from `args`. FFmpegKit has one level for the whole process, so a
 * quiet probe would hide the subtitle warnings of the job that runs beside it.
 */
export function extractLogLevel(args: readonly string[]): { args: string[]; maxLevel: number } {
  const optionIndex = args.findIndex((argument) => LOG_LEVEL_OPTIONS.includes(argument))
  if (optionIndex < 0) return { args: [...args], maxLevel: INFO_LEVEL }
  return {
    args: [...args.slice(0, optionIndex), ...args.slice(optionIndex + 2)],
    maxLevel: LOG_LEVELS[args[optionIndex + 1] ?? ''] ?? INFO_LEVEL,
  }
}

interface LogCollector {
  addFragment(fragment: LogFragment): void
  /** Takes the session's whole log, since its result can overtake its last events. */
  finish(allFragments: readonly LogFragment[]): string[]
}

/** Joins the fragments at or below `maxLevel` into lines. */
export function createLogCollector(
  maxLevel: number,
  onLogLine?: (line: string) => void,
): LogCollector {
  const lines: string[] = []
  let partialLine = ''
  let fragmentCount = 0

  function addText(text: string): void {
    const completeLines = (partialLine + text).split(/[\r\n]/)
    partialLine = completeLines.pop() ?? ''
    for (const line of completeLines.filter(Boolean)) {
      lines.push(line)
      onLogLine?.(line)
    }
  }

  function addFragment({ level, text }: LogFragment): void {
    fragmentCount += 1
    if (level > maxLevel) return
    addText(partialLine ? text.replace(CONTEXT_PREFIX_PATTERN, '') : text)
  }

  return {
    addFragment,
    finish(allFragments) {
      allFragments.slice(fragmentCount).forEach(addFragment)
      addText('\n')
      return lines
    },
  }
}
