import fs from 'node:fs'
import path from 'node:path'
import { escapeFilterValue } from '@subweld/core/encoding'
import { describe, expect, test } from 'vitest'
import { createTemporaryDirectory } from '../../../test/support/temporary-directory'
import { guardProbeArguments, guardRunArguments } from './ffmpeg-guard'
import { ForbiddenError } from './path-guard'

// These tests only parse arguments. No process starts, and neither directory exists.
const DATA_DIRECTORY = '/data'
const INSIDE = '/data/private/file'
const OUTSIDE = '/elsewhere/file'

describe('guardRunArguments', () => {
  test.each([
    ['an input', ['-i', OUTSIDE, INSIDE]],
    ['an output', ['-i', INSIDE, OUTSIDE]],
    ['an output after a flag', ['-i', INSIDE, '-an', OUTSIDE]],
    ['a relative output', ['-i', INSIDE, 'output.mp4']],
    ['a path with ".."', ['-i', `/data/private/../..${OUTSIDE}`, INSIDE]],
    ['a sibling directory with the same prefix', ['-i', '/data/private-2/file', INSIDE]],
    ['a protocol', ['-i', `concat:${INSIDE}|${OUTSIDE}`, INSIDE]],
    ['an attachment', ['-dump_attachment:2', OUTSIDE, '-i', INSIDE]],
    ['a subtitle file', ['-vf', `ass=${OUTSIDE}`]],
    ['a fonts directory', ['-vf', `ass=filename=${INSIDE}:fontsdir=${OUTSIDE}`]],
    ['a filter after a label', ['-filter_complex', `[0:v]null[a];[a]lut3d=file=${OUTSIDE}`]],
    ['a filter option loaded from a file', ['-vf', `scale=/w=${OUTSIDE}`]],
    ['an unlisted filter', ['-f', 'lavfi', '-i', `movie=${OUTSIDE}`]],
    ['an unlisted filter in quotes', ['-vf', `null,'mov'ie=${OUTSIDE}`]],
    ['an unlisted option', ['-passlogfile', OUTSIDE]],
    ['an unlisted format', ['-f', 'tee', INSIDE]],
    ['an unlisted codec parameter', ['-x264-params', `stitchable=1:stats=${OUTSIDE}`]],
  ])('refuses %s that leaves the data directory', (_, args) => {
    expect(() => guardRunArguments(DATA_DIRECTORY, args)).toThrow(ForbiddenError)
  })

  test('accepts a filter path in a data directory whose name needs escaping', () => {
    const dataDirectory = "/it's [my], data: 1"
    const args = ['-vf', `ass=filename=${escapeFilterValue(`${dataDirectory}/private/a.ass`)}`]

    expect(guardRunArguments(dataDirectory, args)).toEqual(args)
  })

  test('removes playlist formats from a requested whitelist', () => {
    const args = ['-format_whitelist', 'hls,concat,mov', '-i', INSIDE]

    expect(guardRunArguments(DATA_DIRECTORY, args).join(' ')).toBe(
      `-protocol_whitelist file -format_whitelist mov -i ${INSIDE}`,
    )
  })
})

describe('a concat list', () => {
  function guardList(buildText: (clipPath: string) => string) {
    const dataDirectory = createTemporaryDirectory()
    const listPath = path.join(dataDirectory, 'private/list.txt')
    fs.mkdirSync(path.dirname(listPath))
    fs.writeFileSync(listPath, buildText(path.join(dataDirectory, 'private/clip.mp4')))
    return () => guardRunArguments(dataDirectory, ['-f', 'concat', '-safe', '0', '-i', listPath])
  }

  test('is accepted when every entry is inside the data directory', () => {
    expect(guardList((clipPath) => `file '${clipPath}'\nduration 5\n`)).not.toThrow()
  })

  test.each([
    ['an absolute path', `\nfile '${OUTSIDE}'`],
    ['a relative path', "\nfile '../../file'"],
    ['an entry after a carriage return', `\rfile '${OUTSIDE}'`],
    ['an option for a nested list', '\noption safe 0'],
  ])('is refused for %s', (_, text) => {
    expect(guardList((clipPath) => `file '${clipPath}'${text}`)).toThrow(ForbiddenError)
  })
})

describe('guardProbeArguments', () => {
  test.each([
    ['another input', ['-i', OUTSIDE]],
    ['a positional input', ['-show_format', OUTSIDE]],
    ['an output file', ['-o', OUTSIDE]],
    ['an input format', ['-f', 'concat']],
  ])('refuses %s', (_, args) => {
    expect(() => guardProbeArguments(args)).toThrow(ForbiddenError)
  })
})
