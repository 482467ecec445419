import { FontsScreen } from '@/features/fonts/FontsScreen'

export default function FontsRoute() {
  return <FontsScreen />
}
