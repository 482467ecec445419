import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, sizes, spacing, type ColorName } from '@/theme/tokens'
import { AppText } from './AppText'
import { Touchable } from './Touchable'

interface ListRowProps {
  label: string
  description?: string
  value?: string
  icon?: LucideIcon
  iconColor?: ColorName
  labelColor?: ColorName
  isLabelStrong?: boolean
  /** Shortens a label that comes from the user, such as a file name. */
  labelLineCount?: number
  /** A pressable row has a chevron unless this is another icon, or null. */
  trailingIcon?: LucideIcon | null
  /** A control or badge after the value. */
  accessory?: ReactNode
  onPress?: () => void
  accessibilityHint?: string
}

export function ListRow({
  label,
  description,
  value,
  icon: Icon,
  iconColor = 'secondary',
  labelColor = 'primary',
  isLabelStrong = false,
  labelLineCount,
  trailingIcon,
  accessory,
  onPress,
  accessibilityHint,
}: ListRowProps) {
  const TrailingIcon = trailingIcon === undefined && onPress ? ChevronRight : trailingIcon
  const content = (
    <>
      {Icon && <Icon size={sizes.icon} color={colors[iconColor]} />}
      <View style={styles.text}>
        <AppText
          variant={isLabelStrong ? 'strong' : 'body'}
          color={labelColor}
          numberOfLines={labelLineCount}
        >
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="secondary">
            {description}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText color="secondary" numberOfLines={2} style={styles.value}>
          {value}
        </AppText>
      )}
      {accessory}
      {TrailingIcon && <TrailingIcon size={sizes.icon} color={colors.secondary} />}
    </>
  )
  if (!onPress) return <View style={styles.row}>{content}</View>
  return (
    <Touchable
      aria-label={[label, value, description].filter(Boolean).join(', ')}
      accessibilityHint={accessibilityHint}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.gap,
  },
  text: { flex: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
})
