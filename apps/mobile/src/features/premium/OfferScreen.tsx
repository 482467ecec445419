import Gem from 'lucide-react-native/icons/gem'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import { useState } from 'react'
import { ActivityIndicator, ScrollView, useWindowDimensions } from 'react-native'
import { Button } from '@/components/Button'
import { navigateBack } from '@/components/ScreenHeader'
import { TextButton } from '@/components/TextButton'
import { useStores } from '@/stores/stores-context'
import { colors } from '@/theme/tokens'
import { BillingNotice } from './BillingNotice'
import { PremiumFeatureList } from './PremiumFeatureList'
import { PremiumLayout } from './PremiumLayout'
import { RestoreSheet } from './RestoreSheet'
import { useBillingActions } from './use-billing-actions'
import { useIsCompact } from './use-is-compact'
import { usePrice } from './use-price'

/** With large text on a short phone, a taller notice would push the buttons off the screen. */
const MAX_NOTICE_HEIGHT_RATIO = 0.3

export function OfferScreen() {
  const store = useStores().entitlement
  const maxNoticeHeight = useWindowDimensions().height * MAX_NOTICE_HEIGHT_RATIO
  const isCompact = useIsCompact()
  const { price, reloadPrice } = usePrice()
  const actions = useBillingActions()
  const [isRestoreSheetOpen, setIsRestoreSheetOpen] = useState(false)
  const [orderNo, setOrderNo] = useState(() => store.getState().entitlement.orderNo ?? '')

  const isRestoring = actions.runningAction !== null && actions.runningAction !== 'buy'
  const priceNoticeCode = price.status === 'unavailable' ? 'price_unavailable' : null
  const noticeCode = actions.noticeCode ?? priceNoticeCode

  function openRestoreSheet() {
    actions.clearNotice()
    setIsRestoreSheetOpen(true)
  }

  function changeOrderNo(text: string) {
    actions.clearNotice()
    setOrderNo(text)
  }

  const headerAction = (
    <>
      <TextButton label="Restore purchase" onPress={actions.restoreFromStore} />
      {actions.runningAction === 'restore_from_store' && (
        <ActivityIndicator aria-label="Checking your store account" color={colors.accent} />
      )}
    </>
  )

  const footer = (
    <>
      {noticeCode && !isRestoreSheetOpen && (
        <ScrollView alwaysBounceVertical={false} style={{ maxHeight: maxNoticeHeight }}>
          <BillingNotice code={noticeCode} />
        </ScrollView>
      )}
      {price.status === 'unavailable' ? (
        <Button label="Reload price" icon={RotateCw} onPress={reloadPrice} />
      ) : (
        <Button
          label={price.status === 'loaded' ? `Buy for ${price.text}` : 'Loading price'}
          isBusy={price.status === 'loading' || actions.runningAction === 'buy'}
          isDisabled={isRestoring}
          onPress={actions.buy}
        />
      )}
      <Button
        label="Restore by order number"
        variant="secondary"
        isBusy={actions.runningAction === 'restore_by_order_no'}
        isDisabled={actions.runningAction === 'buy'}
        onPress={openRestoreSheet}
      />
      {!isCompact && <Button label="Close" variant="plain" isCompact onPress={navigateBack} />}
    </>
  )

  return (
    <PremiumLayout
      icon={Gem}
      tone="accent"
      title="Subweld Premium"
      message="Pay once. Basic encoding stays free for good."
      headerAction={headerAction}
      footer={footer}
    >
      <PremiumFeatureList isUnlocked={false} />
      {isRestoreSheetOpen && (
        <RestoreSheet
          orderNo={orderNo}
          noticeCode={actions.noticeCode}
          isRestoring={isRestoring}
          onChangeOrderNo={changeOrderNo}
          onRestore={actions.restoreByOrderNo}
          onClose={() => setIsRestoreSheetOpen(false)}
        />
      )}
    </PremiumLayout>
  )
}
