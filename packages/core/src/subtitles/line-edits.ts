import type { Scheduler } from './scheduler'
import type { LineEdits, LineReplacement, SourceLine, SubtitleDocument } from './subtitle-document'

/** The edits to one cue or header line, as the user reviews and undoes them. */
export interface SubtitleCorrection {
  lineNumber: number
  originalLines: SourceLine[]
  /** Empty when the lines were removed. */
  correctedLines: SourceLine[]
}

/** Returns the document's edits with `replacements` added. For one line, the first one wins. */
export async function addReplacements(
  document: SubtitleDocument,
  replacements: readonly LineReplacement[],
  scheduler: Scheduler,
): Promise<LineEdits> {
  const edits = new Map(document.edits)
  await scheduler.forEach(replacements, { endProgress: 0.1 }, ({ line, texts }) => {
    const { lineNumber } = line
    const originalText = document.lines.getOriginalText(lineNumber)
    // An edited line keeps its identity until it is replaced. An original line is known by its text.
    const currentLines = edits.get(lineNumber) ?? (line.text === originalText ? [line] : [])
    const offset = currentLines.indexOf(line)
    if (offset < 0) return
    const lines = [...currentLines]
    lines.splice(offset, 1, ...texts.map((text) => ({ lineNumber, text })))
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
  let correction: SubtitleCorrection | undefined
  for (const lineNumber of Uint32Array.from(edits.keys()).sort()) {
    const originalLines = source.lines.getRange(lineNumber)
    const correctedLines = edits.get(lineNumber) ?? []
    if (correction && format === 'srt' && edits.has(lineNumber - 1)) {
      correction.originalLines.push(...originalLines)
      correction.correctedLines.push(...correctedLines)
    } else {
      correction = { lineNumber, originalLines, correctedLines: correctedLines.slice() }
      corrections.push(correction)
    }
  }
  return corrections
}

/** Returns the text of the corrected file. */
export function serializeSubtitle(document: SubtitleDocument): string {
  return document.lines.getText()
}
