import { getBillingErrorCode } from '@subweld/core/entitlement'
import { useState } from 'react'
import { useServices, useStores } from '@/stores/stores-context'
import type { BillingNoticeCode } from './billing-notices'

type BillingAction = 'buy' | 'restore_from_store' | 'restore_by_order_no'

function getErrorNoticeCode(error: unknown): BillingNoticeCode | null {
  const code = getBillingErrorCode(error)
  return code === 'cancelled' ? null : code
}

/** Runs one billing action at a time, and keeps the notice of the last one. */
export function useBillingActions() {
  const { device } = useServices()
  const store = useStores().entitlement
  const [runningAction, setRunningAction] = useState<BillingAction | null>(null)
  const [noticeCode, setNoticeCode] = useState<BillingNoticeCode | null>(null)

  /** `lockedNoticeCode` is shown when `request` resolves without unlocking premium. */
  async function runBillingAction(
    action: BillingAction,
    request: () => Promise<void>,
    lockedNoticeCode: BillingNoticeCode,
  ) {
    if (runningAction) return
    setRunningAction(action)
    setNoticeCode(null)
    const code = await request().then(() => lockedNoticeCode, getErrorNoticeCode)
    if (store.getState().entitlement.premium) device.playHaptic('success')
    else setNoticeCode(code)
    setRunningAction(null)
  }

  return {
    runningAction,
    noticeCode,
    clearNotice: () => setNoticeCode(null),
    buy: () => runBillingAction('buy', store.getState().buy, 'store_failed'),
    restoreFromStore: () =>
      runBillingAction('restore_from_store', store.getState().restoreFromStore, 'not_owned'),
    restoreByOrderNo: (orderNo: string) =>
      runBillingAction(
        'restore_by_order_no',
        () => store.getState().restoreByOrderNo(orderNo),
        'order_refused',
      ),
  }
}
