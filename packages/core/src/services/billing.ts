import type { Entitlement, EntitlementResponse, Receipt } from '../entitlement'

/** The store and the entitlement server, for the one product. Methods reject with `BillingError`. */
export interface Billing {
  /** The price as the store formats it for the user's region, such as "£4.99". */
  getPrice(): Promise<string>
  /** Opens the store's purchase sheet. Also resolves when the store account owns the product. */
  buy(): Promise<Receipt>
  /** Resolves to null when the store account does not own the product. May ask to sign in. */
  restoreFromStore(): Promise<Receipt | null>
  /**
   * Calls `listener`, possibly more than once, for a purchase that the store account already owns
   * or that completes outside `buy`. Never prompts. Returns a function that removes the listener.
   */
  addPurchaseListener(listener: (receipt: Receipt) => void): () => void
  /** Asks the server to bind the order to this install. Resolves as `active` or `refused`. */
  restore(orderNo: string, installId: string): Promise<Entitlement>
  /** Records the order on the server, so that another install can restore it by number. */
  registerPurchase(receipt: Receipt, installId: string): Promise<EntitlementResponse>
}
