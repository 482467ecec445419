import { Notice } from '@/components/Notice'
import { useAnnouncement } from '@/hooks/use-announcement'
import { BILLING_NOTICES, type BillingNoticeCode } from './billing-notices'

export function BillingNotice({ code }: { code: BillingNoticeCode }) {
  const notice = BILLING_NOTICES[code]
  // `Notice` announces only the danger tone, but each of these answers a press.
  useAnnouncement(notice.tone === 'danger' ? null : notice.title)
  return <Notice {...notice} />
}
