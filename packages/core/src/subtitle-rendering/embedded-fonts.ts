import { createScheduler } from '../subtitles'

const FONT_NAME_PREFIX = 'fontname:'
/** Each character holds six bits, as in uuencoding, counted from "!". */
const FIRST_CHARACTER_CODE = 33

async function decodeFont(dataLines: readonly string[]): Promise<Uint8Array> {
  const characterCount = dataLines.reduce((count, line) => count + line.length, 0)
  const bytes = new Uint8Array(Math.floor((characterCount * 3) / 4))
  let byteCount = 0
  let bits = 0
  let bitCount = 0
  await createScheduler().forEach(dataLines, { endProgress: 1 }, (line) => {
    for (let index = 0; index < line.length; index += 1) {
      bits = ((bits << 6) | ((line.charCodeAt(index) - FIRST_CHARACTER_CODE) & 0x3f)) & 0xffff
      bitCount += 6
      if (bitCount >= 8) {
        bitCount -= 8
        bytes[byteCount++] = bits >> bitCount
      }
    }
  })
  return bytes
}

/** Decodes the font files in the lines of an ASS file's [Fonts] section. */
export async function decodeEmbeddedFonts(lines: readonly string[]): Promise<Uint8Array[]> {
  const dataLinesByFont: string[][] = []
  for (const line of lines) {
    if (line.startsWith(FONT_NAME_PREFIX)) dataLinesByFont.push([])
    else dataLinesByFont.at(-1)?.push(line)
  }
  const fonts: Uint8Array[] = []
  for (const dataLines of dataLinesByFont) fonts.push(await decodeFont(dataLines))
  return fonts
}
