import { useLocalSearchParams } from 'expo-router'
import { JobDetailScreen } from '@/features/jobs/JobDetailScreen'

export default function JobDetailRoute() {
  const { jobId } = useLocalSearchParams<{ jobId: string }>()
  return <JobDetailScreen jobId={jobId} />
}
