import { validateOutputName, type JobRequest } from '@subweld/core/jobs'
import Play from 'lucide-react-native/icons/play'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { SectionLabel } from '@/components/SectionLabel'
import { TextField } from '@/components/TextField'
import { useStartJob } from '@/hooks/use-start-job'
import { APP_DOCUMENTS_NAME } from '@/stores/settings-store'
import { useStores } from '@/stores/stores-context'
import { AdvancedSection } from './AdvancedSection'
import { AudioTrackSection } from './AudioTrackSection'
import { InputSummaryCard } from './InputSummaryCard'
import { OutputNotices } from './OutputNotices'
import { LowStorageNotice, StorageCard } from './StorageCard'
import { useStorageSpace } from './use-storage-space'

interface OutputSettingsScreenProps {
  request: JobRequest
  step: string
  onSelectAudioTrack: (inputId: string, streamIndex: number) => void
}

/** The last step of both job types. */
export function OutputSettingsScreen({
  request,
  step,
  onSelectAudioTrack,
}: OutputSettingsScreenProps) {
  const { outputDraft } = useStores()
  const { startJob, isStarting } = useStartJob()
  const space = useStorageSpace(request.inputs)
  const nameError = validateOutputName(request.name)

  return (
    <Screen
      header={<ScreenHeader title="Output settings" step={step} />}
      footer={
        <Button
          icon={Play}
          label="Start"
          isDisabled={nameError !== null}
          isBusy={isStarting}
          onPress={() => void startJob(request)}
        />
      }
    >
      <InputSummaryCard request={request} />
      <LowStorageNotice space={space} />
      <OutputNotices request={request} />
      <SectionLabel label="Output name" />
      <TextField
        aria-label="Output name"
        value={request.name}
        onChangeText={(name) => outputDraft.getState().update(request.id, { name })}
        returnKeyType="done"
        errorMessage={nameError}
        accessory={<AppText color="secondary">.{request.settings.container}</AppText>}
      />
      <AudioTrackSection inputs={request.inputs} onSelect={onSelectAudioTrack} />
      <AdvancedSection request={request} />
      <StorageCard
        directoryName={request.outputDirectory?.name ?? APP_DOCUMENTS_NAME}
        space={space}
      />
    </Screen>
  )
}
