import type { ConfigContext, ExpoConfig } from 'expo/config'
import { version } from './package.json'

/** Metro writes this address into the bundle, so a release without it could restore no order. */
function assertServerUrl(serverUrl = ''): void {
  if (serverUrl.startsWith('https://')) return
  throw new Error(
    `A release build needs EXPO_PUBLIC_ENTITLEMENT_SERVER_URL to start with "https://", received "${serverUrl}".`,
  )
}

/** Extends app.json. `APP_VARIANT=development` installs beside the release app. */
export default function createAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  if (process.env.APP_VARIANT === 'development') {
    return {
      ...config,
      version,
      name: `${config.name} Dev`,
      scheme: `${config.scheme}-dev`,
      ios: { ...config.ios, bundleIdentifier: `${config.ios?.bundleIdentifier}.dev` },
      android: { ...config.android, package: `${config.android?.package}.dev` },
    }
  }
  // Expo sets NODE_ENV to production whenever it builds a release bundle.
  if (process.env.NODE_ENV === 'production') {
    assertServerUrl(process.env.EXPO_PUBLIC_ENTITLEMENT_SERVER_URL)
  }
  return {
    ...config,
    version,
    // Leaves the development client's link scheme to the development variant.
    plugins: [...(config.plugins ?? []), ['expo-dev-client', { addGeneratedScheme: false }]],
  }
}
