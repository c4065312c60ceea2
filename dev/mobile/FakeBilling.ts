import type { Billing, Offer, PurchaseResult, Receipt } from '@/adapters/billing'

/** Buys from the dev server's store, whose receipts the server verifies like real ones. */
export function createFakeBilling(apiUrl: string): Billing {
  async function requestStore<Result>(path: string, method = 'GET'): Promise<Result> {
    const response = await fetch(`${apiUrl}/dev/store/${path}`, { method })
    return (await response.json()) as Result
  }

  async function getReceipt(accountToken: string): Promise<Receipt | null> {
    return (await requestStore<{ receipt: Receipt | null }>(`${accountToken}/receipt`)).receipt
  }

  const offer: Offer = { title: 'Brushbook Pro', price: '$12.99', period: 'month' }
  return {
    getOffer: () => Promise.resolve(offer),
    purchase: (accountToken) => requestStore<PurchaseResult>(`${accountToken}/purchase`, 'POST'),
    restore: getReceipt,
    entitlement: getReceipt,
  }
}
