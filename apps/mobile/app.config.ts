import type { ConfigContext, ExpoConfig } from 'expo/config'

export default function createAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return config
}
