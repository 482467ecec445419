import type { EntitlementRecord } from '@subweld/core/entitlement'
import Copy from 'lucide-react-native/icons/copy'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Card } from '@/components/Card'
import { IconButton } from '@/components/IconButton'
import { useServices, useStores } from '@/stores/stores-context'
import { spacing, typography } from '@/theme/tokens'

type RegistrationStatus = NonNullable<EntitlementRecord['registration']>['status']

const REGISTRATION_MESSAGES: Record<RegistrationStatus, string> = {
  registered: 'Keep it to restore Premium on another phone.',
  pending: 'This number will restore Premium on another phone once Subweld has reached its server.',
  refused:
    'This order can’t be restored by number. Premium stays unlocked here, and your store account restores it.',
}

interface OrderCardProps {
  orderNo: string
  registrationStatus: RegistrationStatus
}

export function OrderCard({ orderNo, registrationStatus }: OrderCardProps) {
  const { device } = useServices()
  const { toast } = useStores()

  function copyOrderNo() {
    device.copyText(orderNo).then(
      () => toast.getState().showSuccess('Order number copied'),
      (error: unknown) => toast.getState().showError(error, 'The number couldn’t be copied.'),
    )
  }

  return (
    <Card edgeTone={registrationStatus === 'refused' ? 'warning' : undefined} style={styles.card}>
      <View style={styles.row}>
        <AppText selectable variant="mono" style={styles.orderNo}>
          {orderNo}
        </AppText>
        <IconButton
          icon={Copy}
          color="accent"
          accessibilityLabel="Copy order number"
          onPress={copyOrderNo}
          style={styles.copyButton}
        />
      </View>
      <AppText variant="caption" color={registrationStatus === 'refused' ? 'warning' : 'secondary'}>
        {REGISTRATION_MESSAGES[registrationStatus]}
      </AppText>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  orderNo: { flex: 1, fontSize: typography.body.fontSize },
  copyButton: { marginRight: -spacing.gap },
})
