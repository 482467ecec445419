import { SubtitleErrorsScreen } from '@/features/burn/SubtitleErrorsScreen'

export default function SubtitleErrorsRoute() {
  return <SubtitleErrorsScreen />
}
