import { DEFAULT_FONT_FAMILY, type FontFace } from '../fonts'
import type { FrameSize } from '../media'
import type { AssHeader, SourceLine } from '../subtitles'
import { formatColor, STYLE_FIELD_DEFAULTS, type StyleFields } from './ass-syntax'
import type { FontSet } from './font-set'
import type { SubtitleStyle } from './subtitle-style'

const STYLE_SHORT_SIDE = 720
const SIDE_MARGIN = 40
const ALIGNMENTS = { bottom: '2', middle: '5', top: '8' }
/** What libass assumes for a script without PlayResX and PlayResY. */
const DEFAULT_PLAY_SIZE = { width: 384, height: 288 }

export interface ScriptStyle {
  fields: StyleFields
  /** The Style line of the user's file. Null for SRT. */
  sourceLine: SourceLine | null
  face: FontFace
  emSize: number
  /** How many ems fit between the side margins. */
  lineEms: number
}

interface ScriptHeader {
  infoLines: string[]
  styles: ScriptStyle[]
  embeddedFontLines: readonly string[]
}

export function formatFontSize(emSize: number, face: FontFace): string {
  return String(Math.round(emSize * face.sizeFactor * 100) / 100)
}

export function createSrtHeader(
  style: SubtitleStyle,
  frameSize: FrameSize,
  fonts: FontSet,
): ScriptHeader {
  const scale = STYLE_SHORT_SIDE / Math.min(frameSize.width, frameSize.height)
  const playWidth = Math.round(frameSize.width * scale)
  const face = fonts.getFace(
    fonts.hasFont(style.fontFamily) ? style.fontFamily : DEFAULT_FONT_FAMILY,
  )
  const fields: StyleFields = {
    ...STYLE_FIELD_DEFAULTS,
    Fontname: face.family,
    Fontsize: formatFontSize(style.sizePt, face),
    PrimaryColour: `&H00${formatColor(style.primaryColor)}`,
    OutlineColour: `&H00${formatColor(style.outlineColor)}`,
    Outline: String(style.outlineWidth),
    Alignment: ALIGNMENTS[style.position],
    MarginL: String(SIDE_MARGIN),
    MarginR: String(SIDE_MARGIN),
    MarginV: String(style.marginV),
    // Makes libass detect each line's direction, which puts right-to-left punctuation on the left.
    Encoding: '-1',
  }
  const lineEms = (playWidth - 2 * SIDE_MARGIN) / style.sizePt
  return {
    infoLines: [
      'ScriptType: v4.00+',
      `PlayResX: ${playWidth}`,
      `PlayResY: ${Math.round(frameSize.height * scale)}`,
      'WrapStyle: 0',
      'ScaledBorderAndShadow: yes',
      'Kerning: yes',
      'YCbCr Matrix: None',
    ],
    styles: [{ fields, sourceLine: null, face, emSize: style.sizePt, lineEms }],
    embeddedFontLines: [],
  }
}

function findInfoValue(infoLines: readonly string[], key: string): string | undefined {
  const line = infoLines.find((candidate) => candidate.trimStart().startsWith(`${key}:`))
  return line?.slice(line.indexOf(':') + 1).trim()
}

function getPlaySize(infoLines: readonly string[]): FrameSize {
  const width = Number(findInfoValue(infoLines, 'PlayResX'))
  const height = Number(findInfoValue(infoLines, 'PlayResY'))
  if (!width && !height) return DEFAULT_PLAY_SIZE
  return { width: width || (height * 4) / 3, height: height || (width * 3) / 4 }
}

/** Adds what keeps the file's look the same at the output's size and in the preview. */
function completeInfoLines(infoLines: readonly string[], video: FrameSize): string[] {
  const lines = [...infoLines]
  // Blur and unscaled borders are otherwise measured in pixels of whichever frame is drawn on.
  if (!findInfoValue(infoLines, 'LayoutResX') || !findInfoValue(infoLines, 'LayoutResY')) {
    lines.push(`LayoutResX: ${video.width}`, `LayoutResY: ${video.height}`)
  }
  if (!findInfoValue(infoLines, 'YCbCr Matrix')) lines.push('YCbCr Matrix: None')
  return lines
}

export function createAssHeader(header: AssHeader, video: FrameSize, fonts: FontSet): ScriptHeader {
  const playSize = getPlaySize(header.scriptInfoLines)
  const styles = header.styles.map(({ fields: sourceFields, line }): ScriptStyle => {
    const entries = Object.entries(STYLE_FIELD_DEFAULTS).map(([name, defaultValue]) => [
      name,
      sourceFields[name.toLowerCase()]?.trim() || defaultValue,
    ])
    const fields = Object.fromEntries(entries) as StyleFields
    const face = fonts.getFace(fields.Fontname)
    const emSize = Number.parseFloat(fields.Fontsize) / face.sizeFactor
    const lineFraction = 1 - (Number(fields.MarginL) + Number(fields.MarginR)) / playSize.width
    // Glyphs scale with the frame's height, whatever the script's aspect ratio.
    const lineWidth = (lineFraction * playSize.height * video.width) / video.height
    const lineEms = lineWidth / ((emSize * Number(fields.ScaleX)) / 100)
    return { fields, sourceLine: line, face, emSize, lineEms }
  })
  return {
    infoLines: completeInfoLines(header.scriptInfoLines, video),
    styles,
    embeddedFontLines: header.embeddedFontLines,
  }
}
