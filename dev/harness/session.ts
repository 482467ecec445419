import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import type { Browser, Page } from 'playwright-core'
import { createHostServices } from '../host/host-services'
import { prepareDeviceDirectory } from '../host/server/device-directory'
import { startHostServer } from '../host/server/host-server'
import { buildBundle } from '../host/server/metro'
import { SWITCHES_STORAGE_KEY, type Switches } from '../preview/switches'
import { createControlledEncoders } from './encoder-control'
import { createPhoneControls } from './phone-controls'
import { SCREEN_SIZES } from './screen-sizes'
import { createJobSeeder } from './seed-jobs'

const ACTION_TIMEOUT_MS = 30_000
const LONG_TIMEOUT_MS = 120_000

export interface SessionOptions {
  switches?: Partial<Switches>
  /** The browser's permission at launch. `default` becomes `granted` when the app asks. */
  notificationPermission?: NotificationPermission
  entitlementServerUrl?: string
  deviceScaleFactor?: number
}

export type Session = Awaited<ReturnType<typeof createSession>>

/** One fresh install of the app: its own data directory, host server and browser context. */
export async function createSession(browser: Browser, appOrigin: string, options: SessionOptions) {
  const dataDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'subweld-session-'))
  const samplesDirectory = await prepareDeviceDirectory(dataDirectory)
  const services = createHostServices(dataDirectory)
  const { control, createEncoder } = createControlledEncoders(services.createEncoder)
  /** Console warnings and errors, uncaught exceptions, and calls that the host server refused. */
  const problems: string[] = []
  const hostServer = await startHostServer({
    dataDirectory,
    appOrigin,
    entitlementServerUrl: options.entitlementServerUrl,
    services: { ...services, createEncoder },
    onForbidden: (error) => problems.push(error.message),
  })

  const page = await createPage(browser, appOrigin, options)
  page.on('pageerror', (error) => problems.push(error.stack ?? error.message))
  page.on('console', (message) => {
    if (message.type() !== 'warning' && message.type() !== 'error') return
    const isLoadFailure = message.text().startsWith('Failed to load resource')
    problems.push(isLoadFailure ? `${message.text()}: ${message.location().url}` : message.text())
  })
  const phoneControls = await createPhoneControls(page, samplesDirectory)

  return {
    ...phoneControls,
    page,
    problems,
    dataDirectory,
    appUrl: hostServer.appUrl,
    /** The app's files and storage, from Node. */
    services,
    encoder: control,
    seedJobs: createJobSeeder(services, samplesDirectory),

    /** Launches the app at `route`. A second call relaunches it with the same data. */
    async open(route = '/') {
      const url = new URL(hostServer.appUrl)
      url.pathname = route
      await phoneControls.setScreenSize(SCREEN_SIZES.phone)
      const [bundle] = await Promise.all([
        page.waitForResponse(/\.bundle\?/, { timeout: LONG_TIMEOUT_MS }),
        page.goto(url.href, { timeout: LONG_TIMEOUT_MS }),
      ])
      // Rejects with Metro's description of the build error.
      if (!bundle.ok()) await buildBundle(appOrigin)
      await page.locator('#root').getByText(/\S/).filter({ visible: true }).first().waitFor()
    },

    /** Taps the visible button with this accessible name, or a name that contains it. */
    async tap(name: string | RegExp) {
      const buttons = page.getByRole('button', { name })
      await buttons.first().waitFor()
      const exactButtons = page.getByRole('button', { name, exact: true })
      // A sheet comes after the screen that it covers.
      await ((await exactButtons.count()) > 0 ? exactButtons : buttons).last().click()
    },

    async waitForText(text: string | RegExp, timeoutMs = LONG_TIMEOUT_MS) {
      await page.getByText(text).filter({ visible: true }).first().waitFor({ timeout: timeoutMs })
    },

    async close() {
      await page.context().close()
      await hostServer.close()
      fs.rmSync(dataDirectory, { recursive: true, force: true, maxRetries: 3 })
    },
  }
}

async function createPage(
  browser: Browser,
  origin: string,
  options: SessionOptions,
): Promise<Page> {
  const { switches = {}, notificationPermission = 'granted', deviceScaleFactor } = options
  const context = await browser.newContext({
    viewport: SCREEN_SIZES.phone,
    deviceScaleFactor,
    // Chromium applies text-size-adjust only to a mobile viewport.
    isMobile: true,
    locale: 'en-GB',
    permissions: ['clipboard-read', 'clipboard-write'],
    storageState: {
      cookies: [],
      origins: [
        { origin, localStorage: [{ name: SWITCHES_STORAGE_KEY, value: JSON.stringify(switches) }] },
      ],
    },
  })
  context.setDefaultTimeout(ACTION_TIMEOUT_MS)
  const script = fs.readFileSync(require.resolve('./notification-center.js'), 'utf8')
  await context.addInitScript(
    `initialNotificationPermission = '${notificationPermission}'\n${script}`,
  )
  // Without Metro's sockets, saving a source file does not reload the app during a session.
  await context.routeWebSocket(
    (url) => url.host === new URL(origin).host,
    () => {},
  )
  return context.newPage()
}
