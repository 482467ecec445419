import {
  AUDIO_BITRATES_KBPS,
  CONTAINERS,
  FREE_PRESET,
  MAX_CRF,
  MAX_HEIGHTS,
  MIN_CRF,
  VIDEO_CODECS,
  type OutputDescription,
  type OutputSettings,
} from '@subweld/core/encoding'
import { formatCodec } from '@subweld/core/formatting'

export interface AdvancedField {
  key: keyof OutputSettings
  label: string
  /** What the setting does, in the user's words. */
  explanation: string
  options: { value: string | number; label: string }[]
  /** The value that the output will really have, which a small source or a copy can decide. */
  formatValue(output: OutputDescription, settings: OutputSettings): string
  /** Whether the setting has an effect on `output`. */
  isApplicable(output: OutputDescription): boolean
}

const CRF_NOTES: Record<number, string> = {
  [MIN_CRF]: 'best quality',
  [FREE_PRESET.crf]: 'standard',
  [MAX_CRF]: 'smallest file',
}
const CRF_VALUES = Array.from({ length: MAX_CRF - MIN_CRF + 1 }, (_, index) => MIN_CRF + index)

const isVideoEncoded = (output: OutputDescription) => output.videoMode === 'encode'

export const ADVANCED_FIELDS: AdvancedField[] = [
  {
    key: 'maxHeight',
    label: 'Resolution',
    explanation: 'The largest picture size to keep. A smaller video is never enlarged.',
    options: MAX_HEIGHTS.map((value) => ({ value, label: `Up to ${value}p` })),
    formatValue: (output) => `${Math.min(output.width, output.height)}p`,
    isApplicable: isVideoEncoded,
  },
  {
    key: 'crf',
    label: 'Quality (CRF)',
    explanation: 'A lower number looks better and makes a larger file. 20 and below takes longer.',
    options: CRF_VALUES.map((value) => ({
      value,
      label: CRF_NOTES[value] ? `${value} · ${CRF_NOTES[value]}` : String(value),
    })),
    formatValue: (output, { crf }) => (isVideoEncoded(output) ? String(crf) : 'Original'),
    isApplicable: isVideoEncoded,
  },
  {
    key: 'videoCodec',
    label: 'Video codec',
    explanation:
      'H.264 plays everywhere. HEVC makes smaller files, but older devices can’t play it.',
    options: VIDEO_CODECS.map((value) => ({ value, label: formatCodec(value) })),
    formatValue: (output) => formatCodec(output.videoCodec),
    isApplicable: isVideoEncoded,
  },
  {
    key: 'audioKbps',
    label: 'Audio bitrate',
    explanation:
      '128 kbps suits speech and most videos. Choose more for music. AAC sound at a lower bitrate is kept as it is.',
    options: AUDIO_BITRATES_KBPS.map((value) => ({ value, label: `${value} kbps` })),
    formatValue(output, { audioKbps }) {
      if (output.audioMode === 'none') return 'No sound'
      if (output.audioMode === 'encode') return `AAC ${audioKbps} kbps`
      return isVideoEncoded(output) ? `Up to ${audioKbps} kbps` : 'Original'
    },
    isApplicable: (output) =>
      output.audioMode === 'encode' || (output.audioMode === 'copy' && isVideoEncoded(output)),
  },
  {
    key: 'container',
    label: 'Container',
    explanation: 'MP4 works everywhere. MOV suits Apple’s editors. MKV doesn’t play in Photos.',
    options: CONTAINERS.map((value) => ({ value, label: value.toUpperCase() })),
    formatValue: (_output, { container }) => container.toUpperCase(),
    isApplicable: () => true,
  },
]
