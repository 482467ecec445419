import { randomBytes, timingSafeEqual } from 'node:crypto'
import fs from 'node:fs'
import type { AddressInfo } from 'node:net'
import path from 'node:path'
import { pipeline } from 'node:stream/promises'
import { pathToFileURL } from 'node:url'
import cors from '@fastify/cors'
import send from '@fastify/send'
import websocket from '@fastify/websocket'
import Fastify, { type FastifyInstance, type FastifyRequest } from 'fastify'
import { createHostServices, type HostServices } from '../host-services'
import { DEVICE_DIRECTORY_NAME, FILE_PATH, SOCKET_PATH } from './host-api'
import { connectPage, type PageConnection } from './page-connection'
import { ForbiddenError, resolveAllowedPath } from './path-guard'

const LOOPBACK_ADDRESS = '127.0.0.1'

interface HostServerOptions {
  dataDirectory: string
  /** The only origin whose pages may call the server. */
  appOrigin: string
  entitlementServerUrl?: string
  services?: HostServices
  /** Called when the page asks for a path or an FFmpeg option that is not allowed. */
  onForbidden?(error: Error): void
}

interface HostServer {
  port: number
  token: string
  /** The app's address, with the parameters that connect it to this server. */
  appUrl: string
  close(): Promise<void>
}

/** Lends this computer's FFmpeg and one data directory to the browser preview. */
export async function startHostServer(options: HostServerOptions): Promise<HostServer> {
  const { dataDirectory, appOrigin, entitlementServerUrl, onForbidden = () => {} } = options
  const services = options.services ?? createHostServices(dataDirectory)
  const token = randomBytes(16).toString('hex')
  const environment = {
    appVersion: services.appVersion,
    deviceDirectoryUri: pathToFileURL(path.resolve(dataDirectory, DEVICE_DIRECTORY_NAME)).href,
    entitlementServerUrl,
  }

  const server = Fastify({ forceCloseConnections: true })
  await server.register(websocket)
  server.addHook('onRequest', async (request) => authorizeRequest(request, appOrigin, token))
  await server.register(cors, { origin: appOrigin, methods: ['GET', 'PUT'] })
  registerFileRoutes(server, dataDirectory)

  // Two pages would run two queues over the same jobs, so the newest page replaces the other.
  let connection: PageConnection | undefined
  server.get(SOCKET_PATH, { websocket: true }, (socket) => {
    connection?.replace()
    connection = connectPage(socket, { dataDirectory, environment, services, onForbidden })
  })

  await server.listen({ host: LOOPBACK_ADDRESS, port: 0 })
  const { port } = server.server.address() as AddressInfo
  return {
    port,
    token,
    appUrl: `${appOrigin}/?hostPort=${port}&token=${token}`,
    close: () => server.close(),
  }
}

function authorizeRequest(request: FastifyRequest, appOrigin: string, token: string): void {
  const { host, origin } = request.headers
  // Any other Host means that a DNS name was pointed at the loopback address.
  if (host !== `${LOOPBACK_ADDRESS}:${request.socket.localPort}`) {
    throw new ForbiddenError(`The Host "${host}" is not allowed.`)
  }
  // Image and video elements send no Origin.
  if (origin !== undefined && origin !== appOrigin) {
    throw new ForbiddenError(`The Origin "${origin}" is not allowed.`)
  }
  const receivedToken = Buffer.from(String((request.query as { token?: string }).token))
  if (
    receivedToken.length !== token.length ||
    !timingSafeEqual(receivedToken, Buffer.from(token))
  ) {
    throw new ForbiddenError('The token parameter is missing or wrong.')
  }
}

function registerFileRoutes(server: FastifyInstance, dataDirectory: string): void {
  type FileRoute = { Querystring: { uri: string; downloadName?: string } }

  server.get<FileRoute>(FILE_PATH, async (request, reply) => {
    const { uri, downloadName } = request.query
    const filePath = resolveAllowedPath(dataDirectory, uri)
    const { statusCode, headers, stream } = await send(request.raw, encodeURI(filePath), {
      dotfiles: 'allow',
      index: false,
    })
    if (downloadName) {
      const encodedName = encodeURIComponent(downloadName).replaceAll("'", '%27')
      reply.header('content-disposition', `attachment; filename*=UTF-8''${encodedName}`)
    }
    // An uploaded HTML file must not run as a page of this origin.
    reply.header('content-security-policy', 'sandbox allow-downloads')
    return reply.code(statusCode).headers(headers).send(stream)
  })

  // Leaves the body unread, so that a video of any size streams to disk.
  server.removeAllContentTypeParsers()
  server.addContentTypeParser('*', (_request, _payload, done) => done(null))
  server.put<FileRoute>(FILE_PATH, async (request, reply) => {
    const filePath = resolveAllowedPath(dataDirectory, request.query.uri)
    await fs.promises.mkdir(path.dirname(filePath), { recursive: true })
    await pipeline(request.raw, fs.createWriteStream(filePath))
    return reply.code(204).send()
  })
}
