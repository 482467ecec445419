import { formatCount } from '@subweld/core/formatting'
import type { Job } from '@subweld/core/jobs'
import type { Services } from '@subweld/core/services'
import Download from 'lucide-react-native/icons/download'
import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'
import { BottomSheet } from '@/components/BottomSheet'
import { Button } from '@/components/Button'
import { PhotosDeniedSheet } from '@/components/PhotosDeniedSheet'
import { useExternalValue } from '@/hooks/use-external-value'
import { usePhotosSave } from '@/hooks/use-photos-save'
import { hasOutputFile, isOutputPrivate, saveOutputToPhotos } from '@/stores/job-outputs'
import { useServices, useStores } from '@/stores/stores-context'

/** Resolves to the `jobs` whose output is no longer on disk. */
async function findJobsWithoutOutput(services: Services, jobs: Job[]): Promise<Set<Job>> {
  const hasOutputs = await Promise.all(jobs.map((job) => hasOutputFile(services, job)))
  return new Set(jobs.filter((_, index) => !hasOutputs[index]))
}

function getMessage(protectedJobCount: number): string {
  if (protectedJobCount === 0) {
    return 'Done, failed and cancelled jobs leave the list. Every video file stays where it is.'
  }
  const videos = formatCount(protectedJobCount, 'video')
  return protectedJobCount === 1
    ? `${videos} is stored inside Subweld and opens only from its job. That job stays until the video is saved.`
    : `${videos} are stored inside Subweld and open only from their jobs. Those jobs stay until the videos are saved.`
}

interface ClearJobsSheetProps {
  finishedJobs: Job[]
  onClose: () => void
}

export function ClearJobsSheet({ finishedJobs, onClose }: ClearJobsSheetProps) {
  const services = useServices()
  const { fileExporter, device } = services
  const { jobQueue, toast } = useStores()
  const photosSave = usePhotosSave()
  const [isClearing, setIsClearing] = useState(false)
  // The counts that the user agreed to stay as they are while jobs are deleted or finish.
  const [jobs] = useState(finishedJobs)

  const privateOutputJobs = jobs.filter((job) => isOutputPrivate(fileExporter, job))
  const { value: jobsWithoutOutput } = useExternalValue(() =>
    findJobsWithoutOutput(services, privateOutputJobs),
  )
  const protectedJobs = new Set(privateOutputJobs.filter((job) => !jobsWithoutOutput?.has(job)))
  const clearableJobs = jobs.filter((job) => !protectedJobs.has(job))

  async function deleteClearableJobs() {
    device.playHaptic('impact')
    await jobQueue.deleteFinishedJobs(clearableJobs.map((job) => job.id))
  }

  async function clearJobs() {
    setIsClearing(true)
    await deleteClearableJobs().then(
      () => toast.getState().showSuccess(`Cleared ${formatCount(clearableJobs.length, 'job')}`),
      (error: unknown) => toast.getState().showError(error, 'Some jobs couldn’t be cleared.'),
    )
    onClose()
  }

  async function saveVideosAndClearJobs() {
    const status = await photosSave.runSave(async () => {
      for (const job of protectedJobs) {
        await saveOutputToPhotos(fileExporter, job)
        await jobQueue.deleteJob(job.id, { deletesOutput: true })
      }
      await deleteClearableJobs()
    }, 'A video couldn’t be saved to Photos, so its job was kept.')
    if (status !== 'denied') onClose()
  }

  if (photosSave.status === 'denied') return <PhotosDeniedSheet onClose={onClose} />
  const isSaving = photosSave.status === 'saving'
  const clearableCount = formatCount(clearableJobs.length, protectedJobs.size ? 'other job' : 'job')
  return (
    <BottomSheet
      title="Clear finished jobs?"
      message={getMessage(protectedJobs.size)}
      onClose={onClose}
    >
      {protectedJobs.size > 0 && (
        <Button
          icon={Download}
          label="Save to Photos, then clear all"
          isBusy={isSaving}
          isDisabled={isClearing}
          onPress={() => void saveVideosAndClearJobs()}
        />
      )}
      {clearableJobs.length > 0 && (
        <Button
          variant="danger"
          icon={Trash}
          label={`Clear ${clearableCount}`}
          isBusy={isClearing}
          isDisabled={isSaving}
          onPress={() => void clearJobs()}
        />
      )}
      <Button
        variant="plain"
        label={isClearing || isSaving ? 'Hide' : 'Cancel'}
        onPress={onClose}
      />
    </BottomSheet>
  )
}
