import { useQuery } from '@tanstack/react-query'

import { useAdapters } from '@/adapters'
import { useOnlineAction } from '@/offline/useOnlineAction'

import { useBusiness } from './business'
import { getPlan, redeemReceipt, type StoreReceipt } from './generated'

const PLAN_RESOURCES = ['businesses', 'purchases']

export type PurchaseOutcome =
  'purchased' | 'restored' | 'pending' | 'cancelled' | 'failed' | 'nothing_to_restore'

export function usePlanQuery() {
  return useQuery({
    queryKey: ['plan'],
    queryFn: async () => (await getPlan()).data,
    meta: { invalidatedBy: [...PLAN_RESOURCES, 'clients', 'portfolio_items'] },
  })
}

export function useOfferQuery() {
  const { billing } = useAdapters()
  return useQuery({ queryKey: ['offer'], queryFn: billing.getOffer })
}

async function isProAfterRedeeming(receipt: StoreReceipt): Promise<boolean> {
  return (await redeemReceipt({ body: receipt })).data.plan === 'pro'
}

export function usePurchasePro() {
  const { billing } = useAdapters()
  const { id } = useBusiness()
  return useOnlineAction({
    invalidates: PLAN_RESOURCES,
    run: async (): Promise<PurchaseOutcome> => {
      const result = await billing.purchase(id)
      if (result.status !== 'purchased') return result.status
      return (await isProAfterRedeeming(result.receipt)) ? 'purchased' : 'pending'
    },
  })
}

export function useRestorePro() {
  const { billing } = useAdapters()
  const { id } = useBusiness()
  return useOnlineAction({
    invalidates: PLAN_RESOURCES,
    run: async (): Promise<PurchaseOutcome> => {
      const receipt = await billing.restore(id)
      return receipt && (await isProAfterRedeeming(receipt)) ? 'restored' : 'nothing_to_restore'
    },
  })
}

/** Sends a purchase that completed late, or whose receipt never reached the server. */
export function useEntitlementSync(): void {
  const { billing } = useAdapters()
  const { id, plan } = useBusiness()
  useQuery({
    queryKey: ['entitlement'],
    enabled: plan === 'free',
    queryFn: async () => {
      const receipt = await billing.entitlement(id)
      return receipt !== null && isProAfterRedeeming(receipt)
    },
  })
}
