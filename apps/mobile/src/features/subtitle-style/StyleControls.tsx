import { BUNDLED_FONTS, DEFAULT_FONT_FAMILY } from '@subweld/core/fonts'
import { STYLE_LIMITS, type SubtitleStyle } from '@subweld/core/subtitle-rendering'
import { useState } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { AppText } from '@/components/AppText'
import { Chip } from '@/components/Chip'
import { FontImportNotice } from '@/components/FontImportNotice'
import { ListRow } from '@/components/ListRow'
import { RowGroup } from '@/components/RowGroup'
import { useStores } from '@/stores/stores-context'
import { colors, spacing } from '@/theme/tokens'
import { ColorRow } from './ColorRow'
import { FontSheet, getFontChoice } from './FontSheet'
import { SliderRow } from './SliderRow'

const POSITIONS = [
  { position: 'top', label: 'Top' },
  { position: 'middle', label: 'Middle' },
  { position: 'bottom', label: 'Bottom' },
] as const

interface StyleControlsProps {
  style: SubtitleStyle
  onChange: (changes: Partial<SubtitleStyle>) => void
}

export function StyleControls({ style, onChange }: StyleControlsProps) {
  const { importedFonts, isImporting, importFonts } = useStore(useStores().fonts)
  const [isFontSheetOpen, setIsFontSheetOpen] = useState(false)
  const [importErrorMessages, setImportErrorMessages] = useState<string[]>([])
  const hasFont = [...BUNDLED_FONTS, ...importedFonts].some(
    ({ family }) => family === style.fontFamily,
  )
  const fontFamily = hasFont ? style.fontFamily : DEFAULT_FONT_FAMILY

  function openFontSheet() {
    setImportErrorMessages([])
    setIsFontSheetOpen(true)
  }

  async function importAndSelectFont() {
    setIsFontSheetOpen(false)
    const { fonts, errorMessages } = await importFonts()
    setImportErrorMessages(errorMessages)
    if (fonts[0]) onChange(getFontChoice(fonts[0]))
  }

  return (
    <>
      <FontImportNotice errorMessages={importErrorMessages} />
      <RowGroup>
        <ListRow
          label="Font"
          value={fontFamily}
          description={hasFont ? undefined : `${style.fontFamily} was deleted`}
          accessory={
            isImporting && <ActivityIndicator aria-label="Importing" color={colors.accent} />
          }
          onPress={openFontSheet}
        />
        <SliderRow
          label="Size"
          unit="pt"
          value={style.sizePt}
          range={STYLE_LIMITS.sizePt}
          onChange={(sizePt) => onChange({ sizePt })}
        />
        <ColorRow
          label="Text colour"
          value={style.primaryColor}
          onChange={(primaryColor) => onChange({ primaryColor })}
        />
      </RowGroup>
      <RowGroup>
        <SliderRow
          label="Outline width"
          unit="px"
          value={style.outlineWidth}
          range={STYLE_LIMITS.outlineWidth}
          onChange={(outlineWidth) => onChange({ outlineWidth })}
        />
        <ColorRow
          label="Outline colour"
          value={style.outlineColor}
          onChange={(outlineColor) => onChange({ outlineColor })}
        />
      </RowGroup>
      <RowGroup>
        <View style={styles.positionRow}>
          <AppText style={styles.positionLabel}>Position</AppText>
          <View role="radiogroup" aria-label="Position" style={styles.positions}>
            {POSITIONS.map(({ position, label }) => (
              <Chip
                key={position}
                label={label}
                isSelected={style.position === position}
                onPress={() => onChange({ position })}
              />
            ))}
          </View>
        </View>
        {style.position !== 'middle' && (
          <SliderRow
            label={style.position === 'top' ? 'Top margin' : 'Bottom margin'}
            unit="px"
            value={style.marginV}
            range={STYLE_LIMITS.marginV}
            onChange={(marginV) => onChange({ marginV })}
          />
        )}
      </RowGroup>
      {isFontSheetOpen && (
        <FontSheet
          importedFonts={importedFonts}
          selectedFamily={fontFamily}
          onSelect={(choice) => {
            setIsFontSheetOpen(false)
            onChange(choice)
          }}
          onImport={() => void importAndSelectFont()}
          onClose={() => setIsFontSheetOpen(false)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  positionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  positionLabel: { paddingVertical: 6 },
  positions: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: 6 },
})
