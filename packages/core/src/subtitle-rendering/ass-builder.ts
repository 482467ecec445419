import type { FrameSize } from '../media'
import type { Cue, SubtitleDocument } from '../subtitles'
import { EVENT_FORMAT_LINE, formatTime, STYLE_FORMAT_LINE } from './ass-syntax'
import { layOutEventText, type CueLayout } from './font-runs'
import type { FontSet } from './font-set'
import { createAssHeader, createSrtHeader, type ScriptStyle } from './script-header'
import { convertSrtText } from './srt-markup'
import { adjustSubstituteSizes } from './substitute-sizes'
import { DEFAULT_SUBTITLE_STYLE, type SubtitleStyle } from './subtitle-style'

/** Tags that change or animate the font, its size or its scale; drawings; karaoke. */
const TYPESET_TAG_PATTERN = /\\(?:f[ns]|t\(|r|p\d|[kK])/
const POSITION_TAG_PATTERN = /\\(?:pos|move)\(/
const KANA_PATTERN = /[\u3041-\u30FA]/
const IDEOGRAPH_PATTERN = /[\u4E00-\u9FFF]/
const LANGUAGE_SAMPLE_CUE_COUNT = 500
/** Above the half that a file with both a Chinese and a Japanese line for each cue has. */
const JAPANESE_CUE_FRACTION = 0.6

/** Laying out a cue in a fallback font costs far more than parsing it, so batches are small. */
export const CUE_LOOP_OPTIONS = { endProgress: 1, batchSize: 32 }

export type SubtitleContent = Pick<SubtitleDocument, 'cues' | 'assHeader'>

interface AssBuilderOptions {
  document: SubtitleContent
  /** Ignored for ASS. */
  style: SubtitleStyle | null
  /** The video's displayed size. */
  video: FrameSize
  fonts: FontSet
}

interface AssBuilder {
  styles: readonly ScriptStyle[]
  firstStyleLineNumber: number
  firstDialogueLineNumber: number
  getCueStyle(cue: Cue): ScriptStyle
  /** A test that is much faster than `layOutCue`: the cue names no font and lacks no character. */
  isPlainCue(cue: Cue): boolean
  layOutCue(cue: Cue): CueLayout
  formatDialogue(cue: Cue, layout: CueLayout, offsetMs: number): string
  formatScript(dialogueLines: readonly string[]): string
}

/** A Japanese cue can consist of ideographs alone, so the file as a whole decides. */
function isJapaneseDocument({ cues }: SubtitleContent): boolean {
  const sample = cues
    .slice(0, LANGUAGE_SAMPLE_CUE_COUNT)
    .filter((cue) => IDEOGRAPH_PATTERN.test(cue.text))
  const kanaCueCount = sample.filter((cue) => KANA_PATTERN.test(cue.text)).length
  return kanaCueCount > sample.length * JAPANESE_CUE_FRACTION
}

function getEventText(cue: Cue): string {
  return cue.assFields ? cue.text : convertSrtText(cue.text)
}

function formatEventFields(fields: Cue['assFields'], style: ScriptStyle): string {
  if (!fields) return `${style.fields.Name},,0,0,0,`
  const { marginl, marginr, marginv, effect = '' } = fields
  return `${style.fields.Name},,${marginl || 0},${marginr || 0},${marginv || 0},${effect}`
}

/** Writes the script that libass draws, for both the job and the preview. */
export function createAssBuilder({ document, style, video, fonts }: AssBuilderOptions): AssBuilder {
  const { infoLines, styles, embeddedFontLines } = document.assHeader
    ? createAssHeader(document.assHeader, video, fonts)
    : createSrtHeader(style ?? DEFAULT_SUBTITLE_STYLE, video, fonts)
  const stylesByName = new Map(styles.map((scriptStyle) => [scriptStyle.fields.Name, scriptStyle]))
  const isJapanese = isJapaneseDocument(document)
  const leadingLines = ['[Script Info]', ...infoLines, '', '[V4+ Styles]', STYLE_FORMAT_LINE]
  const headerLines = [
    ...leadingLines,
    ...styles.map(({ fields }) => `Style: ${Object.values(fields).join(',')}`),
    ...['', '[Events]', EVENT_FORMAT_LINE],
  ]
  const fontsSection =
    embeddedFontLines.length > 0 ? `\n[Fonts]\n${embeddedFontLines.join('\n')}\n` : ''
  let drawableCueResult: boolean | undefined

  function getCueStyle({ assFields }: Cue): ScriptStyle {
    const namedStyle = assFields && stylesByName.get(assFields.style ?? '')
    const cueStyle = namedStyle ?? stylesByName.get('Default') ?? styles[0]
    if (!cueStyle) throw new Error('document must be valid, but it has no style.')
    return cueStyle
  }

  function layOutText(cue: Cue): CueLayout {
    const cueStyle = getCueStyle(cue)
    const eventText = getEventText(cue)
    const canInsertTags = !TYPESET_TAG_PATTERN.test(eventText) && !fonts.hasUnreadableFont
    const context = {
      fonts,
      style: cueStyle,
      stylesByName,
      isJapanese: isJapanese || KANA_PATTERN.test(eventText),
      canInsertTags,
      canWrap: canInsertTags && !POSITION_TAG_PATTERN.test(eventText),
    }
    const layout = layOutEventText(eventText, context)
    if (!cue.assFields || fonts.hasUnreadableFont) return layout
    return { ...layout, text: adjustSubstituteSizes(layout.text, context) }
  }

  function hasDrawableCue(): boolean {
    drawableCueResult ??= document.cues.some((cue) => layOutText(cue).hasVisibleText)
    return drawableCueResult
  }

  return {
    styles,
    firstStyleLineNumber: leadingLines.length + 1,
    firstDialogueLineNumber: headerLines.length + 1,

    getCueStyle,

    isPlainCue(cue) {
      const text = getEventText(cue)
      if (TYPESET_TAG_PATTERN.test(text)) return false
      return fonts.isFullyCovered(text, getCueStyle(cue).face) || fonts.hasFallbackForAll(text)
    },

    layOutCue(cue) {
      const layout = layOutText(cue)
      if (layout.missingCharacters.length === 0) return layout
      if (!layout.isUnreadable && (layout.hasVisibleText || hasDrawableCue())) return layout
      // An unreadable cue keeps its characters, so that libass reports them and the job fails.
      return { ...layout, isUnreadable: true, text: getEventText(cue) }
    },

    formatDialogue(cue, layout, offsetMs) {
      const times = `${formatTime(cue.startMs + offsetMs)},${formatTime(cue.endMs + offsetMs)}`
      const fields = formatEventFields(cue.assFields, layout.style)
      return `Dialogue: ${cue.assFields?.layer || 0},${times},${fields},${layout.text}`
    },

    formatScript: (dialogueLines) =>
      `${headerLines.join('\n')}\n${dialogueLines.join('\n')}\n${fontsSection}`,
  }
}
