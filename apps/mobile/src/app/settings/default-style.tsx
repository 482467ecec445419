import { DefaultStyleScreen } from '@/features/subtitle-style/DefaultStyleScreen'

export default function DefaultStyleRoute() {
  return <DefaultStyleScreen />
}
