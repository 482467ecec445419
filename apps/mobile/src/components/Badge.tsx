import { StyleSheet, View } from 'react-native'
import { getTint, radii, spacing, type Tone } from '@/theme/tokens'
import { AppText } from './AppText'

export function Badge({ label, tone = 'secondary' }: { label: string; tone?: Tone }) {
  return (
    <View style={[styles.badge, { backgroundColor: getTint(tone) }]}>
      <AppText variant="label" color={tone}>
        {label}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: { borderRadius: radii.badge, paddingHorizontal: spacing.sm, paddingVertical: 3 },
})
