import { expect, test } from 'vitest'
import { splitTokens } from './ass-syntax'
import { insertBreakPoints } from './break-points'

function showBreakPoints(text, lineEms) {
  return insertBreakPoints(splitTokens(text), lineEms)
    .join('')
    .replaceAll('{\\fscx0} {\\fscx}', '|')
}

test.each([
  ['words that fit', 'We reached the pass at sunset', 'We reached the pass at sunset'],
  ['Chinese phrases that fit', '你好世界 你好世界\\N你好世界', '你好世界 你好世界\\N你好世界'],
  ['closing punctuation', '你好，世界。你好', '你|好，|世|界。|你|好'],
  ['opening punctuation', '他说「你好」了吗', '他|说|「你|好」|了|吗'],
  ['small kana and length marks', 'ちょっとコーヒー', 'ちょっ|と|コー|ヒー'],
  ['a Latin word inside Chinese', '我们用iPhone拍摄', '我|们|用|iPhone|拍|摄'],
  ['override blocks', '你好{\\i1 x}世界你好', '你|好{\\i1 x}|世|界|你|好'],
  ['Thai syllables', 'ฉันไปโรงเรียนแล้ว', 'ฉัน|ไป|โรง|เรียน|แล้ว'],
  ['an unbroken word', 'abcdefghijklmnopqrst', 'abcdefgh|ijklmnop|qrst'],
])('finds the break points of %s on a line of 5 ems', (_description, text, expected) => {
  expect(showBreakPoints(text, 5)).toBe(expected)
})
