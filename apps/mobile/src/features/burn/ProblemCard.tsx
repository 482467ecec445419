import type { SubtitleProblem } from '@subweld/core/subtitles'
import type { ReactNode } from 'react'
import { AppText } from '@/components/AppText'
import { Card } from '@/components/Card'
import { CardHeading } from './CardHeading'
import { LineExcerpt } from './LineExcerpt'
import { formatLocation, PROBLEM_LABELS } from './problem-labels'

interface ProblemCardProps {
  problem: SubtitleProblem
  /** The actions that resolve the problem. */
  children?: ReactNode
}

export function ProblemCard({ problem, children }: ProblemCardProps) {
  const { lineNumber, lineText, ranges, severity } = problem
  const label = PROBLEM_LABELS[problem.code]
  const tone = severity === 'error' ? 'danger' : 'warning'
  return (
    <Card>
      <CardHeading
        title={formatLocation(problem)}
        badgeLabel={severity === 'error' ? 'Error' : 'Warning'}
        badgeTone={tone}
      />
      {lineText.trim() !== '' && (
        <LineExcerpt lines={[{ lineNumber, text: lineText, ranges }]} markTone={tone} />
      )}
      <AppText variant="detail" color="secondary">
        {label && <AppText variant="detail">{label}. </AppText>}
        {problem.explanation}
      </AppText>
      {children}
    </Card>
  )
}
