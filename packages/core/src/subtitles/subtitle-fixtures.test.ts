import { readFileSync } from 'node:fs'
import { expect, test } from 'vitest'
import { getCuePlainText, parseSubtitle } from '.'

const FIXTURES_URL = new URL('../../../../test/fixtures/subtitles/', import.meta.url)

/** The expectations are model-labelled. */
const fixtures = Object.entries(JSON.parse(readFileSync(new URL('expected.json', FIXTURES_URL))))

function parseFixture(name) {
  return parseSubtitle({ name, bytes: readFileSync(new URL(name, FIXTURES_URL)) })
}

test.each(fixtures)('%s gives its expected result', async (name, expected) => {
  const { format, encoding, cueCount, valid, problems } = expected

  expect(await parseFixture(name)).toMatchObject({ format, encoding, cueCount, valid, problems })
})

test.each(fixtures.filter(([, expected]) => expected.cueTexts))(
  '%s gives its expected cue texts',
  async (name, expected) => {
    const document = await parseFixture(name)

    expect(document.cues.map((cue) => getCuePlainText(document, cue))).toEqual(expected.cueTexts)
  },
)
