import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { colors, spacing } from '@/theme/tokens'

export function LoadingState({ label }: { label: string }) {
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <AppText variant="detail" color="secondary" isCentered>
        {label}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gap,
    padding: spacing.lg,
  },
})
