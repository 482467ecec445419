import { createLogCollector } from './engine-log'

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
])('%s', (_title, fragments, expectedLines) => {
  expect(createLogCollector().finish(fragments)).toEqual(expectedLines)
})

test('reports each line once when the result overtakes the last events', () => {
  const onLogLine = jest.fn()
  const fragments = ['one\n', 'two\n']
  const log = createLogCollector(onLogLine)

  log.addFragment(fragments[0])
  log.finish(fragments)

  expect(onLogLine.mock.calls).toEqual([['one'], ['two']])
})
