import { orderNoSchema } from '@subweld/core/entitlement'
import { useState } from 'react'
import { Keyboard, Platform } from 'react-native'
import { AppText } from '@/components/AppText'
import { BottomSheet } from '@/components/BottomSheet'
import { Button } from '@/components/Button'
import { SectionLabel } from '@/components/SectionLabel'
import { TextField } from '@/components/TextField'
import type { BillingNoticeCode } from './billing-notices'
import { BillingNotice } from './BillingNotice'

/** Apple's emailed receipt has another number than the one that the app receives. */
const ORDER_NO_HINT =
  Platform.OS === 'android'
    ? 'It’s in your Google Play receipt, and on the Premium screen of your other phone.'
    : 'It’s on the Premium screen of the phone you bought it on.'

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
      {noticeCode ? (
        <BillingNotice code={noticeCode} />
      ) : (
        <AppText variant="caption" color="secondary">
          {ORDER_NO_HINT}
        </AppText>
      )}
    </BottomSheet>
  )
}
