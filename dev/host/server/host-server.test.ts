import { execFileSync } from 'node:child_process'
import { once } from 'node:events'
import fs from 'node:fs'
import http from 'node:http'
import path from 'node:path'
import { pathToFileURL } from 'node:url'
import { createBirpc } from 'birpc'
import { describe, expect, onTestFinished, test } from 'vitest'
import { WebSocket } from 'ws'
import { createTemporaryDirectory } from '../../../test/support/temporary-directory'
import { createControlledEncoders } from '../../harness/encoder-control'
import { FFMPEG_PATH } from '../ffmpeg-paths'
import { createHostServices } from '../host-services'
import { REPLACED_CLOSE_CODE, RPC_OPTIONS } from './host-api'
import { startHostServer } from './host-server'

const APP_ORIGIN = 'http://localhost:8081'
const ENDLESS_COMMAND = ['-f', 'lavfi', '-i', 'color=size=16x16', '-f', 'null', '-']

/** Starts a server whose data directory lies beside a file that it must not reach. */
async function startServer() {
  const rootDirectory = createTemporaryDirectory()
  const dataDirectory = path.join(rootDirectory, 'data')
  const outsidePath = path.join(rootDirectory, 'outside.txt')
  fs.writeFileSync(outsidePath, 'outside')
  const services = createHostServices(dataDirectory)
  await services.fileStore.write('app://documents/digits.txt', '0123456789')
  const { control, createEncoder } = createControlledEncoders(services.createEncoder)
  control.limitSpeed(1)
  const { port, token, close } = await startHostServer({
    dataDirectory,
    appOrigin: APP_ORIGIN,
    services: { ...services, createEncoder },
  })
  onTestFinished(close)

  async function requestFile(query = {}, { body = '', ...options } = {}) {
    const search = new URLSearchParams({ token, uri: 'app://documents/digits.txt', ...query })
    const request = http.request(`http://127.0.0.1:${port}/file?${search}`, options).end(body)
    const [response] = await once(request, 'response')
    return { status: response.statusCode, text: (await response.toArray()).join('') }
  }

  async function connect({ origin = APP_ORIGIN, query = `token=${token}` } = {}) {
    const socket = new WebSocket(`ws://127.0.0.1:${port}/socket?${query}`, { origin })
    await once(socket, 'open')
    const progressReports = []
    const api = createBirpc(
      { reportProgress: (_, progress) => progressReports.push(progress), reportLogLine() {} },
      {
        ...RPC_OPTIONS,
        post: (message) => socket.send(message),
        on: (listener) => socket.on('message', listener),
      },
    )
    return { api, socket, progressReports }
  }

  const outsideUri = pathToFileURL(outsidePath).href
  return { services, control, outsidePath, outsideUri, requestFile, connect }
}

describe('authorization', () => {
  test.each([
    ['a wrong token', { token: '0'.repeat(32) }, {}],
    ['an empty token', { token: '' }, {}],
    ['another Origin', {}, { origin: 'http://localhost:1' }],
    ['another Host', {}, { host: 'preview.test' }],
  ])('refuses a request with %s', async (_, query, headers) => {
    const { requestFile } = await startServer()

    expect((await requestFile(query, { headers })).status).toBe(403)
  })

  test.each([
    ['no token', { query: '' }],
    ['another Origin', { origin: 'http://localhost:1' }],
  ])('refuses a WebSocket with %s', async (_, options) => {
    const { connect } = await startServer()

    await expect(connect(options)).rejects.toThrow('403')
  })
})

describe('files', () => {
  test('serves a byte range', async () => {
    const { requestFile } = await startServer()

    const response = await requestFile({}, { headers: { range: 'bytes=2-4' } })

    expect(response).toEqual({ status: 206, text: '234' })
  })

  test('serves an upload whose name has URL syntax in it', async () => {
    const { requestFile } = await startServer()
    const uri = 'app://private/new/100% #1? 字幕.srt'

    await requestFile({ uri }, { method: 'PUT', body: 'uploaded' })

    expect((await requestFile({ uri })).text).toBe('uploaded')
  })

  test('refuses an app URI that climbs out of the data directory', async () => {
    const { requestFile } = await startServer()

    expect((await requestFile({ uri: 'app://private/../../outside.txt' })).status).toBe(403)
  })

  test.each(['GET', 'PUT'])('refuses %s outside the data directory', async (method) => {
    const { requestFile, outsideUri } = await startServer()

    expect((await requestFile({ uri: outsideUri }, { method })).status).toBe(403)
  })

  test.each([
    ['readText', (uri) => [uri]],
    ['delete', (uri) => [uri]],
    ['copy', (uri) => [uri, 'app://private/copy']],
    ['move', (uri) => ['app://documents/digits.txt', uri]],
    ['probe', (uri) => [uri, []]],
    ['rename', () => ['app://documents/digits.txt', '../../renamed.txt']],
    ['copyToDirectory', () => ['app://documents/digits.txt', 'app://private', '../../copy.txt']],
  ])('refuses %s outside the data directory', async (method, buildArguments) => {
    const { connect, outsideUri } = await startServer()
    const { api } = await connect()

    await expect(api[method](...buildArguments(outsideUri))).rejects.toThrow(/outside|file name/)
  })
})

describe('FFmpeg', () => {
  test('does not follow a playlist to a video outside the data directory', async () => {
    const { connect, services, outsidePath } = await startServer()
    const videoPath = `${outsidePath}.ts`
    execFileSync(FFMPEG_PATH, ['-v', 'error', '-f', 'lavfi', '-i', 'color=d=0.2', videoPath])
    const uri = 'app://private/playlist.m3u8'
    const playlist = `#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\nfile:${videoPath}\n#EXT-X-ENDLIST\n`
    await services.fileStore.write(uri, playlist)
    const { api } = await connect()

    const result = await api.runEncoder('run', [
      '-i',
      await api.resolvePath(uri),
      '-f',
      'null',
      '-',
    ])

    expect(result.logLines.join('\n')).toContain('Format not on whitelist')
  })

  test('streams progress until the command is cancelled', async () => {
    const { api, progressReports } = await (await startServer()).connect()
    const run = api.runEncoder('run', ENDLESS_COMMAND)
    await expect.poll(() => progressReports.length, { timeout: 30_000 }).toBeGreaterThan(1)

    await api.cancelEncoder('run')

    expect((await run).status).toBe('cancelled')
  })

  test('stops when its page goes away', async () => {
    const { connect, control } = await startServer()
    const { api, socket } = await connect()
    void api.runEncoder('run', ENDLESS_COMMAND)
    await expect.poll(control.getRunningCommandCount, { timeout: 30_000 }).toBe(1)

    socket.terminate()

    await expect.poll(control.getRunningCommandCount, { timeout: 30_000 }).toBe(0)
  })
})

test('a second page replaces the first', async () => {
  const { connect } = await startServer()
  const firstPageClosed = once((await connect()).socket, 'close')

  await connect()

  expect((await firstPageClosed)[0]).toBe(REPLACED_CLOSE_CODE)
})
