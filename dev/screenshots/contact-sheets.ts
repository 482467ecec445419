import fs from 'node:fs'
import path from 'node:path'
import type { Browser } from 'playwright-core'
import { SCREEN_SIZES } from '../harness/screen-sizes'
import { getScreenshotPath, OUTPUT_DIRECTORY, type Screenshot } from './capture'

const COLUMN_COUNT = 4
const SCREENSHOTS_PER_SHEET = 8

/** Writes `screenshots/sheets/AREA-SIZE-N.png` for `screenshots`, and returns the paths. */
export async function saveContactSheets(
  browser: Browser,
  screenshots: readonly Screenshot[],
): Promise<string[]> {
  const getGroupName = ({ area, sizeName }: Screenshot) => `${area}-${sizeName}`
  const page = await browser.newPage()
  const sheetPaths: string[] = []
  for (const groupName of new Set(screenshots.map(getGroupName))) {
    const group = screenshots.filter((screenshot) => getGroupName(screenshot) === groupName)
    for (let sheetNumber = 1; group.length > 0; sheetNumber += 1) {
      const sheetPath = path.join(OUTPUT_DIRECTORY, 'sheets', `${groupName}-${sheetNumber}.png`)
      await page.setContent(buildSheetHtml(group.splice(0, SCREENSHOTS_PER_SHEET)))
      await page.locator('main').screenshot({ path: sheetPath })
      sheetPaths.push(sheetPath)
    }
  }
  await page.close()
  return sheetPaths
}

function buildSheetHtml(screenshots: readonly Screenshot[]): string {
  const figures = screenshots.map((screenshot) => {
    const source = fs.readFileSync(getScreenshotPath(screenshot), 'base64')
    const { width } = SCREEN_SIZES[screenshot.sizeName]
    return `<figure><img width="${width}" src="data:image/png;base64,${source}">${screenshot.name}</figure>`
  })
  return `
    <style>
      main {
        display: grid; width: max-content; gap: 16px 20px; padding: 20px; background: #3a3a40;
        grid-template-columns: repeat(${Math.min(COLUMN_COUNT, figures.length)}, auto);
      }
      figure { display: grid; gap: 8px; margin: 0; color: #fff; font: bold 16px sans-serif; text-align: center }
      img { border-radius: 20px }
    </style>
    <main>${figures.join('')}</main>`
}
