import { Redirect } from 'expo-router'
import { useStore } from 'zustand'
import { OutputSettingsScreen } from '@/features/output-settings/OutputSettingsScreen'
import { useMergeJobRequest } from '@/hooks/use-job-request'
import { useStores } from '@/stores/stores-context'

export default function MergeOutputRoute() {
  const request = useMergeJobRequest()
  const selectTrack = useStore(useStores().mergeDraft, (state) => state.setAudioStreamIndex)
  if (!request) return <Redirect href="/merge" />
  return <OutputSettingsScreen request={request} step="2 of 2" onSelectAudioTrack={selectTrack} />
}
