import { useDocumentQuery } from '@/api/documents'
import type { Payment } from '@/api/generated'

/** What the payment's invoice has received beyond its total. Without an invoice it is 0. */
export function useOverpaidCents({ document_id }: Payment): number {
  const invoice = useDocumentQuery(document_id ?? undefined).data
  return Math.max(0, -(invoice?.totals_cents.balance ?? 0))
}
