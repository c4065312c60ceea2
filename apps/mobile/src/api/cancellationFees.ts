import { useOnlineAction } from '@/offline/useOnlineAction'

import { invoiceCancellationFee } from './generated'

/** Takes the fee in minor units, and resolves to its invoice. */
export function useInvoiceCancellationFee(booking_id: string) {
  return useOnlineAction({
    run: async (amount_cents: number, headers) =>
      (await invoiceCancellationFee({ path: { booking_id }, body: { amount_cents }, headers }))
        .data,
    invalidates: ['documents', 'payments'],
    getRecordIds: () => [booking_id],
  })
}
