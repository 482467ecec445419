import 'react-native-gesture-handler/jestSetup'

// These libraries throw on import without their native code.
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
)
jest.mock('expo-video', () => jest.requireActual('./expo-video.mock'))

// The real provider renders nothing until native code reports the insets.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
)

// A phone has no Buffer, and @exodus/bytes throws on import when one exists beside Expo's decoder.
const nodeBuffer = globalThis.Buffer
Reflect.deleteProperty(globalThis, 'Buffer')
jest.requireActual('@exodus/bytes/encoding.js')
globalThis.Buffer = nodeBuffer

/** react-native-draggable-flatlist 4.0.3 uses this API. Only development builds warn. */
const DRAGGABLE_LIST_WARNING = 'InteractionManager has been deprecated'

// The app must not write to the console.
beforeEach(() => {
  jest.spyOn(console, 'error')
  jest.spyOn(console, 'warn')
})
afterEach(() => {
  const messages = [console.error, console.warn]
    .flatMap((log) => jest.mocked(log).mock.calls)
    .filter(([message]) => !String(message).startsWith(DRAGGABLE_LIST_WARNING))
  jest.mocked(console.error).mockRestore()
  jest.mocked(console.warn).mockRestore()
  expect(messages).toEqual([])
})
