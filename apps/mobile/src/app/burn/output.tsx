import { Redirect } from 'expo-router'
import { useStore } from 'zustand'
import { OutputSettingsScreen } from '@/features/output-settings/OutputSettingsScreen'
import { useBurnJobRequest } from '@/hooks/use-job-request'
import { useStores } from '@/stores/stores-context'

export default function BurnOutputRoute() {
  const request = useBurnJobRequest()
  const selectTrack = useStore(useStores().burnDraft, (state) => state.setAudioStreamIndex)
  if (!request) return <Redirect href="/burn" />
  return (
    <OutputSettingsScreen
      request={request}
      // An ASS file skips the Style step.
      step={request.subtitle?.style ? '3 of 3' : '2 of 2'}
      onSelectAudioTrack={(_inputId, streamIndex) => selectTrack(streamIndex)}
    />
  )
}
