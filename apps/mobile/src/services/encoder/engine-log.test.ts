import { createLogCollector, extractLogLevel } from './engine-log'

const WARNING = 24
const INFO = 32
const createFragments = (...texts) => texts.map((text) => ({ level: INFO, text }))

test.each([
  ['joins the fragments of one line', ['Stream #0:0', ': Video', '\n'], ['Stream #0:0: Video']],
  ['splits a fragment of several lines', ['one\ntwo\n'], ['one', 'two']],
  ['ends a line at a carriage return', ['frame=1\r', 'done\r\n'], ['frame=1', 'done']],
  [
    'keeps one context prefix for each line',
    ['[ass @ 0x7f] Bad timestamp', '[ass @ 0x7f] \n'],
    ['[ass @ 0x7f] Bad timestamp'],
  ],
  ['keeps a last line that has no line break', ['one\ntw', 'o'], ['one', 'two']],
])('%s', (_title, texts, expectedLines) => {
  expect(createLogCollector(INFO).finish(createFragments(...texts))).toEqual(expectedLines)
})

test('reports each line once when the result overtakes the last events', () => {
  const onLogLine = jest.fn()
  const fragments = createFragments('one\n', 'two\n')
  const log = createLogCollector(INFO, onLogLine)

  log.addFragment(fragments[0])
  log.finish(fragments)

  expect(onLogLine.mock.calls).toEqual([['one'], ['two']])
})

test('drops fragments above the requested level', () => {
  const fragments = [...createFragments('detail\n'), { level: WARNING, text: 'warning\n' }]

  expect(createLogCollector(WARNING).finish(fragments)).toEqual(['warning'])
})

test.each([
  [['-v', 'error', '-i', 'a'], 16],
  [['-i', 'a', '-loglevel', 'warning'], WARNING],
  [['-i', 'a'], INFO],
])('takes the log level out of %j', (args, maxLevel) => {
  expect(extractLogLevel(args)).toEqual({ args: ['-i', 'a'], maxLevel })
})
