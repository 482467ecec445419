import Captions from 'lucide-react-native/icons/captions'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { Screen } from '@/components/Screen'
import { TabHeader } from '@/components/ScreenHeader'
import { useStores } from '@/stores/stores-context'
import { colors, radii, sizes } from '@/theme/tokens'
import { EmptyHome } from './EmptyHome'
import { JobList } from './JobList'
import { LoadingState } from './LoadingState'
import { UnreadableRecordsNotice } from './UnreadableRecordsNotice'

export function HomeScreen() {
  const { store } = useStores().jobQueue
  const hasJobs = useStore(store, (state) => state.jobs.length > 0)
  const isLoaded = useStore(store, (state) => state.loadStatus === 'complete')
  const logo = (
    <View style={styles.logo}>
      <Captions size={sizes.icon} color={colors.onAccent} />
    </View>
  )

  return (
    <Screen isTab isScrollable={!hasJobs} header={<TabHeader title="Subweld" leading={logo} />}>
      {hasJobs ? (
        <JobList />
      ) : (
        <>
          <UnreadableRecordsNotice />
          {isLoaded ? <EmptyHome /> : <LoadingState label="Loading your jobs…" />}
        </>
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  logo: { padding: 7, borderRadius: radii.thumbnail, backgroundColor: colors.accent },
})
