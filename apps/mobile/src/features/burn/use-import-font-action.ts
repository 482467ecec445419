import { formatCount } from '@subweld/core/formatting'
import Type from 'lucide-react-native/icons/type'
import { useStore } from 'zustand'
import { useStores } from '@/stores/stores-context'

/** Returns the props of an Import font button, which reports its result in a toast. */
export function useImportFontAction() {
  const { fonts, toast } = useStores()
  const isImporting = useStore(fonts, (state) => state.isImporting)

  async function importFonts() {
    const { fonts: newFonts, errorMessages } = await fonts.getState().importFonts()
    if (errorMessages.length > 0) toast.getState().showError(null, errorMessages.join(' '))
    else if (newFonts.length > 0) {
      toast.getState().showSuccess(`${formatCount(newFonts.length, 'font')} imported`)
    }
  }

  return {
    label: 'Import font',
    icon: Type,
    isBusy: isImporting,
    onPress: () => void importFonts(),
  }
}
