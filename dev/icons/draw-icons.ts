import path from 'node:path'
import { launchBrowser } from '../harness/browser'

// Draws the app's icons and splash image into apps/mobile/assets: npx tsx dev/icons/draw-icons.ts

const ASSETS_DIRECTORY = path.resolve(__dirname, '../../apps/mobile/assets')
const INK = '#1A120C'
const CAPTION_COLOR = '#FFF6EC'

const BACKGROUND_GRADIENT = `
  <linearGradient id="background" x1="0" y1="0" x2="0" y2="1">
    <stop stop-color="#FFA061"/><stop offset="1" stop-color="#FF7A3A"/>
  </linearGradient>`

function drawBackground(cornerRadius: number): string {
  return `<rect x="-50" y="-50" width="100" height="100" rx="${cornerRadius}" fill="url(#background)"/>`
}

function drawCaptions(color: string): string {
  return `<path d="M-22 4h9m10 0h25M-22 15h24m10 0h10" stroke="${color}" stroke-width="6" stroke-linecap="round"/>`
}

/** A video frame in which a welding arc strikes two lines of captions. */
function drawMark(scale: number, frameColor: string, captionColor: string): string {
  return `
    <mask id="cutouts" maskUnits="userSpaceOnUse" x="-50" y="-50" width="100" height="100">
      <rect x="-50" y="-50" width="100" height="100" fill="white"/>
      <path d="M4-29h7L5-19h8L-6-3L-1-14h-7Z" fill="black" stroke="black" stroke-linejoin="round"/>
      ${drawCaptions('black')}
    </mask>
    <g transform="scale(${scale})">
      <rect x="-34" y="-26" width="68" height="52" rx="11" fill="${frameColor}" mask="url(#cutouts)"/>
      ${drawCaptions(captionColor)}
    </g>`
}

// A launcher may crop an adaptive icon to a circle of 61% of its canvas.
const ADAPTIVE_SCALE = 0.66

const IMAGES = [
  { name: 'icon', size: 1024, content: drawBackground(0) + drawMark(1, INK, CAPTION_COLOR) },
  { name: 'splash-icon', size: 512, content: drawBackground(23) + drawMark(1, INK, CAPTION_COLOR) },
  { name: 'adaptive-icon-background', size: 432, content: drawBackground(0) },
  {
    name: 'adaptive-icon-foreground',
    size: 432,
    content: drawMark(ADAPTIVE_SCALE, INK, CAPTION_COLOR),
  },
  { name: 'adaptive-icon-monochrome', size: 432, content: drawMark(ADAPTIVE_SCALE, INK, 'none') },
  { name: 'notification-icon', size: 96, content: drawMark(1.35, 'white', 'none') },
]

async function drawImages(): Promise<void> {
  const browser = await launchBrowser()
  const page = await browser.newPage()
  for (const { name, size, content } of IMAGES) {
    await page.setContent(
      `<svg viewBox="-50 -50 100 100" width="${size}" height="${size}">${BACKGROUND_GRADIENT}${content}</svg>`,
    )
    const imagePath = path.join(ASSETS_DIRECTORY, `${name}.png`)
    await page.locator('svg').screenshot({ path: imagePath, omitBackground: true })
  }
  await browser.close()
}

void drawImages()
