import { SUBSTITUTE_FONT_FAMILY } from '../fonts'
import type { MediaInput } from '../media'
import {
  createScheduler,
  getTextLines,
  type SubtitleDocument,
  type SubtitleProblem,
} from '../subtitles'
import { createAssBuilder, CUE_LOOP_OPTIONS } from './ass-builder'
import { normalizeFontName } from './ass-syntax'
import type { CueLayout } from './font-runs'
import { createLineProblem, type ProblemLocation } from './line-problems'
import type { SubtitleStyle } from './subtitle-style'
import { loadFontSet, type FontSources, type RenderingServices } from './supplied-fonts'

const MAX_QUOTED_CHARACTER_COUNT = 3

interface FontCheckOptions extends FontSources {
  document: SubtitleDocument
  video: MediaInput
  /** Null for ASS, and for the default style. */
  style: SubtitleStyle | null
  signal?: AbortSignal
}

function createGlyphProblem(
  location: ProblemLocation,
  { missingCharacters, isUnreadable }: CueLayout,
) {
  const quoted = missingCharacters
    .slice(0, MAX_QUOTED_CHARACTER_COUNT)
    .map((character) => `“${character}”`)
    .join(', ')
  const pronoun = missingCharacters.length > 1 ? 'them' : 'it'
  const otherCount = missingCharacters.length - MAX_QUOTED_CHARACTER_COUNT
  return createLineProblem(location, missingCharacters, {
    code: 'missing_glyph',
    severity: isUnreadable ? 'error' : 'warning',
    explanation: isUnreadable
      ? 'No font can draw this cue. Import a font for its language, or change the line.'
      : `No font can draw ${quoted}${otherCount > 0 ? ` and ${otherCount} more` : ''}, so the video won’t show ${pronoun}.`,
  })
}

/**
 * Finds, in line order, each font that an ASS file uses and the app lacks, and each cue with a
 * character that no font can draw. A problem is an error when the job would fail because of it.
 */
export async function findFontProblems(
  services: RenderingServices,
  options: FontCheckOptions,
): Promise<SubtitleProblem[]> {
  const { document, style, video, signal } = options
  const fonts = await loadFontSet(services, options)
  const builder = createAssBuilder({ document, style, video, fonts })
  const problems: SubtitleProblem[] = []
  const checkedFontNames = new Set<string>()

  function checkFont(name: string, location: ProblemLocation): void {
    const key = normalizeFontName(name)
    if (checkedFontNames.has(key)) return
    checkedFontNames.add(key)
    if (fonts.hasFont(name)) return
    problems.push(
      createLineProblem(location, [name], {
        code: 'missing_font',
        severity: 'warning',
        explanation: `Subweld doesn’t have the font “${name}”. Import it, or ${SUBSTITUTE_FONT_FAMILY} takes its place.`,
      }),
    )
  }

  await createScheduler({ signal }).forEach(document.cues, CUE_LOOP_OPTIONS, (cue) => {
    const { fields, sourceLine } = builder.getCueStyle(cue)
    if (sourceLine) checkFont(fields.Fontname, { cueIndex: null, sourceLines: [sourceLine] })
    if (builder.isPlainCue(cue)) return
    const layout = builder.layOutCue(cue)
    const location = { cueIndex: cue.cueIndex, sourceLines: getTextLines(document.lines, cue) }
    for (const name of layout.fontNames) checkFont(name, location)
    if (layout.missingCharacters.length > 0) problems.push(createGlyphProblem(location, layout))
  })
  return problems.sort((first, second) => first.lineNumber - second.lineNumber)
}
