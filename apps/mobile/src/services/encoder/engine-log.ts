/** FFmpeg starts a line with this, whereas FFmpegKit starts every fragment with it. */
const CONTEXT_PREFIX_PATTERN = /^(\[[^\]]+ @ 0x[\da-f]+\] )+/

interface LogCollector {
  addFragment(fragment: string): void
  /** Takes the session's whole log, since its result can overtake its last events. */
  finish(allFragments: readonly string[]): string[]
}

/** Joins FFmpegKit's log fragments into lines. */
export function createLogCollector(onLogLine?: (line: string) => void): LogCollector {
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

  function addFragment(text: string): void {
    fragmentCount += 1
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
