import {
  applyEntitlementEvent,
  createEntitlementRecord,
  createEntitlementStorage,
  type EntitlementEvent,
  type EntitlementRecord,
  type Receipt,
} from '@subweld/core/entitlement'
import type { Services } from '@subweld/core/services'
import { createStore } from 'zustand/vanilla'

/** `buy` and the two restore actions reject with `BillingError`. */
interface EntitlementState extends EntitlementRecord {
  /** The last change is in memory only, because storage rejected it. */
  hasSaveFailed: boolean
  /** Loads the stored record. It never waits for the store or the server. */
  initialize(): Promise<void>
  /** Stores the current record and updates `hasSaveFailed`. Never rejects. */
  saveRecord(): Promise<void>
  buy(): Promise<void>
  restoreFromStore(): Promise<void>
  restoreByOrderNo(orderNo: string): Promise<void>
  /** Sends a receipt that the server has not answered yet. Never rejects. */
  registerPendingPurchase(): Promise<void>
}

export function createEntitlementStore(
  services: Pick<Services, 'billing' | 'storage' | 'createId' | 'getCurrentDate'>,
) {
  const { billing } = services
  const storedRecord = createEntitlementStorage(services.storage)

  return createStore<EntitlementState>()((set, get) => {
    async function dispatchEvent(event: EntitlementEvent): Promise<void> {
      const { entitlement, registration, hasSaveFailed } = get()
      const previousRecord = { entitlement, registration }
      const record = applyEntitlementEvent(previousRecord, event)
      if (record === previousRecord && !hasSaveFailed) return
      set(record)
      await get().saveRecord()
    }

    async function confirmPurchase(receipt: Receipt): Promise<void> {
      await dispatchEvent({ type: 'purchase_confirmed', receipt, date: services.getCurrentDate() })
      void get().registerPendingPurchase()
    }

    let isRegistering = false

    return {
      ...createEntitlementRecord(services.createId()),
      hasSaveFailed: false,

      async initialize() {
        const record = await storedRecord.load()
        if (record) set(record)
        billing.addPurchaseListener((receipt) => void confirmPurchase(receipt))
        void get().registerPendingPurchase()
      },

      async saveRecord() {
        const { entitlement, registration } = get()
        try {
          await storedRecord.save({ entitlement, registration })
          set({ hasSaveFailed: false })
        } catch {
          set({ hasSaveFailed: true })
        }
      },

      async buy() {
        await confirmPurchase(await billing.buy())
      },

      async restoreFromStore() {
        const receipt = await billing.restoreFromStore()
        if (receipt) await confirmPurchase(receipt)
      },

      async restoreByOrderNo(orderNo) {
        await dispatchEvent({ type: 'restore_started', orderNo })
        const entitlement = await billing.restore(orderNo, get().entitlement.installId)
        await dispatchEvent({ type: 'restore_answered', entitlement })
      },

      async registerPendingPurchase() {
        const { entitlement, registration } = get()
        if (registration?.status !== 'pending' || isRegistering) return
        isRegistering = true
        try {
          const { receipt } = registration
          const response = await billing.registerPurchase(receipt, entitlement.installId)
          if (get().registration !== registration) return
          await dispatchEvent({ type: 'registration_answered', response })
        } catch {
          // The registration stays pending, and the next launch sends the receipt again.
        } finally {
          isRegistering = false
        }
      },
    }
  })
}
