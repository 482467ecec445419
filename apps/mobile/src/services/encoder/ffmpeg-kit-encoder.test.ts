import { EventEmitter } from 'node:events'
import { createDocumentPath } from './document-inputs'
import { createEncoderFactory } from './ffmpeg-kit-encoder'

const flushPromises = () => new Promise((resolve) => setTimeout(resolve))

/** Sessions are numbered from 1, and run until the test calls `finishSession`. */
function createHarness(overrides = {}) {
  const events = new EventEmitter()
  const resolvers = new Map()
  let sessionCount = 0
  const mediaEncoder = {
    probe: jest.fn(async () => ({ returnCode: 0, report: '{}' })),
    createSession: jest.fn(async () => ++sessionCount),
    runSession: jest.fn((id) => new Promise((resolve) => resolvers.set(id, resolve))),
    cancelSession: jest.fn(),
    clearSessions: jest.fn(),
    addListener(name, listener) {
      events.on(name, listener)
      return { remove: () => events.off(name, listener) }
    },
  }
  const createEncoder = createEncoderFactory({
    mediaEncoder,
    documentAccess: { openFileDescriptor: () => Promise.reject(new Error('No such file')) },
    hardwareHevcEncoderName: null,
    resolvePath: (uri) => uri,
    prepareFonts: async () => {},
    ...overrides,
  })
  async function finishSession(sessionId, returnCode, text = '') {
    await flushPromises()
    resolvers.get(sessionId)({ returnCode, fragments: [text] })
  }
  return { encoder: createEncoder(), createEncoder, mediaEncoder, events, finishSession }
}

test.each([
  [0, '', 'succeeded'],
  [1, 'Conversion failed!', 'failed'],
  [255, '', 'interrupted'],
  [1, '[hevc_videotoolbox @ 0x1] Error encoding frame: -12903', 'interrupted'],
])('return code %d with the log "%s" means %s', async (returnCode, text, status) => {
  const { encoder, finishSession } = createHarness()

  const result = encoder.run([])
  await finishSession(1, returnCode, text)

  expect((await result).status).toBe(status)
})

test('reports no negative time or size before the first packet', async () => {
  const { encoder, events } = createHarness()
  const onProgress = jest.fn()
  void encoder.run([], onProgress)
  await flushPromises()

  events.emit('onStatistics', { sessionId: 1, timeMs: -66.7, frameCount: 0, sizeBytes: -1 })

  expect(onProgress).toHaveBeenCalledWith({ processedMs: 0, frameCount: 0, sizeBytes: 0 })
})

test("delivers to each encoder only its own session's log", async () => {
  const { encoder, createEncoder, events } = createHarness()
  const [firstLines, secondLines] = [[], []]
  void encoder.run([], undefined, (line) => firstLines.push(line))
  void createEncoder().run([], undefined, (line) => secondLines.push(line))
  await flushPromises()

  events.emit('onLog', { sessionId: 2, text: 'preview\n' })

  expect([firstLines, secondLines]).toEqual([[], ['preview']])
})

test('cancels only its own session', async () => {
  const { encoder, createEncoder, mediaEncoder, finishSession } = createHarness()
  void createEncoder().run([])
  const result = encoder.run([])
  await flushPromises()

  encoder.cancel()
  await finishSession(2, 255)

  expect(mediaEncoder.cancelSession.mock.calls).toEqual([[2]])
  expect((await result).status).toBe('cancelled')
})

test('never starts a command that was cancelled before it had a session', async () => {
  const { encoder, mediaEncoder } = createHarness()

  const result = encoder.run([])
  encoder.cancel()

  expect((await result).status).toBe('cancelled')
  expect(mediaEncoder.runSession).not.toHaveBeenCalled()
})

test.each(['onLog', 'onStatistics'])('repeats a lost cancel at the next %s event', async (name) => {
  const { encoder, mediaEncoder, events } = createHarness()
  void encoder.run([])
  await flushPromises()
  encoder.cancel()
  mediaEncoder.cancelSession.mockClear()

  events.emit(name, { sessionId: 1, text: '' })

  expect(mediaEncoder.cancelSession).toHaveBeenCalledWith(1)
})

test('a cancel while idle does not affect the next command', async () => {
  const { encoder, finishSession } = createHarness()

  encoder.cancel()
  const result = encoder.run([])
  await finishSession(1, 0)

  expect((await result).status).toBe('succeeded')
})

test('refuses a second command while one runs', async () => {
  const { encoder } = createHarness()
  void encoder.run([])

  await expect(encoder.run([])).rejects.toThrow('while a command was running')
})

test('clears the session history only when no session is running', async () => {
  const { encoder, mediaEncoder, finishSession } = createHarness()
  const result = encoder.run([])
  await flushPromises()

  await encoder.probe('/a.mp4', [])
  expect(mediaEncoder.clearSessions).not.toHaveBeenCalled()
  await finishSession(1, 0)
  await result

  expect(mediaEncoder.clearSessions).toHaveBeenCalledTimes(1)
})

test('fails with the cause in the log when the fonts cannot be installed', async () => {
  const prepareFonts = () => Promise.reject(new Error('No space left on device'))

  expect(await createHarness({ prepareFonts }).encoder.run([])).toEqual({
    status: 'failed',
    logLines: ['Error: No space left on device'],
  })
})

test('a probe passes its arguments before the input', async () => {
  const { encoder, mediaEncoder } = createHarness()

  await encoder.probe('/a.mp4', ['-show_format'])

  expect(mediaEncoder.probe).toHaveBeenCalledWith(['-show_format', '-i', '/a.mp4'])
})

test('a probe of a deleted document is unsuccessful', async () => {
  const { encoder } = createHarness({ resolvePath: createDocumentPath })

  expect(await encoder.probe('content://gone', [])).toEqual({ isSuccessful: false, output: '' })
})
