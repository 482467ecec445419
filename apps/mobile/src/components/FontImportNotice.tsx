import { formatCount } from '@subweld/core/formatting'
import { Notice } from './Notice'

/** Names each font file that an import refused, and why. */
export function FontImportNotice({ errorMessages }: { errorMessages: readonly string[] }) {
  if (errorMessages.length === 0) return null
  return (
    <Notice
      tone="danger"
      title={`${formatCount(errorMessages.length, 'font')} not imported`}
      message={errorMessages.join('\n')}
    />
  )
}
