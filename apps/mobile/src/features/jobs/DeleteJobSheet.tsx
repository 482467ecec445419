import { formatFileSize } from '@subweld/core/formatting'
import { isJobActive, type Job } from '@subweld/core/jobs'
import Download from 'lucide-react-native/icons/download'
import Share from 'lucide-react-native/icons/share'
import Trash from 'lucide-react-native/icons/trash'
import { BottomSheet } from '@/components/BottomSheet'
import { Button } from '@/components/Button'
import { PhotosDeniedSheet } from '@/components/PhotosDeniedSheet'
import { usePhotosSave } from '@/hooks/use-photos-save'
import { isOutputPrivate, saveOutputToPhotos } from '@/stores/job-outputs'
import { useServices } from '@/stores/stores-context'
import { useHasOutputFile } from './use-has-output-file'
import { useJobCommands } from './use-job-commands'
import { useOutputCommands } from './use-output-commands'

interface DeleteJobSheetProps {
  job: Job
  onClose: () => void
  /** Called after `onClose` when the job is being deleted. */
  onDelete?: () => void
}

function getMessage(job: Job, isOnlyWayToOutput: boolean): string {
  if (isOnlyWayToOutput) {
    return 'The finished video is stored inside Subweld, and this job is the only way to open it. Save it first if you want to keep it.'
  }
  const originals = job.type === 'burn' ? 'video and subtitles' : 'clips'
  const reassurance = `Your original ${originals} are never deleted.`
  return isJobActive(job) ? `This cancels the job. ${reassurance}` : reassurance
}

export function DeleteJobSheet({ job, onClose, onDelete }: DeleteJobSheetProps) {
  const { fileExporter } = useServices()
  const { deleteJob } = useJobCommands(job)
  const { shareOutput } = useOutputCommands(job)
  const photosSave = usePhotosSave()
  const hasOutputFile = useHasOutputFile(job)
  const isOnlyWayToOutput = hasOutputFile && isOutputPrivate(fileExporter, job)

  function closeAndDeleteJob(deletesOutput: boolean) {
    onClose()
    onDelete?.()
    void deleteJob({ deletesOutput })
  }

  async function saveAndDeleteJob() {
    const status = await photosSave.runSave(() => saveOutputToPhotos(fileExporter, job))
    if (status === 'saved') closeAndDeleteJob(true)
    if (status === 'failed') onClose()
  }

  if (photosSave.status === 'denied') return <PhotosDeniedSheet onClose={onClose} />
  const isSaving = photosSave.status === 'saving'
  return (
    <BottomSheet
      title={`Delete ${job.name}?`}
      message={getMessage(job, isOnlyWayToOutput)}
      onClose={onClose}
    >
      {isOnlyWayToOutput && (
        <>
          <Button
            icon={Download}
            label="Save to Photos, then delete job"
            isBusy={isSaving}
            onPress={() => void saveAndDeleteJob()}
          />
          <Button
            variant="secondary"
            icon={Share}
            label="Share it first"
            isDisabled={isSaving}
            onPress={() => {
              onClose()
              shareOutput()
            }}
          />
        </>
      )}
      {hasOutputFile && !isOnlyWayToOutput && (
        <Button
          variant="secondary"
          label="Delete job, keep output file"
          onPress={() => closeAndDeleteJob(false)}
        />
      )}
      <Button
        variant="danger"
        icon={Trash}
        label={
          hasOutputFile
            ? `Delete job and output (${formatFileSize(job.outputBytes ?? 0)})`
            : 'Delete job'
        }
        isDisabled={isSaving}
        onPress={() => closeAndDeleteJob(hasOutputFile)}
      />
      <Button variant="plain" label={isJobActive(job) ? 'Keep job' : 'Cancel'} onPress={onClose} />
    </BottomSheet>
  )
}
