import { Picker } from '@react-native-picker/picker'
import { outputSettingsSchema } from '@subweld/core/encoding'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { BottomSheet } from '@/components/BottomSheet'
import { Button } from '@/components/Button'
import { Notice } from '@/components/Notice'
import { useStores } from '@/stores/stores-context'
import { colors, fontFamilies, radii, sizes, spacing, typography } from '@/theme/tokens'
import type { AdvancedField } from './advanced-fields'

interface AdvancedFieldSheetProps {
  field: AdvancedField
  /** Present when the setting has no effect until the copied clips are re-encoded. */
  onReencode?: () => void
  onClose: () => void
}

/** Edits one output setting. The choice is stored at once, and later jobs start from it. */
export function AdvancedFieldSheet({ field, onReencode, onClose }: AdvancedFieldSheetProps) {
  const { outputSettings, update } = useStore(useStores().settings)

  function selectOption(index: number) {
    const value = field.options[index]?.value
    void update({
      outputSettings: outputSettingsSchema.parse({ ...outputSettings, [field.key]: value }),
    })
  }

  return (
    <BottomSheet
      title={field.label}
      message={field.explanation}
      onClose={onClose}
      footer={
        onReencode ? (
          <Button label="Re-encode with this setting" onPress={onReencode} />
        ) : (
          <Button label="Done" onPress={onClose} />
        )
      }
    >
      <View style={styles.field}>
        <Picker
          accessibilityLabel={field.label}
          prompt={field.label}
          selectedValue={outputSettings[field.key]}
          onValueChange={(_value, index) => selectOption(index)}
          dropdownIconColor={colors.secondary}
          style={styles.picker}
          itemStyle={styles.item}
        >
          {field.options.map(({ value, label }) => (
            <Picker.Item key={value} value={value} label={label} />
          ))}
        </Picker>
      </View>
      {onReencode && (
        <Notice
          tone="secondary"
          title="Needs re-encoding"
          message="These clips match, so they’re copied as they are. Re-encoding takes longer."
        />
      )}
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  field: {
    paddingHorizontal: spacing.gap,
    borderRadius: radii.control,
    backgroundColor: colors.raised,
  },
  picker: {
    minHeight: sizes.button,
    borderWidth: 0,
    backgroundColor: colors.raised,
    color: colors.primary,
    fontFamily: fontFamilies.regular,
    fontSize: typography.body.fontSize,
  },
  item: { color: colors.primary, fontFamily: fontFamilies.regular },
})
