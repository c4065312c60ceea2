import { useQuery } from '@tanstack/react-query'

import { useAccountData } from '@/offline/AccountDataContext'
import { useOnlineAction } from '@/offline/useOnlineAction'

import {
  connectPaymentAccount,
  getPayLink,
  getPaymentAccount,
  refreshPaymentAccount,
} from './generated'

export type PayableIds = { document_id: string } | { booking_id: string }

export function usePaymentAccountQuery() {
  return useQuery({
    queryKey: ['payment-account'],
    queryFn: async () => (await getPaymentAccount()).data,
    meta: { invalidatedBy: ['payment_accounts', 'businesses'] },
  })
}

export function useCanTakeCards(): boolean {
  return usePaymentAccountQuery().data?.status === 'active'
}

/** Resolves to Stripe's onboarding address. It works once, so no attempt replays an earlier one. */
export function useRequestOnboardingUrl() {
  return useOnlineAction({
    run: async () => (await connectPaymentAccount()).data.url,
    invalidates: ['payment_accounts'],
  })
}

export function useRefreshPaymentAccount() {
  return useOnlineAction({ run: () => refreshPaymentAccount(), invalidates: ['payment_accounts'] })
}

export function usePayLinkQuery(ids: PayableIds) {
  const { queue } = useAccountData()
  return useQuery({
    queryKey: ['pay-link', ids],
    queryFn: async () => {
      // The invoice, or its last edit, may still be in the queue.
      await queue.flush()
      return (await getPayLink({ query: ids })).data
    },
    meta: { invalidatedBy: ['payments', 'documents', 'bookings', 'payment_accounts'] },
    refetchOnMount: 'always',
  })
}
