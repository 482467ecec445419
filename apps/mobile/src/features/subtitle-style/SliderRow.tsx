import Slider from '@react-native-community/slider'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { colors, sizes, spacing } from '@/theme/tokens'
import { ParsedField } from './ParsedField'

const LABEL_WIDTH = 108
const FIELD_WIDTH = 82
/** Below this window width, in units of text size, the slider gets a line of its own. */
const MIN_SINGLE_LINE_WIDTH = 350

interface SliderRowProps {
  label: string
  value: number
  range: { min: number; max: number }
  unit: string
  onChange: (value: number) => void
}

/** A whole number, set by dragging or by typing. */
export function SliderRow({ label, value, range: { min, max }, unit, onChange }: SliderRowProps) {
  const { width, fontScale } = useWindowDimensions()
  const isStacked = width / fontScale < MIN_SINGLE_LINE_WIDTH

  function parseText(text: string): number | null {
    const number = /^\d+$/.test(text.trim()) ? Number(text) : NaN
    return number >= min && number <= max ? number : null
  }

  const slider = (
    <Slider
      accessibilityLabel={label}
      accessibilityValue={{ min, max, now: value, text: `${value} ${unit}` }}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={1}
      tapToSeek
      onValueChange={(sliderValue) => onChange(Math.round(sliderValue))}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.strongBorder}
      thumbTintColor={colors.white}
      style={isStacked ? styles.stackedSlider : styles.slider}
    />
  )

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <AppText style={isStacked ? styles.stackedLabel : styles.label}>{label}</AppText>
        {!isStacked && slider}
        <View style={{ width: FIELD_WIDTH * Math.max(1, fontScale) }}>
          <ParsedField
            aria-label={`${label} value`}
            value={value}
            parseText={parseText}
            onChange={onChange}
            errorMessage={`${min} to ${max}`}
            keyboardType="number-pad"
            maxLength={3}
            style={styles.input}
            accessory={
              <AppText variant="caption" color="secondary">
                {unit}
              </AppText>
            }
          />
        </View>
      </View>
      {isStacked && slider}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.md, paddingVertical: 6 },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  label: { minWidth: LABEL_WIDTH, paddingVertical: 12 },
  stackedLabel: { flex: 1, paddingVertical: 12 },
  slider: { flex: 1, height: sizes.touchTarget },
  stackedSlider: { height: sizes.touchTarget },
  input: { textAlign: 'right', fontVariant: ['tabular-nums'] },
})
