import type { Entitlement, Receipt } from '../entitlement'

export interface Billing {
  buy(): Promise<Receipt>
  restore(orderNo: string): Promise<Entitlement>
}
