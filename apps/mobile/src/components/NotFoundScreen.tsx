import { router } from 'expo-router'
import SearchX from 'lucide-react-native/icons/search-x'
import { Button } from './Button'
import { EmptyState } from './EmptyState'
import { Screen } from './Screen'
import { ScreenHeader } from './ScreenHeader'

/** Shown for a link whose target does not exist, or no longer does. */
export function NotFoundScreen({ title, message }: { title: string; message: string }) {
  return (
    <Screen header={<ScreenHeader title="Subweld" />}>
      <EmptyState icon={SearchX} title={title} message={message}>
        <Button label="Go to Jobs" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  )
}
