import { z } from 'zod'

import type { Expense } from '@/api/generated'
import { zExpense } from '@/api/generated/zod.gen'
import { lineSchema, shortTextSchema } from '@/features/documents/editor/documentFormValues'

const MAX_COST_CENTS = 1e12

export const expenseFormSchema = z.object({
  kind: zExpense.shape.kind,
  description: shortTextSchema.trim(),
  date: z.string(),
  qty: lineSchema.shape.qty,
  unit_cost_cents: z.number('Enter an amount').max(MAX_COST_CENTS, 'That is too large'),
  markup_percent: z
    .number()
    .max(1000, 'At most 1,000%')
    .nullable()
    .transform((percent) => percent ?? 0),
  is_billable: z.boolean(),
  receipt_media_id: z.string().nullable(),
})

export type ExpenseBody = z.output<typeof expenseFormSchema>
export type ExpenseFormValues = Omit<ExpenseBody, 'qty' | 'unit_cost_cents' | 'markup_percent'> & {
  qty: string | null
  unit_cost_cents: number | null
  markup_percent: number | null
}

export function toExpenseFormValues(expense: Expense): ExpenseFormValues {
  return { ...expenseFormSchema.parse(expense), markup_percent: expense.markup_percent || null }
}

export function hasQuantity(kind: Expense['kind']): boolean {
  return kind === 'mileage' || kind === 'materials' || kind === 'prosthetic'
}

/** A distance and a rate mean nothing for another kind, and the reverse. */
export function changeKind(
  values: ExpenseFormValues,
  kind: Expense['kind'],
  mileageRateCents: number,
): ExpenseFormValues {
  if (kind === values.kind) return values
  if (kind === 'mileage') return { ...values, kind, qty: null, unit_cost_cents: mileageRateCents }
  if (values.kind === 'mileage') return { ...values, kind, qty: '1', unit_cost_cents: null }
  return { ...values, kind }
}
