import { afterEach, expect, test, vi } from 'vitest'
import createAppConfig from '../../apps/mobile/app.config'
import appJson from '../../apps/mobile/app.json'

const readConfig = () => createAppConfig({ config: appJson.expo })

afterEach(() => vi.unstubAllEnvs())

test('the development variant installs beside the release app', () => {
  vi.stubEnv('APP_VARIANT', 'development')

  expect(readConfig()).toMatchObject({
    name: 'Subweld Dev',
    android: { package: 'com.subweld.app.dev' },
    ios: { bundleIdentifier: 'com.subweld.app.dev' },
  })
})

test.each([undefined, 'http://server.test'])('a release build refuses the server URL %s', (url) => {
  vi.stubEnv('NODE_ENV', 'production')
  vi.stubEnv('EXPO_PUBLIC_ENTITLEMENT_SERVER_URL', url)

  expect(readConfig).toThrow('EXPO_PUBLIC_ENTITLEMENT_SERVER_URL')
})

test('a release build accepts an HTTPS server URL', () => {
  vi.stubEnv('NODE_ENV', 'production')
  vi.stubEnv('EXPO_PUBLIC_ENTITLEMENT_SERVER_URL', 'https://server.test')

  expect(readConfig().android.package).toBe('com.subweld.app')
})
