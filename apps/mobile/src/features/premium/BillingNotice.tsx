import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'
import { Notice } from '@/components/Notice'
import { BILLING_NOTICES, type BillingNoticeCode } from './billing-notices'

export function BillingNotice({ code }: { code: BillingNoticeCode }) {
  const notice = BILLING_NOTICES[code]
  useEffect(() => {
    // `Notice` announces only the danger tone, but each of these answers a press.
    if (notice.tone !== 'danger') AccessibilityInfo.announceForAccessibility(notice.title)
  }, [notice])
  return <Notice {...notice} />
}
