import { HomeScreen } from '@/features/jobs/HomeScreen'

export default function HomeRoute() {
  return <HomeScreen />
}
