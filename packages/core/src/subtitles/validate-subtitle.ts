import { parseAss } from './ass-parser'
import { checkLostCharacters, checkOverlaps } from './cue-checks'
import { UNKNOWN_ENCODING } from './decode-subtitle'
import { detectFormat, findContentFault, reportUndecodableFile } from './file-diagnosis'
import { ProblemList } from './problem-list'
import type { Scheduler } from './scheduler'
import { parseSrt } from './srt-parser'
import type {
  LineEdits,
  ParsedCues,
  SubtitleDocument,
  SubtitleSource,
  VideoTiming,
} from './subtitle-document'
import { checkVideoRange } from './video-range'

export async function validateSubtitle(
  source: SubtitleSource,
  edits: LineEdits,
  timing: VideoTiming,
  scheduler: Scheduler,
): Promise<SubtitleDocument> {
  const lines = source.lines.withEdits(edits)
  const format = detectFormat(source.name, source.lines)
  const problemList = new ProblemList()
  const contentFault = findContentFault(lines)
  let parsed: ParsedCues = { cueCount: 0, cues: [], assHeader: null }

  if (source.encoding === UNKNOWN_ENCODING) {
    reportUndecodableFile(source, problemList)
  } else if (contentFault) {
    problemList.addForFile(lines.getFirstLine(), contentFault)
  } else {
    parsed = await (format === 'srt' ? parseSrt : parseAss)(lines, problemList, scheduler)
    if (!problemList.hasError && parsed.cues.every(({ text }) => text === '')) {
      problemList.addForFile(lines.getFirstLine(), {
        code: 'empty_text',
        explanation:
          format === 'srt'
            ? 'No cues were found. Each needs a number, a line with two times, and its text.'
            : 'No Dialogue line has any text, so there is nothing to burn.',
      })
    }
    const content = { lines, cues: parsed.cues }
    await checkOverlaps(content, problemList, scheduler)
    await checkVideoRange(content, timing, problemList, scheduler)
    await checkLostCharacters(content, source.isLossy, problemList, scheduler)
  }

  return {
    source,
    edits,
    name: source.name,
    format,
    encoding: source.encoding,
    lines,
    ...parsed,
    problems: problemList.problems.sort((first, second) => first.lineNumber - second.lineNumber),
    fixes: problemList.fixes,
    valid: !problemList.hasError,
  }
}
