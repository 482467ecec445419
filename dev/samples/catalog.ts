import type { FrameSize } from '@subweld/core/media'
import type { Landscape, Palette } from './landscape'

export interface SampleVideo extends Landscape {
  name: string
  description: string
  frameSize: FrameSize
  durationSeconds: number
  /** The root note of the soundtrack's chord. */
  pitchHz: number
}

const PALETTES = {
  sunset: {
    skyTop: '2D1B4E',
    horizon: 'E2654A',
    sun: 'FFD28A',
    ridges: { far: '3D2450', middle: '251638', near: '120B20' },
  },
  lagoon: {
    skyTop: '10506E',
    horizon: '7CC4CC',
    sun: 'FFF6DA',
    ridges: { far: '2E808A', middle: '1A5A66', near: '0C3442' },
  },
  glacier: {
    skyTop: '2A4470',
    horizon: 'D5E0EE',
    sun: 'FFFFFF',
    ridges: { far: '8098BC', middle: '4C6894', near: '263A5C' },
  },
  meadow: {
    skyTop: '24503A',
    horizon: 'CFDC82',
    sun: 'FFFBE0',
    ridges: { far: '5C9A50', middle: '38743C', near: '1C4426' },
  },
} satisfies Record<string, Palette>

export const SAMPLE_VIDEOS: readonly SampleVideo[] = [
  {
    name: 'dolomites.mp4',
    description: '30 s, for the sample subtitles',
    frameSize: { width: 1280, height: 720 },
    durationSeconds: 30,
    pitchHz: 220,
    palette: PALETTES.sunset,
    sunX: 0.675,
    isMirrored: false,
  },
  {
    name: 'lagoon.mp4',
    description: '30 s, portrait',
    frameSize: { width: 720, height: 1280 },
    durationSeconds: 30,
    pitchHz: 196,
    palette: PALETTES.lagoon,
    sunX: 0.55,
    isMirrored: false,
  },
  {
    name: 'harbour.mp4',
    description: '1080p, matches ferry.mp4',
    frameSize: { width: 1920, height: 1080 },
    durationSeconds: 6,
    pitchHz: 247,
    palette: PALETTES.lagoon,
    sunX: 0.54,
    isMirrored: false,
  },
  {
    name: 'ferry.mp4',
    description: '1080p, matches harbour.mp4',
    frameSize: { width: 1920, height: 1080 },
    durationSeconds: 6,
    pitchHz: 262,
    palette: PALETTES.glacier,
    sunX: 0.42,
    isMirrored: true,
  },
  {
    name: 'island.mov',
    description: '720p, unlike the two above',
    frameSize: { width: 1280, height: 720 },
    durationSeconds: 6,
    pitchHz: 294,
    palette: PALETTES.meadow,
    sunX: 0.24,
    isMirrored: true,
  },
]

export const SAMPLE_SUBTITLES = [
  { name: 'english.srt', description: 'A valid SRT file' },
  { name: 'broken.srt', description: 'Two errors and an overlap' },
  { name: 'styled.ass', description: 'ASS with a title and karaoke' },
] as const

export function getPosterName(videoName: string): string {
  return `${videoName}.jpg`
}
