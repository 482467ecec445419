import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Badge } from '@/components/Badge'
import { spacing, type Tone } from '@/theme/tokens'

interface CardHeadingProps {
  title: string
  badgeLabel: string
  badgeTone: Tone
}

export function CardHeading({ title, badgeLabel, badgeTone }: CardHeadingProps) {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="strong" style={styles.title}>
        {title}
      </AppText>
      <Badge label={badgeLabel} tone={badgeTone} />
    </View>
  )
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
})
