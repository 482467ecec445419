import { expect, test } from 'vitest'
import { findAvailableFileName, getDefaultOutputName, validateOutputName } from './output-name'

const DATE = new Date(2027, 0, 9, 23, 30)

test.each(['holiday', 'v1.2 final', 'Été 🎬', '旅行', ' padded ', 'a'.repeat(120), '-y'])(
  'accepts the name "%s"',
  (name) => {
    expect(validateOutputName(name)).toBeNull()
  },
)

test.each([
  ['', 'Enter a name'],
  ['   ', 'Enter a name'],
  ['../outside', 'can’t contain'],
  ['a\\b', 'can’t contain'],
  ['12:30', 'can’t contain'],
  ['...', 'start with a dot'],
  ['.hidden', 'start with a dot'],
  ['two\nlines', 'hidden character'],
  ['half \ud83c', 'hidden character'],
  ['a'.repeat(121), '120 characters'],
  ['🎬'.repeat(62), 'too long for a file'],
  ['旅'.repeat(82), 'too long for a file'],
])('refuses the name %j', (name, expectedMessage) => {
  expect(validateOutputName(name)).toContain(expectedMessage)
})

test.each([
  ['dolomites.mp4', 'dolomites_sub'],
  ['episode.04.MKV', 'episode.04_sub'],
  ['10:30 a/b.mov', '10_30 a_b_sub'],
  ['.mp4', 'video_sub'],
])('names the burn of "%s" "%s"', (name, expected) => {
  expect(getDefaultOutputName('burn', [{ name }], DATE)).toBe(expected)
})

test.each(['a'.repeat(300), '🎬'.repeat(100)])('shortens a default name to the limits', (stem) => {
  const name = getDefaultOutputName('burn', [{ name: `${stem}.mp4` }], DATE)

  expect(validateOutputName(name)).toBeNull()
})

test('names a merge after the local date', () => {
  expect(getDefaultOutputName('merge', [], DATE)).toBe('joined_2027-01-09')
})

test.each([
  [['other.mp4', 'été.mov'], 'été.mp4'],
  [['été.mp4'], 'été (2).mp4'],
  [['ÉTÉ.MP4', 'été (2).mp4'], 'été (3).mp4'],
  [['été.mp4'.normalize('NFD')], 'été (2).mp4'],
])('beside %j, the available name is "%s"', (existingFileNames, expected) => {
  expect(findAvailableFileName('été', 'mp4', existingFileNames)).toBe(expected)
})
