import { formatCount } from '@subweld/core/formatting'
import type { SubtitleDocument } from '@subweld/core/subtitles'
import { Redirect } from 'expo-router'
import SearchX from 'lucide-react-native/icons/search-x'
import { useDeferredValue, useEffect, useState } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { SearchField } from '@/components/SearchField'
import { SectionLabel } from '@/components/SectionLabel'
import { useStores } from '@/stores/stores-context'
import { screenContent, spacing } from '@/theme/tokens'
import { prepareCueSearch, searchCues } from './cue-search'
import { CueRow } from './CueRow'
import { createCueTarget } from './editor-target'
import { ShareSubtitleButton } from './ShareSubtitleButton'
import { SubtitleSheetHost, useSubtitleSheets } from './SubtitleSheetHost'

export function CueListScreen() {
  const document = useStore(useStores().burnDraft, (state) => state.document)
  return document ? <CueList document={document} /> : <Redirect href="/burn" />
}

function CueList({ document }: { document: SubtitleDocument }) {
  const { sheet, openSheet, dismissSheet } = useSubtitleSheets()
  const [query, setQuery] = useState('')
  const deferredQuery = useDeferredValue(query)
  const cues = searchCues(document, deferredQuery)
  const totalCount = formatCount(document.cues.length, 'cue')

  useEffect(() => {
    const abortController = new AbortController()
    // It rejects only when it is aborted.
    prepareCueSearch(document, abortController.signal).catch(() => undefined)
    return () => abortController.abort()
  }, [document])

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <ScreenHeader title="All cues" accessory={<ShareSubtitleButton document={document} />} />
          <View style={styles.search}>
            <SearchField label="Search cues" query={query} onChangeQuery={setQuery} />
            <SectionLabel
              label={
                cues === document.cues
                  ? totalCount
                  : `${cues.length.toLocaleString('en')} of ${totalCount}`
              }
            />
          </View>
        </>
      }
    >
      <FlatList
        data={cues}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        keyExtractor={(cue) => String(cue.cueIndex)}
        renderItem={({ item: cue }) => (
          <CueRow
            cue={cue}
            document={document}
            onPress={() => openSheet({ type: 'editor', target: createCueTarget(document, cue) })}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title="No matching cues"
            message="Try fewer words, or a cue’s number."
          >
            <Button variant="secondary" label="Show all cues" onPress={() => setQuery('')} />
          </EmptyState>
        }
      />
      <SubtitleSheetHost sheet={sheet} onClose={dismissSheet} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  search: { ...screenContent, gap: spacing.sm, paddingBottom: spacing.xs },
  list: { ...screenContent, flexGrow: 1 },
})
