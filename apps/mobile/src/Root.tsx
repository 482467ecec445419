import type { Services } from '@subweld/core/services'
import { ExpoRoot } from 'expo-router'
import * as SplashScreen from 'expo-splash-screen'
import { AppProviders } from './AppProviders'

const routes = require.context('./app', true, /\.tsx$/)

// AppProviders hides the splash screen when the first screen can render.
void SplashScreen.preventAutoHideAsync()

/** The whole app. Each entry point passes in its own services. */
export function Root({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  )
}
