import {
  createScheduler,
  getCuePlainText,
  type Cue,
  type SubtitleDocument,
  type SubtitleSource,
} from '@subweld/core/subtitles'

/** Ignores case, accents, line breaks and the curly quotes that phone keyboards type. */
function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, ' ')
}

/** Search texts by cue text. An edit creates every cue again, but keeps the document's source. */
const searchTextsBySource = new WeakMap<SubtitleSource, Map<string, string>>()

function getSearchText(document: SubtitleDocument, cue: Cue): string {
  let searchTexts = searchTextsBySource.get(document.source)
  if (!searchTexts) {
    searchTexts = new Map()
    searchTextsBySource.set(document.source, searchTexts)
  }
  let searchText = searchTexts.get(cue.text)
  if (searchText === undefined) {
    searchText = normalizeText(getCuePlainText(document, cue))
    searchTexts.set(cue.text, searchText)
  }
  return searchText
}

/** Normalizes each cue in time slices, so that the first search of a long file does not stall. */
export function prepareCueSearch(document: SubtitleDocument, signal: AbortSignal): Promise<void> {
  return createScheduler({ signal }).forEach(document.cues, { endProgress: 1 }, (cue) => {
    getSearchText(document, cue)
  })
}

/** Returns the cues whose words contain `query`, or whose position is that number. */
export function searchCues(document: SubtitleDocument, query: string): readonly Cue[] {
  const normalizedQuery = normalizeText(query).trim()
  if (normalizedQuery === '') return document.cues
  const cueIndex = Number(normalizedQuery)
  return document.cues.filter(
    (cue) => cue.cueIndex === cueIndex || getSearchText(document, cue).includes(normalizedQuery),
  )
}
