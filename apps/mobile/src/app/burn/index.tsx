import { NewBurnScreen } from '@/features/burn/NewBurnScreen'

export default function NewBurnRoute() {
  return <NewBurnScreen />
}
