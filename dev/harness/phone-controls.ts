import fs from 'node:fs'
import path from 'node:path'
import type { Page } from 'playwright-core'
import { SWITCHES_STORAGE_KEY, type Switches } from '../preview/switches'
import type { ScreenSize } from './screen-sizes'

/** A sample's name, an absolute path, a renamed copy of either, or a file made of `content`. */
export type FileChoice =
  string | { name: string; copyOf: string } | { name: string; content: string | Uint8Array }

declare global {
  /** Defined by notification-center.js. */
  var shownNotifications: Notification[]
}

/** What a person does to the phone outside the app: pickers, notifications and settings. */
export async function createPhoneControls(page: Page, samplesDirectory: string) {
  const devTools = await page.context().newCDPSession(page)

  function readChoice(choice: FileChoice): { name: string; mimeType: string; buffer: Buffer } {
    if (typeof choice === 'string')
      return readChoice({ name: path.basename(choice), copyOf: choice })
    const buffer =
      'copyOf' in choice
        ? fs.readFileSync(path.resolve(samplesDirectory, choice.copyOf))
        : Buffer.from(choice.content)
    return { name: choice.name, mimeType: 'application/octet-stream', buffer }
  }

  return {
    /** Answers the file chooser that the app has opened. */
    async chooseFiles(...choices: FileChoice[]) {
      await page.locator('dialog input[type=file]').setInputFiles(choices.map(readChoice))
    },

    async setSwitches(changes: Partial<Switches>) {
      await page.evaluate(
        ([key, switches]) => {
          const previousSwitches = JSON.parse(localStorage.getItem(key) ?? '{}')
          localStorage.setItem(key, JSON.stringify({ ...previousSwitches, ...switches }))
          dispatchEvent(new StorageEvent('storage', { key }))
        },
        [SWITCHES_STORAGE_KEY, changes] as const,
      )
    },

    /** `hidden` leaves the app, and `visible` returns to it. */
    async setAppVisibility(state: DocumentVisibilityState) {
      await page.evaluate((value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true })
        document.dispatchEvent(new Event('visibilitychange'))
      }, state)
    },

    listNotifications: () =>
      page.evaluate(() => shownNotifications.map(({ title, body }) => ({ title, body }))),

    async tapNewestNotification() {
      await page.evaluate(() => shownNotifications.at(-1)?.dispatchEvent(new Event('click')))
    },

    async setScreenSize({ width, height, insets, textScale }: ScreenSize) {
      await page.setViewportSize({ width, height })
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets })
      await page.evaluate(
        (percentage) => {
          document.documentElement.style.setProperty('text-size-adjust', percentage)
          visualViewport?.dispatchEvent(new Event('resize'))
        },
        `${textScale * 100}%`,
      )
    },
  }
}
