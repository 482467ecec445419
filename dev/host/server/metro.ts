import { spawn } from 'node:child_process'
import { once } from 'node:events'
import path from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import getPort from 'get-port'

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..')
const POLL_INTERVAL_MS = 200

interface Metro {
  origin: string
  /** Resolves when the bundler has exited. Its own error output says why. */
  exited: Promise<unknown>
  close(): Promise<void>
}

/** Starts the bundler for the browser preview on a free port. It needs no network. */
export async function startMetro(preferredPort?: number): Promise<Metro> {
  const port = await getPort({ port: preferredPort })
  const origin = `http://localhost:${port}`
  const child = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', '--localhost', '--port', String(port)],
    {
      cwd: PROJECT_DIRECTORY,
      // Its standard output would offer an address that lacks the token.
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {
        ...process.env,
        // Vitest sets "test", under which Babel leaves out the development transforms.
        NODE_ENV: 'development',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        // Skips the download of React Native DevTools.
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  )
  const exited = once(child, 'exit')
  process.once('exit', () => child.kill())

  while (!(await fetch(`${origin}/status`).catch(() => null))?.ok) {
    if (child.exitCode !== null) throw new Error(`Metro exited with code ${child.exitCode}.`)
    await sleep(POLL_INTERVAL_MS)
  }
  return {
    origin,
    exited,
    async close() {
      child.kill()
      await exited
    },
  }
}

/** Builds the app's bundle, so that the first page load is quick. Rejects with a build error. */
export async function buildBundle(origin: string): Promise<void> {
  const html = await (await fetch(origin)).text()
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1]
  if (!bundlePath) throw new Error(`The page at ${origin} has no script element.`)
  const response = await fetch(new URL(bundlePath, origin))
  const body = await response.text()
  if (!response.ok) throw new Error(`The bundle failed: ${JSON.parse(body).message}`)
}
