import type {
  EncoderProgress,
  EncoderResult,
  FileStore,
  KeyValueStorage,
  ProbeResult,
} from '@subweld/core/services'

/** Calls share one WebSocket, so they never compete for the browser's six HTTP connections. */
export const SOCKET_PATH = '/socket'
/** GET and PUT transfer the bytes of the file in the `uri` query parameter. */
export const FILE_PATH = '/file'

/** The WebSocket close code for a page whose place a newer page has taken. */
export const REPLACED_CLOSE_CODE = 4000

/** The subdirectory of the data directory that stands for the phone's shared storage. */
export const DEVICE_DIRECTORY_NAME = 'device'
export const SAMPLES_DIRECTORY_NAME = 'Samples'
export const PHOTOS_DIRECTORY_NAME = 'Photos'
export const PICKABLE_DIRECTORY_NAMES = ['Movies', 'Downloads'] as const

export interface HostEnvironment {
  appVersion: string
  deviceDirectoryUri: string
  entitlementServerUrl?: string
}

export type RemoteFileStore = Omit<FileStore, 'getViewUri' | 'readBytes' | 'write'>

/** The functions that the page calls on the server. */
export interface HostApi extends RemoteFileStore, KeyValueStorage {
  getEnvironment(): HostEnvironment
  resolvePath(uri: string): Promise<string>
  probe(uri: string, args: readonly string[]): Promise<ProbeResult>
  runEncoder(runId: string, args: readonly string[]): Promise<EncoderResult>
  cancelEncoder(runId: string): void
}

/** The functions that the server calls on the page. */
export interface PageApi {
  reportProgress(runId: string, progress: EncoderProgress): void
  reportLogLine(runId: string, line: string): void
}

/** The `birpc` options for both ends. JSON drops an Error's message unless it is copied. */
export const RPC_OPTIONS = {
  timeout: -1,
  serialize: (message: unknown) =>
    JSON.stringify(message, (_key, value: unknown) =>
      value instanceof Error ? { rpcErrorMessage: value.message } : value,
    ),
  deserialize: (data: unknown): unknown =>
    JSON.parse(String(data), (_key, value: { rpcErrorMessage?: string } | null) =>
      value?.rpcErrorMessage === undefined ? value : new Error(value.rpcErrorMessage),
    ),
}
