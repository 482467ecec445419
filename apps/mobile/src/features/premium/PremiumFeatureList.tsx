import { AUDIO_BITRATES_KBPS, MAX_CRF, MAX_HEIGHTS, MIN_CRF } from '@subweld/core/encoding'
import Check from 'lucide-react-native/icons/check'
import { ListRow } from '@/components/ListRow'
import { RowGroup } from '@/components/RowGroup'
import type { Tone } from '@/theme/tokens'

const FEATURES = [
  {
    label: `Resolution up to ${Math.max(...MAX_HEIGHTS)}p`,
    description: 'Keep every pixel of 4K footage',
  },
  { label: 'Quality control', description: `CRF ${MIN_CRF} to ${MAX_CRF}` },
  { label: 'HEVC', description: 'Smaller files at the same quality' },
  {
    label: 'Audio bitrate',
    description: `${Math.min(...AUDIO_BITRATES_KBPS)} to ${Math.max(...AUDIO_BITRATES_KBPS)} kbps`,
  },
  { label: 'MP4, MOV or MKV', description: 'The container your editor wants' },
]

export function PremiumFeatureList({ tone }: { tone: Tone }) {
  return (
    <RowGroup>
      {FEATURES.map((feature) => (
        <ListRow key={feature.label} icon={Check} iconColor={tone} isLabelStrong {...feature} />
      ))}
    </RowGroup>
  )
}
