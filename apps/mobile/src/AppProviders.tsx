import type { Services } from '@subweld/core/services'
import { loadAsync as loadFonts } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { useEffect, useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { ErrorScreen } from '@/components/ErrorScreen'
import { getAppSession } from '@/stores/app-session'
import { StoresContext } from '@/stores/stores-context'
import { INTERFACE_FONTS } from '@/theme/interface-fonts'
import { colors } from '@/theme/tokens'

/** Creates the stores from `services`, and renders `children` once they and the fonts have loaded. */
export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  const session = getAppSession(services)
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>('loading')

  useEffect(() => {
    if (status !== 'loading') return SplashScreen.hide()
    Promise.all([loadFonts(INTERFACE_FONTS), session.initialize()]).then(
      () => setStatus('ready'),
      () => setStatus('failed'),
    )
  }, [session, status])

  return (
    <StoresContext value={session}>
      <GestureHandlerRootView style={styles.root}>
        <KeyboardProvider>
          {status === 'ready' && children}
          {status === 'failed' && (
            <SafeAreaProvider>
              <ErrorScreen
                title="Subweld couldn’t open your jobs"
                message="Nothing was deleted. Free up some storage, then try again."
                onRetry={() => setStatus('loading')}
              />
            </SafeAreaProvider>
          )}
        </KeyboardProvider>
      </GestureHandlerRootView>
    </StoresContext>
  )
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.canvas } })
