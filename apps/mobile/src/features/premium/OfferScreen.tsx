import Gem from 'lucide-react-native/icons/gem'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import { useState } from 'react'
import { ActivityIndicator, useWindowDimensions } from 'react-native'
import { Button } from '@/components/Button'
import { Screen } from '@/components/Screen'
import { navigateBack } from '@/components/ScreenHeader'
import { TextButton } from '@/components/TextButton'
import { useStores } from '@/stores/stores-context'
import { colors } from '@/theme/tokens'
import { BillingNotice } from './BillingNotice'
import { PremiumFeatureList } from './PremiumFeatureList'
import { PremiumHeader } from './PremiumHeader'
import { PremiumHero } from './PremiumHero'
import { RestoreSheet } from './RestoreSheet'
import { useBillingActions } from './use-billing-actions'
import { usePrice } from './use-price'

/** Below this height, in unscaled points, the header's close button is the only one. */
const MIN_HEIGHT_FOR_CLOSE_BUTTON = 700

export function OfferScreen() {
  const store = useStores().entitlement
  const { height, fontScale } = useWindowDimensions()
  const { price, reloadPrice } = usePrice()
  const actions = useBillingActions()
  const [isRestoreSheetOpen, setIsRestoreSheetOpen] = useState(false)
  const [orderNo, setOrderNo] = useState(() => store.getState().entitlement.orderNo ?? '')

  const priceNoticeCode = price.status === 'unavailable' ? 'price_unavailable' : null
  const noticeCode = actions.noticeCode ?? priceNoticeCode

  function openRestoreSheet() {
    actions.clearNotice()
    setIsRestoreSheetOpen(true)
  }

  const header = (
    <PremiumHeader>
      <TextButton label="Restore purchase" onPress={actions.restoreFromStore} />
      {actions.runningAction === 'restore_from_store' && (
        <ActivityIndicator aria-label="Checking your store account" color={colors.accent} />
      )}
    </PremiumHeader>
  )

  const footer = (
    <>
      {noticeCode && !isRestoreSheetOpen && <BillingNotice code={noticeCode} />}
      {price.status === 'unavailable' ? (
        <Button label="Reload price" icon={RotateCw} onPress={reloadPrice} />
      ) : (
        <Button
          label={price.status === 'loaded' ? `Buy for ${price.text}` : 'Loading price'}
          isBusy={price.status === 'loading' || actions.runningAction === 'buy'}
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
      {height / fontScale >= MIN_HEIGHT_FOR_CLOSE_BUTTON && (
        <Button label="Close" variant="plain" isCompact onPress={navigateBack} />
      )}
    </>
  )

  return (
    <Screen header={header} footer={footer}>
      <PremiumHero
        icon={Gem}
        tone="accent"
        title="Subweld Premium"
        message="Pay once. Basic encoding stays free for good."
      />
      <PremiumFeatureList tone="accent" />
      {isRestoreSheetOpen && (
        <RestoreSheet
          orderNo={orderNo}
          noticeCode={actions.noticeCode}
          isRestoring={actions.runningAction !== null}
          onChangeOrderNo={setOrderNo}
          onRestore={actions.restoreByOrderNo}
          onClose={() => setIsRestoreSheetOpen(false)}
        />
      )}
    </Screen>
  )
}
