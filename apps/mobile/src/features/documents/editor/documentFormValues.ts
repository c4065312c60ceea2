import { z } from 'zod'

import { calculateDeposit, calculateTotals } from '@/api/documentTotals'
import type { Document } from '@/api/generated'
import { zLineItem } from '@/api/generated/zod.gen'

import { toBasisPoints, toPercent } from '../documentText'

export const MAX_LINE_COUNT = 200
/** The value of `terms` when the artist picks the due date. */
export const CUSTOM_DUE_DATE = -1

const MAX_CENTS = 10 ** 13
const MAX_QTY = 9_999_999

export const shortTextSchema = z.string().max(200, 'Use 200 characters or fewer')
export const addressSchema = z.string().max(1000, 'Use 1,000 characters or fewer')
export const notesSchema = z.string().max(20_000, 'Use 20,000 characters or fewer')

export const lineSchema = z.object({
  id: z.string(),
  description: z
    .string()
    .trim()
    .min(1, 'Say what this is for')
    .max(1000, 'Use 1,000 characters or fewer'),
  qty: z
    .string('Enter a quantity')
    .refine((qty) => Number(qty) > 0, 'Enter more than 0')
    .refine((qty) => Number(qty) <= MAX_QTY, 'That is too many'),
  unit_cents: z.number('Enter a price').max(MAX_CENTS, 'That is too large'),
  source_type: zLineItem.shape.source_type.optional(),
  source_id: z.string().nullish(),
})

const unitSchema = z.enum(['amount', 'percent'])
const percentSchema = z.number().max(100, 'At most 100%').nullable()

const fieldsSchema = z.object({
  client_id: z.string().min(1, 'Choose a client'),
  line_items: z.array(lineSchema).min(1, 'Add at least one line item'),
  discount_unit: unitSchema,
  discount_cents: z.number().nullable(),
  discount_percent: percentSchema,
  tax_percent: percentSchema,
  deposit_unit: unitSchema,
  deposit_cents: z.number().nullable(),
  deposit_percent: percentSchema,
  deposit_due_date: z.string().nullable(),
  terms: z.number(),
  issue_date: z.string().nullable(),
  due_date: z.string().nullable(),
  expiry_date: z.string().nullable(),
  po_number: shortTextSchema,
  bill_to_name: shortTextSchema,
  bill_to_address: addressSchema,
  notes: notesSchema,
})

export type LineValues = z.infer<typeof lineSchema>
export type DocumentFormValues = z.infer<typeof fieldsSchema>

export const documentFormSchema = fieldsSchema.superRefine((values, context) => {
  const addIssue = (name: keyof DocumentFormValues, message: string) =>
    context.addIssue({ code: 'custom', path: [name], message })
  const body = toDocumentBody(values)
  const totals = calculateTotals({ ...body, discount_cents: body.discount_cents ?? 0 })

  if (Math.max(totals.subtotal, totals.total) > MAX_CENTS) {
    addIssue('line_items', 'The total is too large')
  } else if (totals.discount > totals.subtotal) {
    addIssue('discount_cents', 'More than the subtotal')
  } else if (calculateDeposit(totals.total, body) > totals.total) {
    addIssue('deposit_cents', 'More than the total')
  }
  if (values.terms === CUSTOM_DUE_DATE && !values.due_date) addIssue('due_date', 'Choose a date')
})

export function toFormValues(document: Document): DocumentFormValues {
  const { discount_rate_bp, deposit_percent, deposit_cents } = document
  return {
    client_id: document.client_id,
    line_items: document.line_items,
    discount_unit: discount_rate_bp === null ? 'amount' : 'percent',
    discount_cents: discount_rate_bp === null ? document.discount_cents || null : null,
    discount_percent: discount_rate_bp && toPercent(discount_rate_bp),
    tax_percent: toPercent(document.tax_rate_bp) || null,
    deposit_unit: deposit_percent === null && deposit_cents > 0 ? 'amount' : 'percent',
    deposit_cents: deposit_percent === null ? deposit_cents || null : null,
    deposit_percent,
    deposit_due_date: document.deposit_due_date,
    terms: document.net_days ?? (document.due_date ? CUSTOM_DUE_DATE : 0),
    issue_date: document.issue_date,
    due_date: document.due_date,
    expiry_date: document.expiry_date,
    po_number: document.po_number,
    bill_to_name: document.bill_to_name,
    bill_to_address: document.bill_to_address,
    notes: document.notes,
  }
}

/** A field that the server derives from a percentage or from net terms is undefined. */
export function toDocumentBody(values: DocumentFormValues) {
  const { discount_percent, deposit_percent, terms } = values
  const hasDepositAmount = Boolean(values.deposit_cents || deposit_percent)
  return {
    client_id: values.client_id,
    line_items: values.line_items.map((line, sort) => ({ ...line, sort })),
    discount_cents: discount_percent ? undefined : (values.discount_cents ?? 0),
    discount_rate_bp: discount_percent ? toBasisPoints(discount_percent) : null,
    tax_rate_bp: toBasisPoints(values.tax_percent ?? 0),
    deposit_cents: deposit_percent ? undefined : (values.deposit_cents ?? 0),
    deposit_percent: deposit_percent || null,
    deposit_due_date: hasDepositAmount ? values.deposit_due_date : null,
    net_days: terms === CUSTOM_DUE_DATE ? null : terms,
    due_date: terms === CUSTOM_DUE_DATE ? values.due_date : undefined,
    issue_date: values.issue_date,
    expiry_date: values.expiry_date,
    po_number: values.po_number.trim(),
    bill_to_name: values.bill_to_name.trim(),
    bill_to_address: values.bill_to_address.trim(),
    notes: values.notes.trim(),
  }
}
