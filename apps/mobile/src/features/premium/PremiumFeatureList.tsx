import { AUDIO_BITRATES_KBPS, MAX_CRF, MAX_HEIGHTS, MIN_CRF } from '@subweld/core/encoding'
import Check from 'lucide-react-native/icons/check'
import { ListRow } from '@/components/ListRow'
import { RowGroup } from '@/components/RowGroup'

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

export function PremiumFeatureList({ isUnlocked }: { isUnlocked: boolean }) {
  return (
    <RowGroup>
      {FEATURES.map(({ label, description }) =>
        isUnlocked ? (
          <ListRow key={label} icon={Check} iconColor="success" label={label} />
        ) : (
          <ListRow
            key={label}
            icon={Check}
            iconColor="accent"
            label={label}
            description={description}
            isLabelStrong
          />
        ),
      )}
    </RowGroup>
  )
}
