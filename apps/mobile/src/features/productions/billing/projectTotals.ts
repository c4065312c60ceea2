import type { Document, Expense } from '@/api/generated'
import { listStandingInvoices } from '@/features/documents/editor/bookingLines'
import { sumCosts } from '@/features/expenses/expenseAmounts'

function sumTotals(documents: Document[]): number {
  return documents.reduce((sum, { totals_cents }) => sum + totals_cents.total, 0)
}

/** Drafts, void documents and quotes that were declined or have expired do not count. */
export function calculateProjectTotals(documents: Document[], expenses: Expense[]) {
  const quotes = documents.filter(
    ({ type, status }) => type === 'quote' && (status === 'sent' || status === 'accepted'),
  )
  return {
    quotedCents: sumTotals(quotes),
    invoicedCents: sumTotals(listStandingInvoices(documents)),
    spentCents: sumCosts(expenses),
  }
}
