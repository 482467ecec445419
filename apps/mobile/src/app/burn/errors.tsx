import { useLocalSearchParams } from 'expo-router'
import { SubtitleErrorsScreen } from '@/features/burn/SubtitleErrorsScreen'

export default function SubtitleErrorsRoute() {
  const { tab } = useLocalSearchParams<{ tab?: string }>()
  return <SubtitleErrorsScreen initialTab={tab === 'corrections' ? tab : 'problems'} />
}
