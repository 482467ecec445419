import { createSrt } from './subtitle-builders'

/** Cue N shows from second 2N - 2 to second 2N, and its text starts on line 4N - 1. */
export function createSrtCues(...cueTexts: string[]) {
  return createSrt(cueTexts, 2000)
}

/** One white cue from 0 s to 2 s on a 1280 x 720 script. Style is line 7; Dialogue is line 11. */
export function createStyledAss(
  text: string,
  { fontName = 'Inter', fontLines = [] as string[] } = {},
) {
  return [
    ...['[Script Info]', 'PlayResX: 1280', 'PlayResY: 720', ''],
    '[V4+ Styles]',
    'Format: Name, Fontname, Fontsize, PrimaryColour, Alignment, MarginL, MarginR, MarginV',
    `Style: Default,${fontName},50,&H00FFFFFF,2,20,20,20`,
    '',
    '[Events]',
    'Format: Layer, Start, End, Style, Name, MarginL, MarginR, MarginV, Effect, Text',
    `Dialogue: 0,0:00:00.00,0:00:02.00,Default,,0,0,0,,${text}`,
    ...(fontLines.length > 0 ? ['', '[Fonts]', ...fontLines] : []),
  ].join('\n')
}
