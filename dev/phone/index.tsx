import { registerRootComponent } from 'expo'
import { registerDevMenuItems } from 'expo-dev-client'
import { Root } from '@/Root'
import { createNativeServices } from '@/services/create-native-services'
import { createFakeBilling, FAKE_BILLING_OUTCOMES } from '../billing.fake'

const billing = createFakeBilling({ serverUrl: process.env.EXPO_PUBLIC_ENTITLEMENT_SERVER_URL })
const services = createNativeServices(billing)

void registerDevMenuItems([
  ...FAKE_BILLING_OUTCOMES.map((outcome) => ({
    name: `Store answers: ${outcome}`,
    callback: () => billing.setOutcome(outcome),
  })),
  { name: 'Store approves a pending purchase', callback: () => billing.completePurchase() },
])

registerRootComponent(() => <Root services={services} />)
