import type { Cue } from '../subtitles'
import type { SubtitleContent } from './ass-builder'
import {
  EVENT_FORMAT_LINE,
  formatColor,
  STYLE_FIELD_DEFAULTS,
  STYLE_FORMAT_LINE,
} from './ass-syntax'

export const SAMPLE_FRAME_SIZE = { width: 1280, height: 720 }

export const SAMPLE_CUE: Cue = {
  cueIndex: 1,
  lineNumber: 1,
  lineOffset: 0,
  lastLineNumber: 1,
  startMs: 0,
  endMs: 2000,
  text: 'We reached the pass at sunset.',
  assFields: null,
}
export const SAMPLE_SUBTITLES: SubtitleContent = { cues: [SAMPLE_CUE], assHeader: null }

const getSkyPath = (top: number) => `m -400 ${top} l 1680 ${top} 1680 1100 -400 1100`

/** From back to front. The foreground is light in part, so that a dark outline shows on it. */
const SHAPES = [
  { color: '#2A1A4E', blur: 0, path: getSkyPath(0) },
  { color: '#C4574A', blur: 100, path: getSkyPath(170) },
  { color: '#F9B26B', blur: 100, path: getSkyPath(400) },
  {
    color: '#FFE3A3',
    blur: 1,
    path: 'm 900 230 b 944 230 980 266 980 310 980 354 944 390 900 390 856 390 820 354 820 310 820 266 856 230 900 230',
  },
  {
    color: '#7A4266',
    blur: 0,
    path: 'm 0 440 l 176 290 288 370 480 220 688 410 840 320 1024 400 1168 290 1280 360 1280 720 0 720',
  },
  {
    color: '#4A2C5C',
    blur: 0,
    path: 'm 0 520 l 224 430 416 500 640 420 896 525 1104 450 1280 500 1280 720 0 720',
  },
  { color: '#D98A73', blur: 0, path: 'm 0 570 l 1280 570 1280 720 0 720' },
  {
    color: '#241739',
    blur: 0,
    path: 'm 0 540 b 220 540 420 620 600 720 l 0 720 m 1280 555 l 1280 720 1040 720 b 1100 630 1180 570 1280 555',
  },
]

/** A script that draws a mountain lake over the whole frame, for a preview without a video. */
export function buildSampleFrameScript(): string {
  return [
    '[Script Info]',
    `PlayResX: ${SAMPLE_FRAME_SIZE.width}`,
    `PlayResY: ${SAMPLE_FRAME_SIZE.height}`,
    'YCbCr Matrix: None',
    '[V4+ Styles]',
    STYLE_FORMAT_LINE,
    `Style: ${Object.values(STYLE_FIELD_DEFAULTS).join(',')}`,
    '[Events]',
    EVENT_FORMAT_LINE,
    ...SHAPES.map(
      ({ color, blur, path }, layer) =>
        `Dialogue: ${layer},0:00:00.00,0:00:01.00,Default,,0,0,0,,{\\an7\\pos(0,0)\\c&H${formatColor(color)}&\\blur${blur}\\p1}${path}`,
    ),
  ].join('\n')
}
