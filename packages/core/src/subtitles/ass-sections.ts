import type { LineList } from './line-list'
import type { ProblemList } from './problem-list'
import type { Scheduler } from './scheduler'
import type { SourceLine } from './subtitle-document'

export interface AssSection {
  /** In lower case, without brackets. Empty for the lines above the first heading. */
  name: string
  heading: SourceLine | null
  entries: AssEntry[]
}

/** A line that is not blank and not a heading. */
export interface AssEntry {
  line: SourceLine
  /** The word before the colon, in lower case. Empty when the line has none. */
  key: string
}

/** Each section that a file needs, with the key of a line that belongs only there. */
const REQUIRED_SECTIONS = [
  { name: 'script info', heading: '[Script Info]', contentKey: 'scripttype' },
  { name: 'v4+ styles', heading: '[V4+ Styles]', contentKey: 'style' },
  { name: 'events', heading: '[Events]', contentKey: 'dialogue' },
]
const ATTACHMENT_SECTION_NAMES = ['fonts', 'graphics']
const HEADING = /^\s*\[([^\]]*)\]\s*$/
const KEY = /^\s*([a-z]+)\s*:/i

export async function splitSections(lines: LineList, scheduler: Scheduler): Promise<AssSection[]> {
  let section: AssSection = { name: '', heading: null, entries: [] }
  const sections = [section]
  await lines.forEach(scheduler, { endProgress: 0.35 }, (line) => {
    const name = getSectionName(line.text, section.name)
    if (name !== null) {
      section = { name, heading: line, entries: [] }
      sections.push(section)
    } else if (line.text.trim() !== '') {
      section.entries.push({ line, key: KEY.exec(line.text)?.[1]?.toLowerCase() ?? '' })
    }
  })
  return sections
}

function getSectionName(text: string, currentSectionName: string): string | null {
  const title = HEADING.exec(text)?.[1]?.trim()
  if (title === undefined) return null
  const name = title.toLowerCase()
  // Attachment data can look like a heading, but has no lower-case letter and no space.
  const isAttachmentData =
    ATTACHMENT_SECTION_NAMES.includes(currentSectionName) &&
    !/[a-z ]/.test(title) &&
    ![...ATTACHMENT_SECTION_NAMES, 'events'].includes(name)
  return isAttachmentData ? null : name
}

/** Reports the required sections that are absent. Returns whether all are present. */
export function checkRequiredSections(
  sections: readonly AssSection[],
  lines: LineList,
  problemList: ProblemList,
): boolean {
  const ssaHeading = sections.find(({ name }) => name === 'v4 styles')?.heading
  const missingSections = REQUIRED_SECTIONS.filter(
    (required) => !sections.some(({ name }) => name === required.name),
  )
  const [firstMissing] = missingSections
  if (!firstMissing) return true

  if (ssaHeading && missingSections.some(({ name }) => name === 'v4+ styles')) {
    problemList.add(ssaHeading, null, {
      code: 'bad_section',
      explanation:
        'This is the older SSA format. Open it in a subtitle editor such as Aegisub and save it as ASS.',
    })
    return false
  }

  const damagedHeading =
    missingSections.length === 1 ? findDamagedHeading(sections, firstMissing.contentKey) : null
  if (damagedHeading) {
    problemList.add(damagedHeading, null, {
      code: 'bad_section',
      explanation: `This heading should read ${firstMissing.heading}.`,
      fix: [{ line: damagedHeading, texts: [firstMissing.heading] }],
    })
    return false
  }

  const headings = missingSections.map(({ heading }) => heading).join(' section and no ')
  const firstLine = lines.getFirstLine()
  const lacksOnlyScriptInfo = missingSections.length === 1 && firstMissing.name === 'script info'
  problemList.addForFile(firstLine, {
    code: 'bad_section',
    explanation: lacksOnlyScriptInfo
      ? 'An ASS file must start with a [Script Info] heading.'
      : `The file has no ${headings} section. Save it again as ASS from a subtitle editor.`,
    fix:
      lacksOnlyScriptInfo && firstLine
        ? [{ line: firstLine, texts: [firstMissing.heading, firstLine.text] }]
        : null,
  })
  return false
}

/** Finds the misspelt heading above the first line with `contentKey`. */
function findDamagedHeading(sections: readonly AssSection[], contentKey: string) {
  const section = sections.find(({ entries }) => entries.some(({ key }) => key === contentKey))
  if (!section) return null
  const contentIndex = section.entries.findIndex(({ key }) => key === contentKey)
  const unclosedHeading = section.entries
    .slice(0, contentIndex)
    .filter(({ line, key }) => key === '' && /^\s*\[|\]\s*$/.test(line.text))
    .at(-1)
  if (unclosedHeading) return unclosedHeading.line
  const isKnown = /^(?:script info|v4\+ styles|events|fonts|graphics|aegisub .*)$/.test(
    section.name,
  )
  return isKnown ? null : section.heading
}
