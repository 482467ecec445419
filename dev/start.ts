import { once } from 'node:events'
import path from 'node:path'
import { prepareDeviceDirectory } from './host/server/device-directory'
import { findFfmpegProblem } from './host/server/ffmpeg-check'
import { startHostServer } from './host/server/host-server'
import { buildBundle, startMetro } from './host/server/metro'

const DATA_DIRECTORY = path.resolve(process.env.DATA_DIRECTORY || path.join(__dirname, '.data'))
/** A browser remembers the notification permission for each port. */
const PREFERRED_PORT = 8081
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP']

async function startPreview(): Promise<void> {
  const ffmpegProblem = findFfmpegProblem()
  if (ffmpegProblem) throw new Error(ffmpegProblem)

  // Until the servers are up there is nothing to close, apart from Metro, which ends on exit.
  const exitAtOnce = () => process.exit(0)
  STOP_SIGNALS.forEach((signal) => process.on(signal, exitAtOnce))
  const entitlementServer = await startEntitlementServer()
  console.log('Building the app and the sample videos. Only the first start is slow.')
  const [metro] = await Promise.all([startWarmMetro(), prepareDeviceDirectory(DATA_DIRECTORY)])
  const hostServer = await startHostServer({
    dataDirectory: DATA_DIRECTORY,
    appOrigin: metro.origin,
    entitlementServerUrl: entitlementServer?.url,
    onForbidden: (error) => console.error(error.message),
  })
  console.log(`\nSubweld is running at ${hostServer.appUrl}\nPress Ctrl+C to stop it.`)

  STOP_SIGNALS.forEach((signal) => process.off(signal, exitAtOnce))
  const stopSignals = STOP_SIGNALS.map((signal) => once(process, signal))
  await Promise.race([metro.exited, ...stopSignals])
  await Promise.all([hostServer.close(), metro.close(), entitlementServer?.close()])
}

async function startEntitlementServer() {
  const databaseUrl = process.env.DATABASE_URL
  if (!databaseUrl) {
    console.log('DATABASE_URL is not set, so Restore by order number has no server to reach.')
    return null
  }
  const { startDevServer, TEST_ORDER_NOS } = await import('./server/dev-server')
  const server = await startDevServer({ databaseUrl, port: 0 }).catch((cause: Error) => {
    // A migration error has a stack trace in its message.
    const [reason] = cause.message.split('\n')
    throw new Error(`PostgreSQL at DATABASE_URL cannot be used: ${reason}`, { cause })
  })
  console.log(`The entitlement server is at ${server.url}. Restore ${TEST_ORDER_NOS.restorable}.`)
  return server
}

async function startWarmMetro() {
  const metro = await startMetro(PREFERRED_PORT)
  // The page shows a build error too, and reloads once the source is corrected.
  await buildBundle(metro.origin).catch((error: Error) => console.error(error.message))
  return metro
}

startPreview().then(
  () => process.exit(0),
  (error: Error) => {
    console.error(error.message)
    process.exit(1)
  },
)
