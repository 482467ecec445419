import { describeOutput } from '@subweld/core/encoding'
import { isJobActive, type Job } from '@subweld/core/jobs'
import Play from 'lucide-react-native/icons/play'
import Trash from 'lucide-react-native/icons/trash'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Badge } from '@/components/Badge'
import { ListRow } from '@/components/ListRow'
import { RowGroup } from '@/components/RowGroup'
import { Screen } from '@/components/Screen'
import { navigateBack, ScreenHeader } from '@/components/ScreenHeader'
import { Touchable } from '@/components/Touchable'
import { VideoPoster } from '@/components/VideoPoster'
import { colors, radii } from '@/theme/tokens'
import { DeleteJobSheet } from './DeleteJobSheet'
import { EngineLog } from './EngineLog'
import { getPosterUri, STATUS_BADGES } from './job-labels'
import { JobInputs } from './JobInputs'

interface JobDetailLayoutProps {
  job: Job
  /** Shows a play button on the poster. */
  onPlay?: () => void
  /** A row that goes before Delete job. */
  extraRow?: ReactNode
  footer?: ReactNode
  /** The status, shown between the poster and the inputs. */
  children: ReactNode
}

/** What Job detail shows in every status. */
export function JobDetailLayout({ job, onPlay, extraRow, footer, children }: JobDetailLayoutProps) {
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false)
  const isActive = isJobActive(job)

  return (
    <Screen
      header={
        <ScreenHeader title={job.name} accessory={<Badge {...STATUS_BADGES[job.status]} />} />
      }
      footer={footer}
    >
      <VideoPoster uri={getPosterUri(job)} frameSize={describeOutput(job)} style={styles.poster}>
        {!isActive && !onPlay && <View style={styles.dimmer} />}
        {onPlay && (
          <Touchable aria-label={`Play ${job.name}`} onPress={onPlay} style={styles.playTarget}>
            <View style={styles.playButton}>
              <Play size={26} color={colors.white} fill={colors.white} />
            </View>
          </Touchable>
        )}
      </VideoPoster>
      {children}
      <JobInputs job={job} />
      <RowGroup>
        <EngineLog job={job} />
        {extraRow}
        {!isActive && (
          <ListRow
            icon={Trash}
            iconColor="danger"
            label="Delete job"
            labelColor="danger"
            trailingIcon={null}
            onPress={() => setIsDeleteSheetOpen(true)}
          />
        )}
      </RowGroup>
      {isDeleteSheetOpen && (
        <DeleteJobSheet
          job={job}
          onClose={() => setIsDeleteSheetOpen(false)}
          onDelete={navigateBack}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  poster: { borderRadius: radii.card },
  dimmer: { ...StyleSheet.absoluteFill, backgroundColor: colors.canvas, opacity: 0.5 },
  playTarget: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  playButton: { padding: 16, borderRadius: radii.pill, backgroundColor: colors.scrim },
})
