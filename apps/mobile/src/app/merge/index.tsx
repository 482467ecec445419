import { MergeScreen } from '@/features/merge/MergeScreen'

export default function MergeRoute() {
  return <MergeScreen />
}
