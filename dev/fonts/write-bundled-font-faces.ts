// Run after changing a bundled font: npx tsx dev/fonts/write-bundled-font-faces.ts
import fs from 'node:fs'
import path from 'node:path'
import { readBundledFontFaces } from './read-bundled-font-faces'

const OUTPUT_PATH = path.resolve(__dirname, '../../packages/core/src/fonts/bundled-font-faces.json')

const lines = readBundledFontFaces().map((face) => JSON.stringify(face))
fs.writeFileSync(OUTPUT_PATH, `[\n${lines.join(',\n')}\n]\n`)
