import type { LineList } from './line-list'
import type { ProblemList } from './problem-list'
import type { Scheduler } from './scheduler'
import {
  isBlankLine,
  isTimingLine,
  maskInvisibleCharacters,
  parseTimingLine,
  resemblesTimingLine,
} from './srt-timing-line'
import type { Cue, ParsedCues, SourceLine } from './subtitle-document'

/** A line that is not blank. */
interface Token {
  line: SourceLine
  /** The line's text after `maskInvisibleCharacters`. */
  text: string
  kind: 'number' | 'timing' | 'text'
  followsBlankLine: boolean
}

/** The lines of one cue. At least one of `index` and `timing` is present. */
interface Block {
  index: Token | null
  timing: Token | null
  textLines: SourceLine[]
}

const LOOKAHEAD_TOKEN_COUNT = 2
const NUMBER_LINE = /^\s*\d+\s*$/
/** A cue number with a stray character, such as "12." or "#12". */
const DAMAGED_NUMBER_LINE = /^\s*\D?\d+\D?\s*$/
const NON_ASCII_OR_CONTROL = /[^ -~]/

export async function parseSrt(
  lines: LineList,
  problemList: ProblemList,
  scheduler: Scheduler,
): Promise<ParsedCues> {
  const cues: Cue[] = []
  let cueCount = 0
  const preambleLines = await forEachBlock(lines, scheduler, (block) => {
    cueCount += 1
    const cue = parseBlock(block, cueCount, lines, problemList)
    if (cue) cues.push(cue)
  })

  if (preambleLines[0] && cueCount > 0) {
    problemList.add(preambleLines[0], null, {
      code: 'missing_index',
      explanation: 'This text comes before the first cue, so it has no number and no times.',
      fix: preambleLines.map((line) => ({ line, texts: [] })),
    })
  }
  return { cueCount, cues, assHeader: null }
}

/** Returns null for a blank line. */
function createToken(line: SourceLine, followsBlankLine: boolean): Token | null {
  if (isBlankLine(line.text)) return null
  const text = NON_ASCII_OR_CONTROL.test(line.text) ? maskInvisibleCharacters(line.text) : line.text
  const kind = NUMBER_LINE.test(text) ? 'number' : isTimingLine(text) ? 'timing' : 'text'
  return { line, text, kind, followsBlankLine }
}

/**
 * Calls `onBlock` with each complete block, and returns the lines above the first. Blank lines alone
 * cannot delimit cues: files omit them, double them and put them inside cues.
 */
async function forEachBlock(
  lines: LineList,
  scheduler: Scheduler,
  onBlock: (block: Block) => void,
): Promise<SourceLine[]> {
  const preambleLines: SourceLine[] = []
  const lookahead: Token[] = []
  let followsBlankLine = true
  let block: Block | null = null
  let expectedNumber = 1

  function consumeToken() {
    const token = lookahead.shift()
    if (!token || token === block?.timing) return
    const nextBlock = startBlock(token, lookahead, block, expectedNumber)
    if (!nextBlock) {
      const textLines = block?.textLines ?? preambleLines
      textLines.push(token.line)
      return
    }
    if (block) onBlock(block)
    block = nextBlock
    expectedNumber =
      (block.index?.kind === 'number' ? Number(block.index.text) : expectedNumber) + 1
  }

  await lines.forEach(scheduler, { endProgress: 0.8 }, (line) => {
    const token = createToken(line, followsBlankLine)
    followsBlankLine = token === null
    if (token) lookahead.push(token)
    if (lookahead.length > LOOKAHEAD_TOKEN_COUNT) consumeToken()
  })
  while (lookahead.length > 0) consumeToken()
  if (block) onBlock(block)
  return preambleLines
}

/** Returns the block that starts at `token`, or null when that token is text. */
function startBlock(
  token: Token,
  lookahead: readonly Token[],
  previousBlock: Block | null,
  expectedNumber: number,
): Block | null {
  const next = lookahead[0]
  if (token.kind === 'timing') return { index: null, timing: token, textLines: [] }

  const isAdjacentToNext = next !== undefined && !next.followsBlankLine
  if (token.kind === 'text') {
    const isInNumberPosition = token.followsBlankLine && isAdjacentToNext && next.kind === 'timing'
    return isInNumberPosition ? { index: token, timing: next, textLines: [] } : null
  }

  const isExpected = Number(token.text) === expectedNumber
  const hasTimingLine =
    next?.kind === 'timing'
      ? token.followsBlankLine || isAdjacentToNext
      : next !== undefined &&
        (token.followsBlankLine || isExpected) &&
        resemblesTimingLine(next.text)
  if (next && hasTimingLine) return { index: token, timing: next, textLines: [] }

  // Without a timing line, only the next number in sequence can be told apart from text.
  const isFirstTextLine = previousBlock?.textLines.length === 0
  if (!isExpected || !token.followsBlankLine || isFirstTextLine) return null
  const isNextAnotherCue = next?.kind === 'number' && lookahead[1]?.kind === 'timing'
  const timing = isAdjacentToNext && !isNextAnotherCue ? next : null
  return { index: token, timing, textLines: [] }
}

function parseBlock(
  block: Block,
  cueIndex: number,
  lines: LineList,
  problemList: ProblemList,
): Cue | null {
  const { index, timing, textLines } = block
  const removalFix = () =>
    [index, timing].flatMap((token) => (token ? [{ line: token.line, texts: [] }] : []))

  if (!timing) {
    if (!index) return null
    problemList.add(index.line, cueIndex, {
      code: 'bad_timestamp',
      explanation: 'This cue has a number but no times under it.',
      fix: textLines.length === 0 ? removalFix() : null,
    })
    return null
  }

  const times = parseTimingLine(timing.line, timing.text)
  if ('code' in times) {
    problemList.add(timing.line, cueIndex, times)
    // The diagnosis already covers a number written on the timing line.
    if (/^\s*\d+\s/.test(timing.text) && !index) return null
  } else if (textLines.length === 0) {
    problemList.add(timing.line, cueIndex, {
      code: 'empty_text',
      explanation: 'This cue has times but no text. Remove it, or add its text.',
      ranges: [],
      fix: index?.kind === 'text' && !DAMAGED_NUMBER_LINE.test(index.text) ? null : removalFix(),
    })
    return null
  }
  checkIndex(index, timing, cueIndex, problemList)
  if ('code' in times) return null

  return {
    cueIndex,
    lineNumber: timing.line.lineNumber,
    lineOffset: lines.getOffset(timing.line),
    lastLineNumber: (textLines.at(-1) ?? timing.line).lineNumber,
    startMs: times.startMs,
    endMs: times.endMs,
    text: textLines.map((line) => line.text.trim()).join('\n'),
    assFields: null,
  }
}

function checkIndex(
  index: Token | null,
  timing: Token,
  cueIndex: number,
  problemList: ProblemList,
) {
  if (index?.kind === 'number') return
  if (index) {
    const isRepairable = DAMAGED_NUMBER_LINE.test(index.text)
    problemList.add(index.line, cueIndex, {
      code: 'missing_index',
      explanation: `This line should hold only the cue’s number, such as ${cueIndex}.`,
      fix: isRepairable ? [{ line: index.line, texts: [index.text.replace(/\D/g, '')] }] : null,
    })
    return
  }
  const separator = timing.followsBlankLine ? [] : ['']
  problemList.add(timing.line, cueIndex, {
    code: 'missing_index',
    explanation: 'The cue’s number is missing from the line above its times.',
    ranges: [],
    fix: [{ line: timing.line, texts: [...separator, String(cueIndex), timing.line.text] }],
  })
}
