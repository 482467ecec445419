import { BUNDLED_FONTS, getFontLabel, type Font } from '@subweld/core/fonts'
import { formatCount, formatFileSize } from '@subweld/core/formatting'
import Plus from 'lucide-react-native/icons/plus'
import Trash from 'lucide-react-native/icons/trash'
import Type from 'lucide-react-native/icons/type'
import { useState } from 'react'
import { useStore } from 'zustand'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { FontImportNotice } from '@/components/FontImportNotice'
import { IconButton } from '@/components/IconButton'
import { ListRow } from '@/components/ListRow'
import { RowGroup } from '@/components/RowGroup'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { SectionLabel } from '@/components/SectionLabel'
import { useStores } from '@/stores/stores-context'
import { DeleteFontSheet } from './DeleteFontSheet'
import { FontRow } from './FontRow'

export function FontsScreen() {
  const { fonts, toast } = useStores()
  const { importedFonts, isImporting, importFonts } = useStore(fonts)
  const [errorMessages, setErrorMessages] = useState<string[]>([])
  const [fontToDelete, setFontToDelete] = useState<Font | null>(null)

  async function addFonts() {
    setErrorMessages([])
    const result = await importFonts()
    setErrorMessages(result.errorMessages)
    if (result.fonts.length > 0) {
      toast.getState().showSuccess(`${formatCount(result.fonts.length, 'font')} imported`)
    }
  }

  return (
    <Screen
      header={<ScreenHeader title="Fonts" />}
      footer={
        <Button
          label="Import fonts"
          icon={Plus}
          isBusy={isImporting}
          onPress={() => void addFonts()}
        />
      }
    >
      <FontImportNotice errorMessages={errorMessages} />
      <SectionLabel label="Imported" />
      <RowGroup>
        {importedFonts.length === 0 && (
          <ListRow
            icon={Type}
            label="No imported fonts"
            description="Import .ttf or .otf files to use in your style, or for an ASS file that needs them."
          />
        )}
        {importedFonts.map((font) => (
          <FontRow
            key={font.id}
            font={font}
            label={font.family}
            description={`${font.subfamily} · ${formatFileSize(font.sizeBytes)}`}
            accessory={
              <IconButton
                icon={Trash}
                accessibilityLabel={`Delete ${getFontLabel(font)}`}
                onPress={() => setFontToDelete(font)}
              />
            }
          />
        ))}
      </RowGroup>
      <SectionLabel label="Built in" />
      <RowGroup>
        {BUNDLED_FONTS.map(
          ({ family, description }) =>
            description && (
              <FontRow key={family} font={family} label={family} description={description} />
            ),
        )}
      </RowGroup>
      <AppText variant="caption" color="secondary" isCentered>
        Greek, Cyrillic, Chinese, Japanese, Korean, Arabic, Hebrew, Thai and Devanagari work with
        every font: Subweld fills in the characters that it lacks.
      </AppText>
      {fontToDelete && (
        <DeleteFontSheet font={fontToDelete} onClose={() => setFontToDelete(null)} />
      )}
    </Screen>
  )
}
