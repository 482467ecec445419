import type { Job } from '@subweld/core/jobs'
import { useEvent } from 'expo'
import { useIsFocused } from 'expo-router'
import { useVideoPlayer, VideoView } from 'expo-video'
import Share from 'lucide-react-native/icons/share'
import VideoOff from 'lucide-react-native/icons/video-off'
import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { IconButton } from '@/components/IconButton'
import { NotFoundScreen } from '@/components/NotFoundScreen'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { useServices } from '@/stores/stores-context'
import { colors, spacing } from '@/theme/tokens'
import { JobLoader } from './JobLoader'
import { LoadingState } from './LoadingState'
import { useHasOutputFile } from './use-has-output-file'
import { useOutputCommands } from './use-output-commands'

function Player({ job, outputUri }: { job: Job; outputUri: string }) {
  const { fileStore } = useServices()
  const { shareOutput } = useOutputCommands(job)
  const isFocused = useIsFocused()
  const player = useVideoPlayer(fileStore.getViewUri(outputUri))
  const { status } = useEvent(player, 'statusChange', { status: player.status })
  // A seek also passes through `loading`, and must neither cover the video nor undo a pause.
  const [hasLoaded, setHasLoaded] = useState(false)
  if (status === 'readyToPlay' && !hasLoaded) setHasLoaded(true)

  // A notification can open another screen above this one.
  useEffect(() => {
    if (hasLoaded && isFocused) player.play()
    else player.pause()
  }, [player, hasLoaded, isFocused])

  const title = job.outputFileName ?? job.name
  if (status === 'error') {
    return (
      <Screen header={<ScreenHeader title={title} />}>
        <EmptyState
          icon={VideoOff}
          tone="warning"
          title="This video can’t play here"
          message="Your phone’s player doesn’t support its format. Open it in another app, such as VLC."
        >
          <Button icon={Share} label="Open in another app" onPress={shareOutput} />
        </EmptyState>
      </Screen>
    )
  }

  const shareButton = (
    <IconButton
      icon={Share}
      iconSize={20}
      color="primary"
      accessibilityLabel="Share video"
      onPress={shareOutput}
      style={styles.shareButton}
    />
  )
  return (
    <Screen isScrollable={false} header={<ScreenHeader title={title} accessory={shareButton} />}>
      <VideoView player={player} contentFit="contain" nativeControls style={styles.video} />
      {!hasLoaded && (
        <View style={styles.overlay}>
          <LoadingState label="Loading the video…" />
        </View>
      )}
    </Screen>
  )
}

function OutputPlayer({ job }: { job: Job }) {
  const hasOutputFile = useHasOutputFile(job)
  if (hasOutputFile && job.outputUri) return <Player job={job} outputUri={job.outputUri} />
  return (
    <NotFoundScreen
      title="There’s no video to play"
      message={
        job.status === 'succeeded' ? 'It was moved or deleted.' : 'This job hasn’t made one yet.'
      }
    />
  )
}

export function PlayerScreen({ jobId }: { jobId: string }) {
  return <JobLoader jobId={jobId}>{(job) => <OutputPlayer job={job} />}</JobLoader>
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%', backgroundColor: colors.black },
  overlay: { ...StyleSheet.absoluteFill, backgroundColor: colors.black },
  shareButton: { marginRight: -spacing.gap },
})
