// Run after changing a bundled font: npx tsx dev/fonts/write-bundled-font-faces.ts
import fs from 'node:fs'
import path from 'node:path'
import { format, resolveConfig } from 'prettier'
import { readBundledFontFaces } from './read-bundled-font-faces'

const OUTPUT_PATH = path.resolve(__dirname, '../../packages/core/src/fonts/bundled-font-faces.json')

async function writeBundledFontFaces() {
  const options = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH }
  fs.writeFileSync(OUTPUT_PATH, await format(JSON.stringify(readBundledFontFaces()), options))
}

void writeBundledFontFaces()
