import type { Encoder } from '@subweld/core/services'
import type { WebSocket } from '@fastify/websocket'
import { createBirpc } from 'birpc'
import type { HostServices } from '../host-services'
import { guardProbeArguments, guardRunArguments } from './ffmpeg-guard'
import { createGuardedFileStore } from './guarded-file-store'
import {
  REPLACED_CLOSE_CODE,
  RPC_OPTIONS,
  type HostApi,
  type HostEnvironment,
  type PageApi,
} from './host-api'
import { ForbiddenError, resolveAllowedPath } from './path-guard'

interface PageConnectionOptions {
  dataDirectory: string
  environment: HostEnvironment
  services: HostServices
  onForbidden(error: Error): void
}

export interface PageConnection {
  /** Stops the page's FFmpeg processes, and tells it that another page has replaced it. */
  replace(): void
}

/** Serves `HostApi` to one page. Its FFmpeg processes end with the connection, as with the app. */
export function connectPage(socket: WebSocket, options: PageConnectionOptions): PageConnection {
  const { dataDirectory, environment, services } = options
  const runningEncoders = new Map<string, Encoder>()
  const probeEncoder = services.createEncoder()

  const hostApi: HostApi = {
    ...createGuardedFileStore(services.fileStore, dataDirectory),
    ...services.storage,
    getEnvironment: () => environment,
    resolvePath: async (uri) => resolveAllowedPath(dataDirectory, uri),
    probe(uri, args) {
      resolveAllowedPath(dataDirectory, uri)
      return probeEncoder.probe(uri, guardProbeArguments(args))
    },
    async runEncoder(runId, args) {
      const guardedArgs = guardRunArguments(dataDirectory, args)
      const encoder = services.createEncoder()
      runningEncoders.set(runId, encoder)
      try {
        return await encoder.run(
          guardedArgs,
          (progress) => sendEvent(page.reportProgress(runId, progress)),
          (line) => sendEvent(page.reportLogLine(runId, line)),
        )
      } finally {
        runningEncoders.delete(runId)
      }
    },
    cancelEncoder: (runId) => runningEncoders.get(runId)?.cancel(),
  }

  const page = createBirpc<PageApi, HostApi>(hostApi, {
    ...RPC_OPTIONS,
    eventNames: ['reportProgress', 'reportLogLine'],
    post: (message) => socket.send(message),
    on: (listener) => socket.on('message', listener),
    off: (listener) => socket.off('message', listener),
    // A malformed message is dropped.
    onGeneralError: () => true,
    onFunctionError(error) {
      if (error instanceof ForbiddenError) options.onForbidden(error)
    },
  })

  function closeConnection() {
    page.$close()
    runningEncoders.forEach((encoder) => encoder.cancel())
  }
  socket.on('close', closeConnection)

  return {
    replace() {
      closeConnection()
      socket.close(REPLACED_CLOSE_CODE)
    },
  }
}

/** FFmpeg can still print after the page has gone, and the event then has no receiver. */
function sendEvent(delivery: Promise<void>): void {
  delivery.catch(() => {})
}
