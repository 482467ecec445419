import { LicencesScreen } from '@/features/settings/LicencesScreen'

export default function LicencesRoute() {
  return <LicencesScreen />
}
