import type { Job } from '@subweld/core/jobs'
import { useExternalValue } from '@/hooks/use-external-value'
import { hasOutputFile } from '@/stores/job-outputs'
import { useServices } from '@/stores/stores-context'

/** Whether the job's output exists. It is taken to exist until a check of its URI says otherwise. */
export function useHasOutputFile(job: Job): boolean {
  const services = useServices()
  const { value: missingUri } = useExternalValue(
    async () => ((await hasOutputFile(services, job)) ? null : job.outputUri),
    job.outputUri,
  )
  return job.outputUri !== null && job.outputUri !== missingUri
}
