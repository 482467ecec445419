import { expect, test } from 'vitest'
import { convertSrtText } from './srt-markup'

test.each([
  ['one\ntwo', 'one\\Ntwo'],
  ['one<br/>two', 'one\\Ntwo'],
  ['<i>a</i> <B>b</B> <u>c</u>', '{\\i1}a{\\i0} {\\b1}b{\\b0} {\\u1}c{\\u0}'],
  ['{\\an8}Top', '{\\an8}Top'],
  ['<font color="#FF8000">a</font>b', '{\\c&H0080FF&}a{\\c}b'],
  ['<font color=Red>a</font>', '{\\c&H0000FF&}a{\\c}'],
  ['<font face="Arial" size="90">a</font>', '{\\c}a{\\c}'],
  ['<font color="constructor">a</font>', '{\\c}a{\\c}'],
])('converts the formatting in %j', (text, expected) => {
  expect(convertSrtText(text)).toBe(expected)
})

test('restores the outer color after a nested font tag', () => {
  expect(convertSrtText('<font color="red">a<font color="blue">b</font>c')).toBe(
    '{\\c&H0000FF&}a{\\c&HFF0000&}b{\\c&H0000FF&}c',
  )
})

test.each([
  ['<Bob> 1 < 2', '<Bob> 1 < 2'],
  ['{sighs}', '\\{sighs\\}'],
  ['C:\\New', 'C:\\\u2060New'],
  ['{\\fs200}', '\\{\\\u2060fs200\\}'],
  ['AT&T &copy 1', 'AT&T &copy 1'],
])('keeps %j as literal text', (text, expected) => {
  expect(convertSrtText(text)).toBe(expected)
})

test.each([
  ['Tom &amp; Jerry&#39;s', "Tom & Jerry's"],
  ['&lt;i&gt;', '<i>'],
  ['&#123;x&#10;Dialogue:', '\\{x\\NDialogue:'],
])('decodes the entities in %j to literal text', (text, expected) => {
  expect(convertSrtText(text)).toBe(expected)
})

test('composes decomposed Hangul', () => {
  expect(convertSrtText('한글'.normalize('NFD'))).toBe('한글')
})
