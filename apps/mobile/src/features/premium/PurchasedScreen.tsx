import BadgeCheck from 'lucide-react-native/icons/badge-check'
import { useEffect } from 'react'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { Notice } from '@/components/Notice'
import { navigateBack } from '@/components/ScreenHeader'
import { SectionLabel } from '@/components/SectionLabel'
import { useAnnouncement } from '@/hooks/use-announcement'
import { useStores } from '@/stores/stores-context'
import { OrderCard } from './OrderCard'
import { PremiumFeatureList } from './PremiumFeatureList'
import { PremiumLayout } from './PremiumLayout'

export function PurchasedScreen() {
  const { entitlement, registration, hasSaveFailed, saveRecord, registerPendingPurchase } =
    useStore(useStores().entitlement)
  useAnnouncement('Premium is unlocked')
  useEffect(() => {
    // The user may be here to copy the order number, which works only once it is registered.
    void registerPendingPurchase()
  }, [registerPendingPurchase])

  return (
    <PremiumLayout
      icon={BadgeCheck}
      tone="success"
      title="Purchased"
      message="Subweld Premium is yours for good, offline too."
      footer={<Button label="Continue" onPress={navigateBack} />}
    >
      {hasSaveFailed && (
        <Notice
          tone="warning"
          title="Premium couldn’t be saved on this phone"
          message="Free some space, then save again. If it’s locked next time, restore it at no charge."
        >
          <Button label="Save again" variant="secondary" isCompact onPress={saveRecord} />
        </Notice>
      )}
      {entitlement.orderNo && registration ? (
        <>
          <SectionLabel label="Order number" />
          <OrderCard orderNo={entitlement.orderNo} registrationStatus={registration.status} />
        </>
      ) : (
        <Notice
          tone="secondary"
          title="No order number"
          message="The store gave none for this purchase. Your store account restores it on another phone."
        />
      )}
      <SectionLabel label="Unlocked in Output settings" />
      <PremiumFeatureList isUnlocked />
    </PremiumLayout>
  )
}
