import { useLocalSearchParams } from 'expo-router'
import { JobSubtitleProblemScreen } from '@/features/burn/JobSubtitleProblemScreen'
import { JobLoader } from '@/features/jobs/JobLoader'

export default function JobSubtitleProblemRoute() {
  const { jobId } = useLocalSearchParams<{ jobId: string }>()
  return <JobLoader jobId={jobId}>{(job) => <JobSubtitleProblemScreen job={job} />}</JobLoader>
}
