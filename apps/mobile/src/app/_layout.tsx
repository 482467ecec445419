import { DarkTheme, Stack, ThemeProvider, type ErrorBoundaryProps } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { ErrorScreen } from '@/components/ErrorScreen'
import { ToastHost } from '@/components/ToastHost'
import { JobAlerts } from '@/features/alerts/JobAlerts'
import { colors } from '@/theme/tokens'

/** Puts Home under a screen that a link or notification opens. */
export const unstable_settings = { anchor: '(tabs)' }

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.canvas,
    card: colors.surface,
    border: colors.border,
  },
}

export default function RootLayout() {
  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <StatusBar style="light" />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="premium" options={{ animation: 'slide_from_bottom' }} />
      </Stack>
      <JobAlerts />
      <ToastHost />
    </ThemeProvider>
  )
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return (
    <ErrorScreen
      title="Something went wrong"
      message="This screen couldn’t be shown. Your jobs and videos are safe."
      retryLabel="Reload Subweld"
      onRetry={() => void retry()}
    />
  )
}
