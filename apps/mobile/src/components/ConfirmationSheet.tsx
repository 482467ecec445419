import { BottomSheet } from './BottomSheet'
import { Button } from './Button'

interface ConfirmationSheetProps {
  title: string
  message: string
  confirmLabel: string
  cancelLabel: string
  onConfirm: () => void
  onClose: () => void
}

/** Asks before a destructive action. It calls `onClose` before `onConfirm`. */
export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
}: ConfirmationSheetProps) {
  function confirmAction() {
    onClose()
    onConfirm()
  }
  return (
    <BottomSheet title={title} message={message} onClose={onClose}>
      <Button variant="danger" label={confirmLabel} onPress={confirmAction} />
      <Button variant="secondary" label={cancelLabel} onPress={onClose} />
    </BottomSheet>
  )
}
