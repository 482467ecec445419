import type { ReactNode } from 'react'
import { Modal, Platform } from 'react-native'
import { FullWindowOverlay } from 'react-native-screens'

interface SheetWindowProps {
  /** Called for the Android back button. */
  onRequestClose: () => void
  children: ReactNode
}

/**
 * Shows `children` above the whole app. On iOS a `Modal` is a view controller, and a picker or share
 * sheet that opens while it closes would be dismissed with it, so iOS uses a window overlay.
 */
export function SheetWindow({ onRequestClose, children }: SheetWindowProps) {
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  )
}
