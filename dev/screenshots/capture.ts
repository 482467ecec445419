import path from 'node:path'
import { SCREEN_SIZES, type ScreenSizeName } from '../harness/screen-sizes'
import type { Session } from '../harness/session'

export const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots')

/** Longer than the app's transitions, and than the safe-area provider takes to notice a change. */
const SETTLE_DURATION_MS = 450

export interface Screenshot {
  area: string
  name: string
  sizeName: ScreenSizeName
}

export function getScreenshotPath({ area, name, sizeName }: Screenshot): string {
  return path.join(OUTPUT_DIRECTORY, sizeName, area, `${name}.png`)
}

export async function saveScreenshot(session: Session, screenshot: Screenshot): Promise<void> {
  const { page } = session
  const size = SCREEN_SIZES[screenshot.sizeName]
  await session.setScreenSize(size)
  await page.waitForTimeout(SETTLE_DURATION_MS)
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  )
  await page.screenshot({
    path: getScreenshotPath(screenshot),
    style: buildSystemBarsCss(size.insets),
  })
}

/** Draws the clock and the home indicator, so that content under either is easy to see. */
function buildSystemBarsCss({ top, bottom }: { top: number; bottom: number }): string {
  return `
    html::before, html::after { position: fixed; z-index: 2147483647 }
    html::before {
      content: '9:41'; left: 34px; color: #fff; text-size-adjust: none;
      font: ${Math.min(15, top * 0.6)}px/${top}px Inter_600SemiBold, sans-serif;
    }
    html::after {
      content: ${bottom > 0 ? "''" : 'none'}; bottom: 8px; left: calc(50% - 67px);
      width: 134px; height: 5px; border-radius: 3px; background: #77777d;
    }`
}
