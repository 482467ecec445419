import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg'
import { useId } from 'react'

const PALETTES = {
  dusk: {
    sky: ['#2A1A4E', '#C4574A', '#F29A5B'],
    sun: '#FFD488',
    ridges: ['#3B2352', '#241739', '#120C22'],
  },
  lake: {
    sky: ['#0F4C6B', '#5FAEBB', '#A5DCDC'],
    sun: '#FFF4D6',
    ridges: ['#2E7F8A', '#1B5A66', '#0D3440'],
  },
  forest: {
    sky: ['#24502F', '#9DBB6A', '#DCE6A0'],
    sun: '#FFF4D6',
    ridges: ['#4C8A45', '#2F6435', '#183A22'],
  },
}

/** From the farthest to the nearest. */
const RIDGE_PATHS = [
  'M0 62 22 41 36 52 60 31 86 57 105 44 128 56 146 40 160 50V100H0Z',
  'M0 72 28 60 52 70 80 58 112 73 138 63 160 70V100H0Z',
  'M0 84C30 76 56 78 84 84S136 90 160 82V100H0Z',
]

/** A mountain scene that fills its parent. It stands for a video frame. */
export function Landscape({ paletteName }: { paletteName: keyof typeof PALETTES }) {
  const gradientId = useId()
  const { sky, sun, ridges } = PALETTES[paletteName]
  return (
    <Svg width="100%" height="100%" viewBox="0 0 160 100" preserveAspectRatio="xMidYMid slice">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="0.75">
          {sky.map((color, index) => (
            <Stop key={color} offset={[0, 0.7, 1][index]} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={160} height={100} fill={`url(#${gradientId})`} />
      <Circle cx={112} cy={44} r={11} fill={sun} />
      {RIDGE_PATHS.map((path, index) => (
        <Path key={path} d={path} fill={ridges[index]} />
      ))}
    </Svg>
  )
}
