export type Offer = { title: string; price: string; period: 'month' | 'year' }

/** The App Store's signed transaction or Google Play's purchase token. Only the server judges it. */
export type Receipt = { store: 'app_store' | 'google_play'; receipt: string }

export type PurchaseResult =
  { status: 'purchased'; receipt: Receipt } | { status: 'pending' | 'cancelled' | 'failed' }

/** The app store. `accountToken` is the business id, which the store signs into the purchase. */
export type Billing = {
  /** Null when this build or this store account cannot make purchases. */
  getOffer: () => Promise<Offer | null>
  purchase: (accountToken: string) => Promise<PurchaseResult>
  /** Asks the store for the latest purchase again. It may prompt for the store password. */
  restore: (accountToken: string) => Promise<Receipt | null>
  /** The latest purchase that the device already knows, without any prompt. */
  entitlement: (accountToken: string) => Promise<Receipt | null>
}
