import { BUNDLED_FONTS, getPrimaryFaces, type Font } from '@subweld/core/fonts'
import type { SubtitleStyle } from '@subweld/core/subtitle-rendering'
import Plus from 'lucide-react-native/icons/plus'
import { StyleSheet } from 'react-native'
import { BottomSheet } from '@/components/BottomSheet'
import { Button } from '@/components/Button'
import { OptionRow } from '@/components/OptionRow'
import { RowGroup } from '@/components/RowGroup'
import { SectionLabel } from '@/components/SectionLabel'
import { useFontFamily, type FontReference } from '@/fonts/use-font-family'

type FontChoice = Pick<SubtitleStyle, 'fontFamily' | 'fontFileUri'>

export function getFontChoice(font: FontReference): FontChoice {
  return typeof font === 'string'
    ? { fontFamily: font, fontFileUri: null }
    : { fontFamily: font.family, fontFileUri: font.fileUri }
}

interface SelectionProps {
  selectedFamily: string
  onSelect: (choice: FontChoice) => void
}

interface FontOptionProps extends SelectionProps {
  font: FontReference
  description?: string
}

function FontOption({ font, description, selectedFamily, onSelect }: FontOptionProps) {
  const choice = getFontChoice(font)
  const fontStyle = useFontFamily(font)
  return (
    <OptionRow
      label={choice.fontFamily}
      description={description}
      isSelected={choice.fontFamily === selectedFamily}
      onPress={() => onSelect(choice)}
      labelStyle={[styles.name, fontStyle]}
    />
  )
}

interface FontSheetProps extends SelectionProps {
  importedFonts: readonly Font[]
  onImport: () => void
  onClose: () => void
}

/** Lists each font family in its own face. */
export function FontSheet({ importedFonts, onImport, onClose, ...selection }: FontSheetProps) {
  return (
    <BottomSheet
      title="Font"
      onClose={onClose}
      footer={<Button label="Import font" icon={Plus} variant="secondary" onPress={onImport} />}
    >
      {importedFonts.length > 0 && (
        <>
          <SectionLabel label="Imported" />
          <RowGroup>
            {getPrimaryFaces(importedFonts).map((font) => (
              <FontOption key={font.id} font={font} {...selection} />
            ))}
          </RowGroup>
          <SectionLabel label="Built in" />
        </>
      )}
      <RowGroup>
        {BUNDLED_FONTS.map(
          ({ family, description }) =>
            description && (
              <FontOption key={family} font={family} description={description} {...selection} />
            ),
        )}
      </RowGroup>
    </BottomSheet>
  )
}

const styles = StyleSheet.create({ name: { fontSize: 19, lineHeight: 28 } })
