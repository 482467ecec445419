import { createBirpc, type BirpcReturn } from 'birpc'
import {
  FILE_PATH,
  REPLACED_CLOSE_CODE,
  RPC_OPTIONS,
  SOCKET_PATH,
  type HostApi,
  type PageApi,
} from '../host/server/host-api'
import { getHostUrl, hasHostAddress } from './host-address'

const NO_SERVER_MESSAGE = 'Run “npm run dev”, and open the whole address that it prints.'
const REPLACED_MESSAGE = 'Subweld is open in another tab. Reload this one to use it here.'

interface RunListeners {
  onProgress?(progress: Parameters<PageApi['reportProgress']>[1]): void
  onLogLine?(line: string): void
}

export interface HostClient {
  api: BirpcReturn<HostApi, PageApi>
  /** The callbacks of each running command, by run id. */
  runListeners: Map<string, RunListeners>
}

/** Resolves once connected. Calls `onDisconnect` if the connection fails, now or later. */
export function connectToHost(onDisconnect: (message: string) => void): Promise<HostClient> {
  return new Promise((resolve) => {
    if (!hasHostAddress) return onDisconnect(NO_SERVER_MESSAGE)
    const socket = new WebSocket(getHostUrl(SOCKET_PATH).replace('http:', 'ws:'))
    const runListeners = new Map<string, RunListeners>()
    const pageApi: PageApi = {
      reportProgress: (runId, progress) => runListeners.get(runId)?.onProgress?.(progress),
      reportLogLine: (runId, line) => runListeners.get(runId)?.onLogLine?.(line),
    }
    const api = createBirpc<HostApi, PageApi>(pageApi, {
      ...RPC_OPTIONS,
      post: (message) => socket.send(message),
      on: (listener) => socket.addEventListener('message', (event) => listener(event.data)),
    })
    socket.onopen = () => resolve({ api, runListeners })
    socket.onclose = ({ code }) =>
      onDisconnect(code === REPLACED_CLOSE_CODE ? REPLACED_MESSAGE : NO_SERVER_MESSAGE)
  })
}

export function getFileUrl(uri: string): string {
  return getHostUrl(FILE_PATH, { uri })
}

export function getDownloadUrl(uri: string, downloadName: string): string {
  return getHostUrl(FILE_PATH, { uri, downloadName })
}

export async function downloadFile(uri: string): Promise<Uint8Array> {
  const response = await requestFile(uri, { cache: 'no-store' })
  return new Uint8Array(await response.arrayBuffer())
}

export async function uploadFile(uri: string, content: Blob): Promise<void> {
  await requestFile(uri, { method: 'PUT', body: content })
}

async function requestFile(uri: string, init: RequestInit): Promise<Response> {
  const response = await fetch(getFileUrl(uri), init)
  if (!response.ok) throw new Error(`The request for "${uri}" failed with ${response.status}.`)
  return response
}
