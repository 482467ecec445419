import { getCuePlainText, type Cue, type SubtitleDocument } from '@subweld/core/subtitles'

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

const searchTextsByCue = new WeakMap<Cue, string>()

/** Returns the cues whose words contain `query`, or whose position is that number. */
export function searchCues(document: SubtitleDocument, query: string): readonly Cue[] {
  const normalizedQuery = normalizeText(query).trim()
  if (normalizedQuery === '') return document.cues
  const cueIndex = Number(normalizedQuery)
  return document.cues.filter((cue) => {
    const searchText = searchTextsByCue.get(cue) ?? normalizeText(getCuePlainText(document, cue))
    searchTextsByCue.set(cue, searchText)
    return cue.cueIndex === cueIndex || searchText.includes(normalizedQuery)
  })
}
