import { CueListScreen } from '@/features/burn/CueListScreen'

export default function CueListRoute() {
  return <CueListScreen />
}
