import { getTextLines, parseSubtitle, replaceLines } from '@subweld/core/subtitles'
import { searchCues } from './cue-search'

const SRT = '1\n00:00:01,000 --> 00:00:02,000\nOne\n\n2\n00:00:03,000 --> 00:00:04,000\nTow\n'

/** Searches a document, and then corrects its second cue to "Two". */
async function editAfterSearch() {
  const document = await parseSubtitle({ name: 'test.srt', bytes: new TextEncoder().encode(SRT) })
  const lines = searchCues(document, 'tow').flatMap((cue) => getTextLines(document.lines, cue))
  return replaceLines(
    document,
    lines.map((line) => ({ line, texts: ['Two'] })),
  )
}

afterEach(() => jest.restoreAllMocks())

test('a search finds an edited cue by its new text', async () => {
  const document = await editAfterSearch()

  expect(searchCues(document, 'two')).toMatchObject([{ cueIndex: 2 }])
})

test('a search after an edit normalizes only the query and the edited cue', async () => {
  const document = await editAfterSearch()
  const normalize = jest.spyOn(String.prototype, 'normalize')

  searchCues(document, 'query')

  expect(normalize.mock.contexts).toEqual(['query', 'two'])
})
