import { router } from 'expo-router'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Badge } from '@/components/Badge'
import { Card } from '@/components/Card'
import { Touchable } from '@/components/Touchable'
import { useIsPremium } from '@/hooks/use-is-premium'
import { colors, spacing } from '@/theme/tokens'

export function PremiumCard() {
  const isPremium = useIsPremium()
  const badgeLabel = isPremium ? 'Purchased' : 'Unlock'
  const description = isPremium
    ? 'Every output option is yours. Thank you.'
    : '4K, quality, HEVC and more. Pay once.'

  return (
    <Touchable
      aria-label={`Subweld Premium, ${badgeLabel}`}
      accessibilityHint={description}
      onPress={() => router.navigate('/premium')}
    >
      <Card style={[styles.card, !isPremium && styles.highlighted]}>
        <View style={styles.text}>
          <AppText variant="strong">Subweld Premium</AppText>
          <AppText variant="caption" color="secondary">
            {description}
          </AppText>
        </View>
        <Badge label={badgeLabel} tone={isPremium ? 'success' : 'accent'} />
      </Card>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.gap },
  highlighted: { borderColor: colors.accent },
  text: { flex: 1 },
})
