import { formatCount } from '../formatting'
import { normalizeStyleName, parseDialogue } from './ass-dialogue'
import { checkRequiredSections, splitSections, type AssSection } from './ass-sections'
import type { LineList } from './line-list'
import type { ProblemList } from './problem-list'
import type { Scheduler } from './scheduler'
import type { AssStyle, Cue, ParsedCues, SourceLine } from './subtitle-document'
import { quoteText } from './text-span'

const STANDARD_STYLE_FORMAT =
  'Format: Name, Fontname, Fontsize, PrimaryColour, SecondaryColour, OutlineColour, BackColour, Bold, Italic, Underline, StrikeOut, ScaleX, ScaleY, Spacing, Angle, BorderStyle, Outline, Shadow, Alignment, MarginL, MarginR, MarginV, Encoding'
const STANDARD_EVENT_FORMAT =
  'Format: Layer, Start, End, Style, Name, MarginL, MarginR, MarginV, Effect, Text'
/** Event lines that draw nothing. */
const IGNORED_EVENT_KEYS = ['format', 'comment', 'picture', 'sound', 'movie', 'command']

export async function parseAss(
  lines: LineList,
  problemList: ProblemList,
  scheduler: Scheduler,
): Promise<ParsedCues> {
  const sections = await splitSections(lines, scheduler)
  const hasAllSections = checkRequiredSections(sections, lines, problemList)
  const getSections = (name: string) => sections.filter((section) => section.name === name)
  const getTexts = (name: string) =>
    getSections(name).flatMap(({ entries }) => entries.map(({ line }) => line.text.trim()))

  const styleSections = getSections('v4+ styles')
  const styles = styleSections.flatMap((section) => parseStyles(section, problemList))
  if (styleSections[0]?.heading && styles.length === 0 && !problemList.hasError) {
    problemList.add(styleSections[0].heading, null, {
      code: 'bad_section',
      explanation: 'This section has no Style line, so the cues have no font, size or colour.',
    })
  }
  // A damaged header is one fault. Checking cues against it would repeat it on every line.
  const styleNames = problemList.hasError
    ? null
    : new Set(styles.map(({ fields }) => fields.name ?? ''))

  const cues: Cue[] = []
  let cueCount = 0
  for (const section of sections) {
    const dialogueEntries = section.entries.filter(
      ({ line, key }) =>
        key === 'dialogue' ||
        (section.name === 'events' && !IGNORED_EVENT_KEYS.includes(key) && !isCommentLine(line)),
    )
    const [firstEntry] = dialogueEntries
    if (!firstEntry) continue

    if (section.name !== 'events' && hasAllSections) {
      problemList.add(firstEntry.line, cueCount + 1, {
        code: 'bad_section',
        explanation: 'Dialogue lines from here on are outside [Events], so players skip them.',
        ranges: [],
        fix: [
          {
            line: firstEntry.line,
            texts: ['[Events]', STANDARD_EVENT_FORMAT, firstEntry.line.text],
          },
        ],
      })
    }
    const fieldNames =
      section.name === 'events' && hasAllSections
        ? readFormat(section, STANDARD_EVENT_FORMAT, ['Start', 'End', 'Text'], problemList)
        : null
    if (!fieldNames) {
      cueCount += dialogueEntries.filter(({ key }) => key === 'dialogue').length
      continue
    }

    const context = { lines, fieldNames, styleNames, sharedFields: new Map() }
    await scheduler.forEach(dialogueEntries, { endProgress: 0.8 }, ({ line, key }) => {
      if (key !== 'dialogue') return reportStrayLine(line, 'Dialogue', problemList)
      cueCount += 1
      const result = parseDialogue(line, cueCount, context)
      if ('code' in result) problemList.add(line, cueCount, result)
      else cues.push(result)
    })
  }

  const assHeader = {
    scriptInfoLines: getTexts('script info'),
    styles,
    embeddedFontLines: getTexts('fonts'),
  }
  return { cueCount, cues, assHeader }
}

function isCommentLine(line: SourceLine): boolean {
  return /^\s*(?:;|!:|\p{Cc}+$)/u.test(line.text)
}

function reportStrayLine(line: SourceLine, key: 'Style' | 'Dialogue', problemList: ProblemList) {
  problemList.add(line, null, {
    code: key === 'Style' ? 'bad_section' : 'bad_dialogue_fields',
    explanation: `This line doesn’t start with “${key}:”, so players skip it.`,
  })
}

function splitValues(text: string): string[] {
  return text
    .slice(text.indexOf(':') + 1)
    .split(',')
    .map((value) => value.trim())
}

/** Returns the lower-case field names of a section, or null after reporting why it has none. */
function readFormat(
  { heading, entries }: AssSection,
  standardFormat: string,
  requiredNames: readonly string[],
  problemList: ProblemList,
): string[] | null {
  const formatLine = entries.find(({ key }) => key === 'format')?.line
  if (!formatLine) {
    if (!heading) return null
    problemList.add(heading, null, {
      code: 'bad_section',
      explanation: 'This heading needs a Format line under it, to name the fields.',
      fix: [{ line: heading, texts: [heading.text, standardFormat] }],
    })
    return null
  }

  const fieldNames = splitValues(formatLine.text.toLowerCase()).filter(Boolean)
  const missingName = requiredNames.find((name) => !fieldNames.includes(name.toLowerCase()))
  if (!missingName) return fieldNames
  problemList.add(formatLine, null, {
    code: 'bad_section',
    explanation: `This Format line doesn’t list the ${missingName} field.`,
  })
  return null
}

function parseStyles(section: AssSection, problemList: ProblemList): AssStyle[] {
  const fieldNames = readFormat(section, STANDARD_STYLE_FORMAT, ['Name'], problemList)
  if (!fieldNames) return []

  return section.entries.flatMap(({ line, key }) => {
    if (key !== 'style') {
      const holdsFields = splitValues(line.text).length >= fieldNames.length
      const isIgnored = key === 'format' || key === 'dialogue' || isCommentLine(line)
      if (holdsFields && !isIgnored) reportStrayLine(line, 'Style', problemList)
      return []
    }
    const values = splitValues(line.text.replace(/,\s*$/, ''))
    // Some converters leave out the last field, Encoding, which has no effect on the picture.
    const requiredCount = fieldNames.length - (fieldNames.at(-1) === 'encoding' ? 1 : 0)
    const fields = Object.fromEntries(fieldNames.map((name, index) => [name, values[index] ?? '0']))
    if (values.length < requiredCount || values.length > fieldNames.length) {
      problemList.add(line, null, {
        code: 'bad_section',
        explanation: `This style has ${formatCount(values.length, 'field')}, but the Format line lists ${fieldNames.length}.`,
      })
    } else if (fields.fontsize && Number.isNaN(Number.parseFloat(fields.fontsize))) {
      const start = line.text.lastIndexOf(fields.fontsize)
      problemList.add(line, null, {
        code: 'bad_section',
        explanation: `${quoteText(fields.fontsize)} stands where the font size belongs, so this style’s cues wouldn’t show.`,
        ranges: [{ start, end: start + fields.fontsize.length }],
      })
    }
    fields.name = normalizeStyleName(fields.name ?? '')
    return [{ line, fields }]
  })
}
