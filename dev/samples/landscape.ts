import type { FrameSize } from '@subweld/core/media'

/** Colors are `RRGGBB`. */
export interface Palette {
  skyTop: string
  horizon: string
  sun: string
  ridges: Record<'far' | 'middle' | 'near', string>
}

export interface Landscape {
  palette: Palette
  /** The sun's horizontal position, as a fraction of the frame's width. */
  sunX: number
  isMirrored: boolean
}

/** The camera sways and returns to its start in this time, so the scene loops without a cut. */
export const LOOP_SECONDS = 6
const SWAY_STEP_SECONDS = 0.25

/** Shapes are drawn on a canvas of this height, which is centred on the frame. */
const CANVAS_HEIGHT = 720
const CANVAS_WIDTH = 1280
const HORIZON_FRACTION = 0.66

/** ASS drawing commands. Each ridge ends below the lowest point of the ridge in front of it. */
const RIDGES = [
  {
    depth: 'far',
    swayPixels: 5,
    outline:
      'm -60 510 l 175 305 305 400 480 240 700 430 830 370 1020 435 1165 335 1340 430 1340 560 -60 560',
  },
  {
    depth: 'middle',
    swayPixels: 12,
    outline: 'm -60 545 l 240 435 470 530 760 445 985 545 1340 470 1340 660 -60 660',
  },
  {
    depth: 'near',
    swayPixels: 22,
    outline: 'm -60 625 b 300 520 520 585 760 612 b 960 634 1150 630 1340 580 l 1340 724 -60 724',
  },
] as const
const SUN = {
  swayPixels: 1,
  centerY: 322,
  outline:
    'm 0 -80 b 44 -80 80 -44 80 0 b 80 44 44 80 0 80 b -44 80 -80 44 -80 0 b -80 -44 -44 -80 0 -80',
}

/** Returns the FFmpeg filters that paint the sky gradient on a frame. */
export function buildSkyFilter({ skyTop, horizon }: Palette): string {
  const channels = ['r', 'g', 'b'].map((channel, index) => {
    const readChannel = (color: string) => parseInt(color.slice(index * 2, index * 2 + 2), 16)
    return `${channel}='lerp(${readChannel(skyTop)},${readChannel(horizon)},min(1,Y/H/${HORIZON_FRACTION}))'`
  })
  return `format=gbrp,geq=${channels.join(':')}`
}

/** Returns an ASS script that draws the sun and the ridges, with parallax. */
export function buildLandscapeScript(landscape: Landscape, frameSize: FrameSize): string {
  const { palette, sunX, isMirrored } = landscape
  const visibleWidth = Math.round((CANVAS_HEIGHT * frameSize.width) / frameSize.height)
  const shapes = [
    { ...SUN, color: palette.sun, x: sunX * visibleWidth, y: SUN.centerY },
    ...RIDGES.map((ridge) => ({
      ...ridge,
      outline: isMirrored ? mirrorOutline(ridge.outline) : ridge.outline,
      color: palette.ridges[ridge.depth],
      x: (visibleWidth - CANVAS_WIDTH) / 2,
      y: 0,
    })),
  ]
  const events = shapes.flatMap(({ outline, swayPixels, color, x, y }, layer) =>
    Array.from({ length: LOOP_SECONDS / SWAY_STEP_SECONDS }, (_, stepIndex) => {
      const startSeconds = stepIndex * SWAY_STEP_SECONDS
      const endSeconds = startSeconds + SWAY_STEP_SECONDS
      const getPosition = (seconds: number) =>
        `${x + swayPixels * Math.sin((2 * Math.PI * seconds) / LOOP_SECONDS)},${y}`
      const tags = `\\an7\\bord0\\shad0\\c&H${toBgr(color)}&\\move(${getPosition(startSeconds)},${getPosition(endSeconds)})\\p1`
      return `Dialogue: ${layer},${formatTime(startSeconds)},${formatTime(endSeconds)},{${tags}}${outline}`
    }),
  )
  return [
    '[Script Info]',
    'ScriptType: v4.00+',
    `PlayResX: ${visibleWidth}`,
    `PlayResY: ${CANVAS_HEIGHT}`,
    '[Events]',
    'Format: Layer, Start, End, Text',
    ...events,
  ].join('\n')
}

function mirrorOutline(outline: string): string {
  return outline.replace(/(-?\d+) (-?\d+)/g, (_, x, y) => `${CANVAS_WIDTH - Number(x)} ${y}`)
}

function toBgr(color: string): string {
  return color.slice(4) + color.slice(2, 4) + color.slice(0, 2)
}

function formatTime(seconds: number): string {
  return `0:00:${seconds.toFixed(2).padStart(5, '0')}`
}
