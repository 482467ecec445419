import { useNavigation } from 'expo-router'
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation'
import { useEffect, useState } from 'react'
import { ConfirmationSheet } from './ConfirmationSheet'

interface DiscardGuardProps {
  /** Whether leaving the screen would lose something that the user set up. */
  hasChanges: boolean
  /** Called when this component unmounts, so render it beside the `Screen` and keep it stable. */
  onLeave: () => void
}

/** Asks before the back button or gesture leaves the first screen of a half-built job. */
export function DiscardGuard({ hasChanges, onLeave }: DiscardGuardProps) {
  const navigation = useNavigation()
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null)

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    // Start leaves the flow with this action, after the job is queued.
    if (action.type === 'POP_TO_TOP') navigation.dispatch(action)
    else setPendingAction(action)
  })
  useEffect(() => onLeave, [onLeave])

  if (!pendingAction) return null
  return (
    <ConfirmationSheet
      title="Discard this job?"
      message="It hasn’t started yet. Your original files stay as they are."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => navigation.dispatch(pendingAction)}
      onClose={() => setPendingAction(null)}
    />
  )
}
