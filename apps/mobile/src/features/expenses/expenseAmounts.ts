import { calculateLineAmount } from '@/api/documentTotals'
import type { Document, Expense } from '@/api/generated'
import { findSourceInvoice } from '@/api/lineSources'
import type { Line } from '@/features/documents/editor/bookingLines'

import { getExpenseTitle } from './expenseText'

type Pricing = Pick<Expense, 'qty' | 'unit_cost_cents' | 'markup_percent'>

export function calculateCost({ qty, unit_cost_cents }: Pricing): number {
  return calculateLineAmount({ qty, unit_cents: unit_cost_cents })
}

export function sumCosts(expenses: Expense[]): number {
  return expenses.reduce((sum, expense) => sum + calculateCost(expense), 0)
}

function calculateUnitPrice({ unit_cost_cents, markup_percent }: Pricing): number {
  const factor = ((100 + markup_percent) / 100).toFixed(2)
  return calculateLineAmount({ qty: factor, unit_cents: unit_cost_cents })
}

/** What the client pays: the markup is added to each unit. */
export function calculatePrice(expense: Pricing): number {
  return calculateLineAmount({ qty: expense.qty, unit_cents: calculateUnitPrice(expense) })
}

/** `documents` include queued edits, so they overrule the server's `invoice_id`. */
export function findInvoiceId(expense: Expense, documents: Document[]): string | null {
  const invoice = findSourceInvoice(documents, 'expense', expense.id)
  if (invoice) return invoice.id
  return documents.some(({ id }) => id === expense.invoice_id) ? null : expense.invoice_id
}

function describeLine(expense: Expense): string {
  if (expense.kind !== 'mileage') return getExpenseTitle(expense)
  return [`Mileage (${expense.distance_unit})`, expense.description].filter(Boolean).join(': ')
}

/** A line for each billable expense that is on no invoice, oldest first. */
export function listUnbilledLines(expenses: Expense[], documents: Document[]): Line[] {
  return expenses
    .filter((expense) => expense.is_billable && findInvoiceId(expense, documents) === null)
    .map((expense): Line => ({
      description: describeLine(expense),
      qty: expense.qty,
      unit_cents: calculateUnitPrice(expense),
      source_type: 'expense',
      source_id: expense.id,
    }))
    .reverse()
}
