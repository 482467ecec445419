import { describeOutput } from '@subweld/core/encoding'
import { formatClockTime, formatFileSize } from '@subweld/core/formatting'
import { getNoSubtitlesWarning, type Job } from '@subweld/core/jobs'
import { router } from 'expo-router'
import FileX from 'lucide-react-native/icons/file-x'
import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'
import { BottomSheet } from '@/components/BottomSheet'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { Notice } from '@/components/Notice'
import { getSuccessTitle } from '@/stores/job-outputs'
import { APP_DOCUMENTS_NAME } from '@/stores/settings-store'
import { formatRunTime } from './job-labels'
import { JobDetailLayout } from './JobDetailLayout'
import { OutputActions } from './OutputActions'
import { StatisticGrid } from './StatisticGrid'
import { useHasOutputFile } from './use-has-output-file'
import { useJobCommands } from './use-job-commands'
import { getActualDirectory, useOutputCommands } from './use-output-commands'

function OutputNotice({ job, hasOutputFile }: { job: Job; hasOutputFile: boolean }) {
  const { outputFileName: fileName } = job
  const directoryName = getActualDirectory(job)?.name ?? APP_DOCUMENTS_NAME
  if (job.outputUri === null) {
    const message = `${fileName} was deleted. Your original files weren’t changed.`
    return <Notice tone="secondary" icon={FileX} title="Output deleted" message={message} />
  }
  if (!hasOutputFile) {
    const message = `${fileName} is no longer in ${directoryName}. It was moved, renamed or deleted outside Subweld.`
    return <Notice tone="warning" icon={FileX} title="Output moved or deleted" message={message} />
  }
  const locationText = job.isOutputRedirected
    ? `The folder “${job.outputDirectory?.name}” couldn’t be reached, so ${fileName} was kept in ${APP_DOCUMENTS_NAME}.`
    : `Saved as ${fileName} in ${directoryName}.`
  const warning = getNoSubtitlesWarning(job)
  if (warning) {
    const message = `${warning} ${locationText}`
    return <Notice tone="warning" title="Saved without subtitles" message={message} />
  }
  if (job.isOutputRedirected) {
    return (
      <Notice
        tone="warning"
        title={`Saved in ${APP_DOCUMENTS_NAME} instead`}
        message={locationText}
      />
    )
  }
  return <Notice tone="success" title={getSuccessTitle(job)} message={locationText} />
}

export function SucceededJobDetail({ job }: { job: Job }) {
  const hasOutputFile = useHasOutputFile(job)
  const { playOutput } = useOutputCommands(job)
  const { deleteOutput } = useJobCommands(job)
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false)
  const closeDeleteSheet = () => setIsDeleteSheetOpen(false)

  const { width, height, durationMs } = describeOutput(job)
  const size = formatFileSize(job.outputBytes ?? 0)
  const deleteOutputRow = (
    <ListRow
      icon={FileX}
      iconColor="danger"
      label="Delete output"
      labelColor="danger"
      trailingIcon={null}
      onPress={() => setIsDeleteSheetOpen(true)}
    />
  )
  const newJobButton = (
    <Button
      variant="secondary"
      label={job.type === 'burn' ? 'Start a new burn job' : 'Start a new join'}
      onPress={() => router.navigate(job.type === 'burn' ? '/burn' : '/merge')}
    />
  )

  return (
    <JobDetailLayout
      job={job}
      onPlay={hasOutputFile ? playOutput : undefined}
      extraRow={hasOutputFile && deleteOutputRow}
      footer={hasOutputFile ? <OutputActions job={job} /> : newJobButton}
    >
      <OutputNotice job={job} hasOutputFile={hasOutputFile} />
      <Card>
        <StatisticGrid
          statistics={[
            { label: 'Size', value: size },
            { label: 'Length', value: formatClockTime(durationMs) },
            { label: 'Video', value: `${Math.min(width, height)}p` },
            { label: 'Took', value: formatRunTime(job) },
          ]}
        />
      </Card>
      {isDeleteSheetOpen && (
        <BottomSheet
          title={`Delete ${job.outputFileName}?`}
          message="This can’t be undone. Your original files, and any copy you saved or shared, stay as they are."
          onClose={closeDeleteSheet}
        >
          <Button
            variant="danger"
            icon={Trash}
            label={`Delete output (${size})`}
            onPress={() => {
              closeDeleteSheet()
              void deleteOutput()
            }}
          />
          <Button variant="plain" label="Cancel" onPress={closeDeleteSheet} />
        </BottomSheet>
      )}
    </JobDetailLayout>
  )
}
