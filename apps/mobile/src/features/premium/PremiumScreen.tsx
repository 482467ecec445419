import { useIsPremium } from '@/hooks/use-is-premium'
import { OfferScreen } from './OfferScreen'
import { PurchasedScreen } from './PurchasedScreen'

export function PremiumScreen() {
  return useIsPremium() ? <PurchasedScreen /> : <OfferScreen />
}
