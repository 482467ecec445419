import { orderNoSchema } from '@subweld/core/entitlement'
import { useState } from 'react'
import { Keyboard } from 'react-native'
import { BottomSheet } from '@/components/BottomSheet'
import { Button } from '@/components/Button'
import { SectionLabel } from '@/components/SectionLabel'
import { TextField } from '@/components/TextField'
import type { BillingNoticeCode } from './billing-notices'
import { BillingNotice } from './BillingNotice'

interface RestoreSheetProps {
  /** The caller holds the text, so that it survives closing the sheet. */
  orderNo: string
  noticeCode: BillingNoticeCode | null
  isRestoring: boolean
  onChangeOrderNo: (orderNo: string) => void
  onRestore: (orderNo: string) => void
  onClose: () => void
}

export function RestoreSheet({
  orderNo,
  noticeCode,
  isRestoring,
  onChangeOrderNo,
  onRestore,
  onClose,
}: RestoreSheetProps) {
  const [isSubmitted, setIsSubmitted] = useState(false)
  const parsedOrderNo = orderNoSchema.safeParse(orderNo)

  function submitOrderNo() {
    setIsSubmitted(true)
    if (!parsedOrderNo.success) return
    // The keyboard would cover the answer on a small phone.
    Keyboard.dismiss()
    onRestore(parsedOrderNo.data)
  }

  return (
    <BottomSheet
      title="Restore by order number"
      message="The number is on the Premium screen of the phone you bought it on, and in a Google Play receipt."
      onClose={onClose}
      footer={<Button label="Restore" isBusy={isRestoring} onPress={submitOrderNo} />}
    >
      <SectionLabel label="Order number" />
      <TextField
        aria-label="Order number"
        value={orderNo}
        errorMessage={isSubmitted ? parsedOrderNo.error?.issues[0]?.message : null}
        isMonospaced
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        enterKeyHint="go"
        onChangeText={onChangeOrderNo}
        onSubmitEditing={submitOrderNo}
      />
      {noticeCode && <BillingNotice code={noticeCode} />}
    </BottomSheet>
  )
}
