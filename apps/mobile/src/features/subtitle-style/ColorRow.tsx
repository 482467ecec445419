import { parseHexColor } from '@subweld/core/subtitle-rendering'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Touchable } from '@/components/Touchable'
import { useServices } from '@/stores/stores-context'
import { colors, radii, sizes, spacing } from '@/theme/tokens'
import { ParsedField } from './ParsedField'

const SWATCHES = [
  { name: 'White', color: '#FFFFFF' },
  { name: 'Yellow', color: '#FFFF00' },
  { name: 'Pink', color: '#FF7EB6' },
  { name: 'Blue', color: '#5CE1FF' },
  { name: 'Green', color: '#7CF29A' },
  { name: 'Black', color: '#000000' },
]
const FIELD_WIDTH = 118

interface ColorRowProps {
  label: string
  /** "#RRGGBB" */
  value: string
  onChange: (color: string) => void
}

export function ColorRow({ label, value, onChange }: ColorRowProps) {
  const { device } = useServices()
  const { fontScale } = useWindowDimensions()

  function selectSwatch(color: string) {
    device.playHaptic('selection')
    onChange(color)
  }

  return (
    <View style={styles.container}>
      <View style={styles.heading}>
        <AppText style={styles.label}>{label}</AppText>
        <View style={{ width: FIELD_WIDTH * Math.max(1, fontScale), flexShrink: 1 }}>
          <ParsedField
            aria-label={`${label} hex code`}
            value={value}
            parseText={parseHexColor}
            onChange={onChange}
            errorMessage="Use a code like #FFFF00"
            isMonospaced
            autoCapitalize="characters"
            accessory={<View style={[styles.currentColor, { backgroundColor: value }]} />}
          />
        </View>
      </View>
      <View role="radiogroup" aria-label={label} style={styles.swatches}>
        {SWATCHES.map(({ name, color }) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={`${label}: ${name}`}
            aria-checked={color === value}
            onPress={() => selectSwatch(color)}
            style={[styles.target, color === value && styles.selected]}
          >
            <View style={[styles.swatch, { backgroundColor: color }]} />
          </Touchable>
        ))}
      </View>
    </View>
  )
}

const circle = { borderRadius: radii.pill, borderWidth: 1, borderColor: colors.strongBorder }

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingVertical: spacing.sm },
  heading: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  label: { flex: 1, paddingVertical: 12 },
  currentColor: { ...circle, width: 16, height: 16 },
  swatches: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    maxWidth: 360,
    paddingHorizontal: spacing.sm,
  },
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent },
  swatch: { ...circle, width: 32, height: 32 },
})
