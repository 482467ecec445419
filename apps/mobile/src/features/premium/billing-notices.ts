import {
  INSTALL_WINDOW_DAYS,
  MAX_INSTALLS_PER_WINDOW,
  type BillingErrorCode,
} from '@subweld/core/entitlement'
import type { Tone } from '@/theme/tokens'

export type BillingNoticeCode =
  Exclude<BillingErrorCode, 'cancelled'> | 'price_unavailable' | 'not_owned' | 'order_refused'

export const BILLING_NOTICES: Record<
  BillingNoticeCode,
  { tone: Tone; title: string; message: string }
> = {
  price_unavailable: {
    tone: 'warning',
    title: 'Price unavailable',
    message: 'Check your connection and that you’re signed in to the store.',
  },
  awaiting_approval: {
    tone: 'secondary',
    title: 'Waiting for approval',
    message: 'Premium unlocks by itself once the payment goes through.',
  },
  store_unreachable: {
    tone: 'danger',
    title: 'Can’t reach the store',
    message: 'Check your connection, then try again.',
  },
  store_unavailable: {
    tone: 'danger',
    title: 'Purchases aren’t available',
    message: 'Check that you’re signed in to the store and that this phone allows purchases.',
  },
  store_failed: {
    tone: 'danger',
    title: 'The store couldn’t finish',
    message: 'Try again. You can’t be charged twice for Premium.',
  },
  not_owned: {
    tone: 'warning',
    title: 'No purchase found',
    message: 'If you bought Premium with another store account, restore it by order number.',
  },
  order_refused: {
    tone: 'danger',
    title: 'This order can’t be restored',
    message: `Check the number. An order stops working after a refund, and unlocks up to ${MAX_INSTALLS_PER_WINDOW} installs in ${INSTALL_WINDOW_DAYS} days.`,
  },
  server_unreachable: {
    tone: 'danger',
    title: 'Can’t reach the server, try again',
    message: 'Restoring needs an internet connection.',
  },
  rate_limited: {
    tone: 'danger',
    title: 'Too many attempts',
    message: 'Check the number and try again in an hour.',
  },
}
