const COLLECTION_TAG = 'ttcf'
const FONT_TAGS = ['\0\x01\0\0', 'true', 'OTTO']
const HEADER_BYTES = 12
const TABLE_RECORD_BYTES = 16
const METADATA_TABLES = ['cmap', 'head', 'hhea', 'hmtx', 'maxp', 'name', 'OS/2', 'post']
const OUTLINE_TABLES = ['glyf', 'loca', 'CFF ', 'CFF2']

function readTag(bytes: Uint8Array, offset: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + 4))
}

/**
 * Yields each font of a font file or collection as a buffer that opentype.js can parse. The library
 * reads no collection, accepts a truncated file, and rejects a usable font whose layout tables it
 * does not support, so the table directory is checked and reduced here. The buffer is reused.
 */
export function* extractSingleFonts(bytes: Uint8Array): Generator<ArrayBuffer> {
  const source = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength)
  const isCollection = readTag(bytes, 0) === COLLECTION_TAG
  const fontCount = isCollection ? source.getUint32(8) : 1
  const copy = new Uint8Array(bytes)

  for (let fontIndex = 0; fontIndex < fontCount; fontIndex += 1) {
    const fontOffset = isCollection ? source.getUint32(HEADER_BYTES + 4 * fontIndex) : 0
    if (!FONT_TAGS.includes(readTag(bytes, fontOffset))) {
      throw new Error(`No font signature at offset ${fontOffset}.`)
    }
    copy.set(bytes.subarray(fontOffset, fontOffset + HEADER_BYTES))
    let keptCount = 0
    for (let tableIndex = 0; tableIndex < source.getUint16(fontOffset + 4); tableIndex += 1) {
      const offset = fontOffset + HEADER_BYTES + tableIndex * TABLE_RECORD_BYTES
      const tag = readTag(bytes, offset)
      if (!METADATA_TABLES.includes(tag) && !OUTLINE_TABLES.includes(tag)) continue
      if (source.getUint32(offset + 8) + source.getUint32(offset + 12) > bytes.length) {
        throw new Error(`Table "${tag}" ends after the file's ${bytes.length} bytes.`)
      }
      const record = bytes.subarray(offset, offset + TABLE_RECORD_BYTES)
      copy.set(record, HEADER_BYTES + keptCount * TABLE_RECORD_BYTES)
      keptCount += 1
    }
    new DataView(copy.buffer).setUint16(4, keptCount)
    yield copy.buffer
  }
}
