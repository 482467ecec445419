import { DEFAULT_FONT_FAMILY, getFontLabel, getPrimaryFaces, type Font } from '@subweld/core/fonts'
import { ConfirmationSheet } from '@/components/ConfirmationSheet'
import { useServices, useStores } from '@/stores/stores-context'

export function DeleteFontSheet({ font, onClose }: { font: Font; onClose: () => void }) {
  const { device } = useServices()
  const { fonts, settings, toast } = useStores()

  /** Points the default style at another face of the family, or at the default font. */
  async function updateDefaultStyle() {
    const { defaultStyle, update } = settings.getState()
    if (defaultStyle.fontFamily !== font.family) return
    const remainingFaces = getPrimaryFaces(fonts.getState().importedFonts)
    const face = remainingFaces.find(({ family }) => family === font.family)
    const fontFamily = face?.family ?? DEFAULT_FONT_FAMILY
    await update({
      defaultStyle: { ...defaultStyle, fontFamily, fontFileUri: face?.fileUri ?? null },
    })
  }

  async function deleteFont() {
    device.playHaptic('impact')
    try {
      await fonts.getState().deleteFont(font)
      await updateDefaultStyle()
    } catch (error) {
      toast.getState().showError(error, 'The font couldn’t be deleted. Try again.')
    }
  }

  return (
    <ConfirmationSheet
      title={`Delete ${getFontLabel(font)}?`}
      message={`Jobs that you have already started keep this font. An SRT style that uses it changes to ${DEFAULT_FONT_FAMILY}. Your original file isn’t affected.`}
      confirmLabel="Delete font"
      cancelLabel="Keep font"
      onConfirm={() => void deleteFont()}
      onClose={onClose}
    />
  )
}
