import type { Billing } from '../billing'

/** For builds without native store code; docs/pro-plan.md says what to implement. */
export const unavailableBilling: Billing = {
  getOffer: () => Promise.resolve(null),
  purchase: () => Promise.resolve({ status: 'failed' }),
  restore: () => Promise.resolve(null),
  entitlement: () => Promise.resolve(null),
}
