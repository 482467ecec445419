import type { Scheduler } from './scheduler'
import type { LineEdits, LineReplacement, SourceLine, SubtitleDocument } from './subtitle-document'

/** The edits to one cue or header line, as the user reviews and undoes them. */
export interface SubtitleCorrection {
  lineNumber: number
  originalLines: SourceLine[]
  /** Empty when the lines were removed. */
  correctedLines: SourceLine[]
}

export async function applyLineEdits(
  originalLines: readonly SourceLine[],
  edits: LineEdits,
  scheduler: Scheduler,
): Promise<readonly SourceLine[]> {
  if (edits.size === 0) return originalLines
  const lines: SourceLine[] = []
  await scheduler.forEach(originalLines, { endProgress: 0.15 }, (line) => {
    lines.push(...(edits.get(line.lineNumber) ?? [line]))
  })
  return lines
}

/** Returns the document's edits with `replacements` added. For one line, the first one wins. */
export async function addReplacements(
  document: SubtitleDocument,
  replacements: readonly LineReplacement[],
  scheduler: Scheduler,
): Promise<LineEdits> {
  const textsByLine = new Map<SourceLine, readonly string[]>()
  const changedLines = new Map<number, SourceLine[]>()
  await scheduler.forEach(replacements, { endProgress: 0.02 }, ({ line, texts }) => {
    if (!textsByLine.has(line)) textsByLine.set(line, texts)
    changedLines.set(line.lineNumber, [])
  })
  await scheduler.forEach(document.lines, { endProgress: 0.08 }, (line) => {
    const { lineNumber } = line
    const newLines = textsByLine.get(line)?.map((text) => ({ lineNumber, text }))
    changedLines.get(lineNumber)?.push(...(newLines ?? [line]))
  })

  const edits = new Map(document.edits)
  await scheduler.forEach([...changedLines], { endProgress: 0.1 }, ([lineNumber, lines]) => {
    const originalText = document.source.lines[lineNumber - 1]?.text
    if (lines.length === 1 && lines[0]?.text === originalText) edits.delete(lineNumber)
    else edits.set(lineNumber, lines)
  })
  return edits
}

/** Spreads the lines of `text` over `lines`, in order. The last of `lines` takes any surplus. */
export function createReplacements(lines: readonly SourceLine[], text: string): LineReplacement[] {
  const texts = text.trim() === '' ? [] : text.trimEnd().split(/\r?\n/)
  return lines.map((line, index) => ({
    line,
    texts: texts.slice(index, index === lines.length - 1 ? undefined : index + 1),
  }))
}

/** Returns the document's edits without those of `correction`. */
export function removeCorrection(
  document: SubtitleDocument,
  correction: SubtitleCorrection,
): LineEdits {
  const edits = new Map(document.edits)
  for (const { lineNumber } of correction.originalLines) edits.delete(lineNumber)
  return edits
}

/** Lists the edits in line order. An SRT cue spans lines, so adjacent SRT edits are one item. */
export function listCorrections({ source, edits, format }: SubtitleDocument): SubtitleCorrection[] {
  const corrections: SubtitleCorrection[] = []
  for (const [lineNumber, lines] of [...edits].sort((first, second) => first[0] - second[0])) {
    let correction = corrections.at(-1)
    if (!correction || format === 'ass' || !edits.has(lineNumber - 1)) {
      correction = { lineNumber, originalLines: [], correctedLines: [] }
      corrections.push(correction)
    }
    correction.originalLines.push(...source.lines.slice(lineNumber - 1, lineNumber))
    correction.correctedLines.push(...lines)
  }
  return corrections
}

/** Returns the text of the corrected file. */
export function serializeSubtitle(document: SubtitleDocument): string {
  return document.lines.map(({ text }) => text).join('\n')
}
