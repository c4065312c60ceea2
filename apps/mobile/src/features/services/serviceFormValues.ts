import { z } from 'zod'

import type { Service } from '@/api/generated'
import { zService } from '@/api/generated/zod.gen'

const MINUTES_PER_DAY = 1440
const MAX_PRICE_CENTS = 1e12

export const serviceNameSchema = z
  .string()
  .trim()
  .min(1, 'Name this service')
  .max(200, 'Use 200 characters or fewer')

export const durationSchema = z
  .number('Enter how long it takes')
  .min(1, 'Enter how long it takes')
  .max(MINUTES_PER_DAY, 'A service lasts at most 24 hours')

export const priceSchema = z.number().max(MAX_PRICE_CENTS, 'That amount is too large').nullable()

/** The field names are the API's. */
export const serviceFormSchema = z
  .object({
    name: serviceNameSchema,
    description: z.string().max(20_000, 'Use 20,000 characters or fewer'),
    duration_min: durationSchema,
    buffer_min: z.number().max(MINUTES_PER_DAY, 'A buffer lasts at most 24 hours').nullable(),
    price_type: zService.shape.price_type,
    price_cents: priceSchema,
    deposit_type: zService.shape.deposit_type,
    deposit_value: z.number().nullable(),
    visible: z.boolean(),
    offered_at: zService.shape.offered_at,
    is_add_on: z.boolean(),
    intake_form_id: z.string().nullable(),
    patch_test_lead_h: z.number().nullable(),
  })
  .superRefine(({ price_type, price_cents, deposit_type, deposit_value }, context) => {
    if (price_type === 'quote') return
    const addIssue = (name: string, message: string) =>
      context.addIssue({ code: 'custom', path: [name], message })
    const deposit = deposit_value ?? 0

    if (price_cents === null) addIssue('price_cents', 'Enter a price, or 0 if it’s free')
    if (deposit_type === 'percent' && (deposit < 1 || deposit > 100)) {
      addIssue('deposit_value', 'Enter a percentage from 1 to 100')
    }
    if (deposit_type === 'fixed' && deposit === 0) addIssue('deposit_value', 'Enter the deposit')
    if (deposit_type === 'fixed' && price_cents !== null && deposit > price_cents) {
      addIssue('deposit_value', 'The deposit can’t be more than the price')
    }
  })

export type ServiceFormValues = z.input<typeof serviceFormSchema>

export function toServiceFormValues(service: Service): ServiceFormValues {
  return {
    name: service.name,
    description: service.description,
    duration_min: service.duration_min,
    buffer_min: service.buffer_min,
    price_type: service.price_type,
    price_cents: service.price_cents,
    deposit_type: service.deposit_type,
    deposit_value: service.deposit_value,
    visible: service.visible,
    offered_at: service.offered_at,
    is_add_on: service.is_add_on,
    intake_form_id: service.intake_form_id,
    patch_test_lead_h: service.patch_test_lead_h,
  }
}

/** A quote-only service has no price and no deposit, whatever the hidden fields hold. */
export function toServiceBody(values: ServiceFormValues) {
  const isQuoteOnly = values.price_type === 'quote'
  const depositType = isQuoteOnly ? 'none' : values.deposit_type
  const hasDepositValue = depositType === 'percent' || depositType === 'fixed'
  return {
    ...values,
    name: values.name.trim(),
    buffer_min: values.buffer_min ?? 0,
    price_cents: isQuoteOnly ? null : values.price_cents,
    deposit_type: depositType,
    deposit_value: hasDepositValue ? (values.deposit_value ?? 0) : 0,
  }
}

export type ServiceBody = ReturnType<typeof toServiceBody>
