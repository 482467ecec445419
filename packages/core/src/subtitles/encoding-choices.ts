import { TextDecoder } from '@exodus/bytes/encoding.js'
import { analyse } from 'chardet'
import { getCuePlainText } from './cue-text'
import { UNKNOWN_ENCODING } from './decode-subtitle'
import { getEncodingSample } from './encoding-sample'
import type { SubtitleDocument } from './subtitle-document'

const MAX_SAMPLE_TEXT_LENGTH = 100

interface EncodingChoice {
  /** A WHATWG encoding label. */
  encoding: string
  /** The languages that use it, in the user's words. */
  description: string
  /** The file's first text that is not ASCII, decoded this way. */
  sampleText: string
}

/** `chardetName` is the ISO subset that chardet reports for text in that encoding. */
const ENCODINGS = [
  { encoding: 'utf-8', name: 'UTF-8', description: 'Unicode' },
  {
    encoding: 'windows-1252',
    name: 'Windows-1252',
    description: 'Western European',
    chardetName: 'iso-8859-1',
  },
  {
    encoding: 'windows-1250',
    name: 'Windows-1250',
    description: 'Central European',
    chardetName: 'iso-8859-2',
  },
  { encoding: 'iso-8859-2', name: 'ISO-8859-2', description: 'Central European' },
  { encoding: 'windows-1251', name: 'Windows-1251', description: 'Cyrillic' },
  { encoding: 'koi8-r', name: 'KOI8-R', description: 'Russian' },
  {
    encoding: 'windows-1253',
    name: 'Windows-1253',
    description: 'Greek',
    chardetName: 'iso-8859-7',
  },
  {
    encoding: 'windows-1254',
    name: 'Windows-1254',
    description: 'Turkish',
    chardetName: 'iso-8859-9',
  },
  {
    encoding: 'windows-1255',
    name: 'Windows-1255',
    description: 'Hebrew',
    chardetName: 'iso-8859-8',
  },
  { encoding: 'windows-1256', name: 'Windows-1256', description: 'Arabic' },
  { encoding: 'windows-1257', name: 'Windows-1257', description: 'Baltic' },
  { encoding: 'windows-1258', name: 'Windows-1258', description: 'Vietnamese' },
  { encoding: 'windows-874', name: 'Windows-874', description: 'Thai' },
  { encoding: 'gb18030', name: 'GB18030', description: 'Simplified Chinese' },
  { encoding: 'big5', name: 'Big5', description: 'Traditional Chinese' },
  { encoding: 'shift_jis', name: 'Shift JIS', description: 'Japanese' },
  { encoding: 'euc-jp', name: 'EUC-JP', description: 'Japanese' },
  { encoding: 'euc-kr', name: 'EUC-KR', description: 'Korean' },
]

/** Formats an encoding label for display: "utf-16le" becomes "UTF-16LE". */
export function formatEncoding(encoding: string): string {
  if (encoding === UNKNOWN_ENCODING) return 'Unknown encoding'
  return ENCODINGS.find((entry) => entry.encoding === encoding)?.name ?? encoding.toUpperCase()
}

/** False for UTF-16 and binary files, which hold NUL bytes that no listed encoding explains. */
export function canChooseEncoding({ source }: SubtitleDocument): boolean {
  return source.lines.getOriginalText(1) !== undefined && !source.encoding.startsWith('utf-16')
}

/** Lists the common encodings: the current one first, then the likeliest. */
export function listEncodingChoices(document: SubtitleDocument): EncodingChoice[] {
  const { source, cues } = document
  const sample = getEncodingSample(source.bytes)
  const matches = analyse(sample)

  return ENCODINGS.map(({ encoding, description, chardetName }) => {
    const text = new TextDecoder(encoding).decode(sample, { stream: true })
    const match = matches.find(({ name }) => [encoding, chardetName].includes(name.toLowerCase()))
    // A lossy encoding ranks last, except UTF-8: chardet recognises it despite a damaged byte.
    const lossPenalty =
      /[\uFFFD\u0080-\u009F]/.test(text) && !(encoding === 'utf-8' && match) ? 100 : 0
    const score = encoding === source.encoding ? Infinity : (match?.confidence ?? 0) - lossPenalty
    // An ASCII file has an empty sample, and reads the same in every encoding.
    const sampleCueText = text.split('\n')[0] || (cues[0]?.text ?? '')
    const sampleText = getCuePlainText(document, { text: sampleCueText }).slice(
      0,
      MAX_SAMPLE_TEXT_LENGTH,
    )
    return { score, choice: { encoding, description, sampleText } }
  })
    .sort((first, second) => second.score - first.score)
    .map(({ choice }) => choice)
}
