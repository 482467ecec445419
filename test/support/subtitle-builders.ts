import { parseSubtitle, type SubtitleProblem } from '@subweld/core/subtitles'

/** The first Dialogue line after this header is line 11. */
const ASS_HEADER = `[Script Info]
ScriptType: v4.00+

[V4+ Styles]
Format: Name, Fontname, Fontsize
Style: Default,Inter,28
Style: Sign,Inter,20

[Events]
Format: Layer, Start, End, Style, Name, MarginL, MarginR, MarginV, Effect, Text
`

function formatSrtTime(timeMs: number) {
  return new Date(timeMs).toISOString().slice(11, 23).replace('.', ',')
}

function formatAssTime(timeMs: number) {
  return new Date(timeMs).toISOString().slice(12, 22)
}

/** Gives each text a cue of `cueDurationMs`. The timing line of cue N is line 4N - 2. */
export function createSrt(texts: readonly string[], cueDurationMs = 1000) {
  return texts
    .map((text, index) => {
      const times = [index, index + 1].map((step) => formatSrtTime(step * cueDurationMs))
      return `${index + 1}\n${times.join(' --> ')}\n${text}\n`
    })
    .join('\n')
}

export function createAss(texts: readonly string[], cueDurationMs = 1000) {
  const dialogueLines = texts.map((text, index) => {
    const times = [index, index + 1].map((step) => formatAssTime(step * cueDurationMs))
    return `Dialogue: 0,${times.join(',')},Default,,0,0,0,,${text}\n`
  })
  return ASS_HEADER + dialogueLines.join('')
}

export function parseSubtitleText(text: string, options = {}) {
  return parseSubtitle({ name: 'test.srt', bytes: new TextEncoder().encode(text) }, options)
}

/** Returns the parts of a problem's line that are marked. */
export function getMarkedTexts({ lineText, ranges }: SubtitleProblem) {
  return ranges.map(({ start, end }) => lineText.slice(start, end))
}
