import type { LucideIcon } from 'lucide-react-native'
import { useRef, useState, type ReactNode } from 'react'
import { Pressable, StyleSheet, TextInput, View, type TextInputProps } from 'react-native'
import { colors, fontFamilies, radii, sizes, spacing, typography } from '@/theme/tokens'
import { AnnouncedText } from './AnnouncedText'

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
  const inputRef = useRef<TextInput>(null)
  return (
    <View style={styles.container}>
      {/* The input can be narrower than a touch target, so the whole field focuses it. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={[styles.field, isFocused && styles.focused, !!errorMessage && styles.invalid]}
      >
        {Icon && <Icon size={sizes.icon} color={colors.secondary} />}
        <TextInput
          ref={inputRef}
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
      </Pressable>
      {!!errorMessage && (
        <AnnouncedText role="alert" variant="caption" color="danger">
          {errorMessage}
        </AnnouncedText>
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
