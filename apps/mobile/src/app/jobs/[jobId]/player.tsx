import { useLocalSearchParams } from 'expo-router'
import { PlayerScreen } from '@/features/jobs/PlayerScreen'

export default function PlayerRoute() {
  const { jobId } = useLocalSearchParams<{ jobId: string }>()
  return <PlayerScreen jobId={jobId} />
}
