import { PremiumScreen } from '@/features/premium/PremiumScreen'

export default function PremiumRoute() {
  return <PremiumScreen />
}
