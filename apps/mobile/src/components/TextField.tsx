import type { LucideIcon } from 'lucide-react-native'
import { useState, type ReactNode } from 'react'
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native'
import { colors, fontFamilies, radii, sizes, spacing, typography } from '@/theme/tokens'
import { AppText } from './AppText'

interface TextFieldProps extends TextInputProps {
  'aria-label': string
  icon?: LucideIcon
  /** A suffix or button inside the field. */
  accessory?: ReactNode
  errorMessage?: string | null
  isMonospaced?: boolean
}

export function TextField({
  icon: Icon,
  accessory,
  errorMessage,
  isMonospaced = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false)
  return (
    <View style={styles.container}>
      <View style={[styles.field, isFocused && styles.focused, !!errorMessage && styles.invalid]}>
        {Icon && <Icon size={sizes.icon} color={colors.secondary} />}
        <TextInput
          autoCapitalize="none"
          autoCorrect={false}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.secondary}
          selectionColor={colors.accent}
          style={[styles.input, isMonospaced && styles.monospaced, style]}
          onFocus={(event) => {
            setIsFocused(true)
            onFocus?.(event)
          }}
          onBlur={(event) => {
            setIsFocused(false)
            onBlur?.(event)
          }}
          {...inputProps}
        />
        {accessory}
      </View>
      {!!errorMessage && (
        <AppText role="alert" aria-live="polite" variant="caption" color="danger">
          {errorMessage}
        </AppText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.gap,
    paddingHorizontal: 0,
    color: colors.primary,
    fontFamily: fontFamilies.regular,
    fontSize: typography.body.fontSize,
    // The field's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  monospaced: { fontFamily: fontFamilies.mono, fontSize: typography.detail.fontSize },
})
