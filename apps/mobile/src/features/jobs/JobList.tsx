import { isJobActive, type Job } from '@subweld/core/jobs'
import SearchX from 'lucide-react-native/icons/search-x'
import { useState } from 'react'
import { SectionList, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { Chip } from '@/components/Chip'
import { EmptyState } from '@/components/EmptyState'
import { SearchField } from '@/components/SearchField'
import { SectionLabel } from '@/components/SectionLabel'
import { useExternalValue } from '@/hooks/use-external-value'
import { useServices, useStores } from '@/stores/stores-context'
import { screenContent, spacing } from '@/theme/tokens'
import { DeleteJobSheet } from './DeleteJobSheet'
import { FloatingActions } from './FloatingActions'
import { filterJobs, formatDay, groupJobsByDay, type JobFilter } from './job-sections'
import { JobRow } from './JobRow'
import { LoadingState } from './LoadingState'
import { UnreadableRecordsNotice } from './UnreadableRecordsNotice'

const FILTERS: Record<JobFilter, { label: string; emptyMessage: string }> = {
  all: { label: 'All', emptyMessage: 'There are no jobs.' },
  active: { label: 'Active', emptyMessage: 'Nothing is running or waiting.' },
  done: { label: 'Done', emptyMessage: 'No job has finished yet.' },
  failed: { label: 'Failed', emptyMessage: 'No job has failed.' },
}
const FILTER_NAMES = Object.keys(FILTERS) as JobFilter[]
/** In screen heights: the visible one, and two on each side. */
const RENDERED_WINDOW_SIZE = 5

export function JobList() {
  const { getCurrentDate } = useServices()
  const { store } = useStores().jobQueue
  const jobs = useStore(store, (state) => state.jobs)
  const isLoaded = useStore(store, (state) => state.loadStatus === 'complete')
  const [query, setQuery] = useState('')
  const [filter, setFilter] = useState<JobFilter>('all')
  const [deletionJobId, setDeletionJobId] = useState<string | null>(null)
  const [actionsHeight, setActionsHeight] = useState(0)
  // "Today" changes while the app stays in memory overnight.
  const currentDate = useExternalValue(async () => getCurrentDate()).value ?? getCurrentDate()

  const sections = groupJobsByDay(filterJobs(jobs, filter, query))
  const activeJobCount = jobs.filter(isJobActive).length
  const deletionJob = jobs.find((job) => job.id === deletionJobId)

  function getFilterLabel(filterName: JobFilter) {
    const { label } = FILTERS[filterName]
    return filterName === 'active' && activeJobCount > 0 ? `${label} ${activeJobCount}` : label
  }

  function showAllJobs() {
    setQuery('')
    setFilter('all')
  }

  const header = (
    <View style={styles.header}>
      <UnreadableRecordsNotice />
      <View style={styles.filters}>
        <SearchField label="Search jobs" query={query} onChangeQuery={setQuery} />
        <View role="radiogroup" aria-label="Filter jobs" style={styles.chips}>
          {FILTER_NAMES.map((filterName) => (
            <Chip
              key={filterName}
              label={getFilterLabel(filterName)}
              isSelected={filterName === filter}
              onPress={() => setFilter(filterName)}
            />
          ))}
        </View>
      </View>
    </View>
  )
  const noResults = (
    <EmptyState
      icon={SearchX}
      title="No matching jobs"
      message={
        query.trim() ? 'Try part of a video or subtitle file’s name.' : FILTERS[filter].emptyMessage
      }
    >
      <Button variant="secondary" label="Show all jobs" onPress={showAllJobs} />
    </EmptyState>
  )

  return (
    <>
      <SectionList
        sections={sections}
        keyExtractor={(job: Job) => job.id}
        renderItem={({ item }) => <JobRow job={item} onRequestDeletion={setDeletionJobId} />}
        renderSectionHeader={({ section }) => (
          <View style={styles.sectionHeader}>
            <SectionLabel
              label={formatDay(section.day, currentDate)}
              detail={String(section.data.length)}
            />
          </View>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={isLoaded ? noResults : null}
        ListFooterComponent={isLoaded ? null : <LoadingState label="Loading older jobs…" />}
        stickySectionHeadersEnabled={false}
        windowSize={RENDERED_WINDOW_SIZE}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: actionsHeight }]}
      />
      <FloatingActions onHeightChange={setActionsHeight} />
      {deletionJob && <DeleteJobSheet job={deletionJob} onClose={() => setDeletionJobId(null)} />}
    </>
  )
}

const styles = StyleSheet.create({
  content: { ...screenContent, flexGrow: 1 },
  header: { gap: spacing.gap },
  filters: { gap: spacing.xs, paddingBottom: 2 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.xs },
  sectionHeader: { paddingBottom: spacing.gap },
})
