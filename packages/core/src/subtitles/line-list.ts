import type { LoopOptions, Scheduler } from './scheduler'
import type { LineEdits, SourceLine } from './subtitle-document'

/** The number of lines in each page but the last. */
export const PAGE_LINE_COUNT = 64
const PAGE_BATCH_SIZE = 4

/**
 * The lines of a file, with `edits` in place of the lines that they replace. The text is kept in
 * pages, each of which joins its lines with "\n": an object for each line would take four times the
 * memory of the text.
 */
export class LineList {
  private readonly pages: readonly string[]
  private readonly edits: LineEdits
  private cachedPageIndex = -1
  private cachedTexts: string[] = []

  constructor(pages: readonly string[], edits: LineEdits = new Map()) {
    this.pages = pages
    this.edits = edits
  }

  /** Returns the same original lines, with `edits` in place of this list's. */
  withEdits(edits: LineEdits): LineList {
    return new LineList(this.pages, edits)
  }

  /** Ignores the edits. Returns undefined past the end of the file. */
  getOriginalText(lineNumber: number): string | undefined {
    const pageIndex = getPageIndex(lineNumber)
    if (pageIndex !== this.cachedPageIndex) {
      this.cachedPageIndex = pageIndex
      this.cachedTexts = this.pages[pageIndex]?.split('\n') ?? []
    }
    return this.cachedTexts[(lineNumber - 1) % PAGE_LINE_COUNT]
  }

  /** Returns the lines whose number is from `firstLineNumber` to `lastLineNumber`, inclusive. */
  getRange(firstLineNumber: number, lastLineNumber = firstLineNumber): SourceLine[] {
    const lines: SourceLine[] = []
    for (let lineNumber = firstLineNumber; lineNumber <= lastLineNumber; lineNumber += 1) {
      const text = this.getOriginalText(lineNumber)
      if (text !== undefined) this.appendLines(lines, lineNumber, text)
    }
    return lines
  }

  /** Returns the index of `line` among the lines that share its number. */
  getOffset(line: SourceLine): number {
    return this.edits.get(line.lineNumber)?.indexOf(line) ?? 0
  }

  getFirstLine(): SourceLine | undefined {
    return this.find(() => true)
  }

  find(predicate: (line: SourceLine) => boolean): SourceLine | undefined {
    for (const pageIndex of this.pages.keys()) {
      const line = this.getPageLines(pageIndex).find(predicate)
      if (line) return line
    }
    return undefined
  }

  forEach(
    scheduler: Scheduler,
    { endProgress }: LoopOptions,
    callback: (line: SourceLine) => void,
  ): Promise<void> {
    return scheduler.forEach(this.pages, { endProgress, batchSize: PAGE_BATCH_SIZE }, (_, index) =>
      this.getPageLines(index).forEach(callback),
    )
  }

  /** Joins the lines with "\n". */
  getText(): string {
    const editedPageIndexes = new Set(Array.from(this.edits.keys(), getPageIndex))
    const texts: string[] = []
    this.pages.forEach((page, index) => {
      if (!editedPageIndexes.has(index)) texts.push(page)
      else for (const line of this.getPageLines(index)) texts.push(line.text)
    })
    return texts.join('\n')
  }

  private getPageLines(pageIndex: number): SourceLine[] {
    const lines: SourceLine[] = []
    let lineNumber = pageIndex * PAGE_LINE_COUNT
    for (const text of this.pages[pageIndex]?.split('\n') ?? []) {
      lineNumber += 1
      this.appendLines(lines, lineNumber, text)
    }
    return lines
  }

  /** Appends an original line to `lines`, or the lines that replace it. */
  private appendLines(lines: SourceLine[], lineNumber: number, text: string): void {
    const editedLines = this.edits.get(lineNumber)
    if (editedLines) lines.push(...editedLines)
    else lines.push({ lineNumber, text })
  }
}

function getPageIndex(lineNumber: number): number {
  return Math.floor((lineNumber - 1) / PAGE_LINE_COUNT)
}
