import type { LucideIcon } from 'lucide-react-native'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { colors, radii, spacing, type Tone } from '@/theme/tokens'

interface PremiumHeroProps {
  icon: LucideIcon
  tone: Tone
  title: string
  message: string
}

export function PremiumHero({ icon: Icon, tone, title, message }: PremiumHeroProps) {
  return (
    <View style={styles.hero}>
      <View style={[styles.tile, { backgroundColor: colors[tone] }]}>
        <Icon size={38} color={colors.onAccent} />
      </View>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText color="secondary" isCentered>
        {message}
      </AppText>
    </View>
  )
}

const TILE_SIZE = 72

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.sheet,
  },
})
