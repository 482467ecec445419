import { isJobActive, type Job } from '@subweld/core/jobs'
import { useEffect } from 'react'
import { useStores } from '@/stores/stores-context'
import { ActiveJobDetail } from './ActiveJobDetail'
import { JobLoader } from './JobLoader'
import { StoppedJobDetail } from './StoppedJobDetail'
import { SucceededJobDetail } from './SucceededJobDetail'

function renderJobDetail(job: Job) {
  if (isJobActive(job)) return <ActiveJobDetail job={job} />
  if (job.status === 'succeeded') return <SucceededJobDetail job={job} />
  return <StoppedJobDetail job={job} />
}

export function JobDetailScreen({ jobId }: { jobId: string }) {
  const { jobAlerts } = useStores()
  useEffect(() => jobAlerts.getState().dismissAlerts(jobId), [jobAlerts, jobId])
  return <JobLoader jobId={jobId}>{renderJobDetail}</JobLoader>
}
