import { SUBSTITUTE_FONT_FAMILY } from '@subweld/core/fonts'
import { formatCount } from '@subweld/core/formatting'
import type { SubtitleProblem } from '@subweld/core/subtitles'
import { Button } from '@/components/Button'
import { Notice } from '@/components/Notice'
import { useImportFontAction } from './use-import-font-action'

const MAX_NAMED_FONT_COUNT = 8

/** Names the fonts that an ASS file uses and the app lacks. */
export function MissingFontsNotice({ problems }: { problems: readonly SubtitleProblem[] }) {
  const importFontAction = useImportFontAction()
  const names = problems
    .filter(({ code }) => code === 'missing_font')
    .map(({ lineText, ranges: [range] }) => lineText.slice(range?.start ?? 0, range?.end ?? 0))
  if (names.length === 0) return null

  const otherCount = names.length - MAX_NAMED_FONT_COUNT
  const list = names.slice(0, MAX_NAMED_FONT_COUNT).join(', ')
  return (
    <Notice
      tone="warning"
      title={`${formatCount(names.length, 'font')} missing`}
      message={`${list}${otherCount > 0 ? ` and ${otherCount} more` : ''}. Until you import ${names.length === 1 ? 'it' : 'them'}, ${SUBSTITUTE_FONT_FAMILY} is used, which looks like Arial.`}
    >
      <Button isCompact variant="secondary" {...importFontAction} />
    </Notice>
  )
}
