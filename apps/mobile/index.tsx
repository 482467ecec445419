import { registerRootComponent } from 'expo'
import { Root } from '@/Root'
import { createNativeServices } from '@/services/create-native-services'
import { createStoreBilling } from '@/services/store-billing'

const billing = createStoreBilling(process.env.EXPO_PUBLIC_ENTITLEMENT_SERVER_URL)
const services = createNativeServices(billing)

registerRootComponent(() => <Root services={services} />)
