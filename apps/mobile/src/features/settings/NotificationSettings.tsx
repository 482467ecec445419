import type { NotificationPermission } from '@subweld/core/services'
import Bell from 'lucide-react-native/icons/bell'
import BellPlus from 'lucide-react-native/icons/bell-plus'
import ExternalLink from 'lucide-react-native/icons/external-link'
import { useStore } from 'zustand'
import { ListRow } from '@/components/ListRow'
import { RowGroup } from '@/components/RowGroup'
import { Toggle } from '@/components/Toggle'
import { useExternalValue } from '@/hooks/use-external-value'
import { useServices, useStores } from '@/stores/stores-context'

const LABEL = 'Notify when a job ends'
const PERMISSION_DESCRIPTIONS: Record<NotificationPermission, string> = {
  granted: 'Allowed in system settings',
  denied: 'Blocked in system settings',
  undetermined: 'Not allowed yet',
}

export function NotificationSettings() {
  const { notifier, device } = useServices()
  const { settings } = useStores()
  const isEnabled = useStore(settings, (state) => state.notificationsEnabled)
  const { value: permission, reload } = useExternalValue(() => notifier.getPermission())

  // Allowing notifications is optional, so a rejected request only leaves the status as it is.
  const requestPermission = () => void notifier.requestPermission().then(reload, reload)

  function setIsEnabled(notificationsEnabled: boolean) {
    void settings.getState().update({ notificationsEnabled })
    if (notificationsEnabled && permission === 'undetermined') requestPermission()
  }

  return (
    <RowGroup>
      <ListRow
        icon={Bell}
        label={LABEL}
        description={permission ? PERMISSION_DESCRIPTIONS[permission] : 'Checking permission…'}
        accessory={<Toggle accessibilityLabel={LABEL} isOn={isEnabled} onChange={setIsEnabled} />}
      />
      {isEnabled && permission === 'undetermined' && (
        <ListRow
          icon={BellPlus}
          iconColor="accent"
          label="Allow notifications"
          labelColor="accent"
          trailingIcon={null}
          onPress={requestPermission}
        />
      )}
      {isEnabled && permission === 'denied' && (
        <ListRow
          icon={ExternalLink}
          iconColor="accent"
          label="Open system settings"
          labelColor="accent"
          description="Until you allow notifications, alerts show only inside the app."
          trailingIcon={null}
          onPress={() => void device.openSystemSettings()}
        />
      )}
    </RowGroup>
  )
}
