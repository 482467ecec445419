import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { Button } from './Button'
import { EmptyState } from './EmptyState'
import { Screen } from './Screen'

interface ErrorScreenProps {
  title: string
  message: string
  retryLabel?: string
  onRetry: () => void
}

/** Replaces the whole app when it cannot launch or render. */
export function ErrorScreen({ title, message, retryLabel, onRetry }: ErrorScreenProps) {
  return (
    <Screen>
      <EmptyState icon={TriangleAlert} tone="warning" title={title} message={message}>
        <Button icon={RotateCcw} label={retryLabel ?? 'Try again'} onPress={onRetry} />
      </EmptyState>
    </Screen>
  )
}
