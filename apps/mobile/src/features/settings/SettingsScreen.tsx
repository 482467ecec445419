import { router } from 'expo-router'
import Captions from 'lucide-react-native/icons/captions'
import Info from 'lucide-react-native/icons/info'
import Scale from 'lucide-react-native/icons/scale'
import Type from 'lucide-react-native/icons/type'
import { useStore } from 'zustand'
import { ListRow } from '@/components/ListRow'
import { RowGroup } from '@/components/RowGroup'
import { Screen } from '@/components/Screen'
import { TabHeader } from '@/components/ScreenHeader'
import { SectionLabel } from '@/components/SectionLabel'
import { useServices, useStores } from '@/stores/stores-context'
import { NotificationSettings } from './NotificationSettings'
import { OutputDirectorySettings } from './OutputDirectorySettings'
import { PremiumCard } from './PremiumCard'
import { StorageSettings } from './StorageSettings'

export function SettingsScreen() {
  const { appVersion } = useServices()
  const { settings, fonts } = useStores()
  const defaultStyle = useStore(settings, (state) => state.defaultStyle)
  const importedFontCount = useStore(fonts, (state) => state.importedFonts.length)

  return (
    <Screen isTab header={<TabHeader title="Settings" />}>
      <PremiumCard />

      <SectionLabel label="Alerts" />
      <NotificationSettings />

      <SectionLabel label="Output" />
      <OutputDirectorySettings />

      <SectionLabel label="Subtitles" />
      <RowGroup>
        <ListRow
          icon={Captions}
          label="Default style"
          value={`${defaultStyle.fontFamily}, ${defaultStyle.sizePt} pt`}
          onPress={() => router.navigate('/settings/default-style')}
        />
        <ListRow
          icon={Type}
          label="Fonts"
          value={`${importedFontCount || 'None'} imported`}
          onPress={() => router.navigate('/settings/fonts')}
        />
      </RowGroup>

      <SectionLabel label="Storage" />
      <StorageSettings />

      <SectionLabel label="About" />
      <RowGroup>
        <ListRow icon={Info} label="Version" value={appVersion} />
        <ListRow
          icon={Scale}
          label="Licences"
          onPress={() => router.navigate('/settings/licences')}
        />
      </RowGroup>
    </Screen>
  )
}
