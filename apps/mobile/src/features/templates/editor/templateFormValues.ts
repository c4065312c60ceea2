import { z } from 'zod'

import type { FormField } from '@/api/generated'
import { zFormField } from '@/api/generated/zod.gen'

import { PROFILE_FIELD_LABELS, type ProfileField } from '../templateText'

export const MAX_FIELD_COUNT = 200
const MAX_OPTION_COUNT = 50
const MAX_NAME_LENGTH = 200

export const templateSchema = z
  .object({
    type: z.enum(['contract', 'intake']),
    title: z.string().trim().min(1, 'Give it a title').max(200, 'Use 200 characters or fewer'),
    body: z.string().max(100_000, 'Use 100,000 characters or fewer'),
    fields: z.array(z.unknown()),
  })
  .refine(({ type, body }) => type !== 'contract' || body.trim() !== '', {
    path: ['body'],
    message: 'Write or paste your terms',
  })
  .refine(({ type, fields }) => type !== 'intake' || fields.length > 0, {
    path: ['fields'],
    message: 'Add at least one question',
  })

/** A field as its sheet edits it: the options are lines of one text. */
export type FieldValues = Omit<FormField, 'options'> & { optionsText: string }

function parseOptions(optionsText: string): string[] {
  return [...new Set(optionsText.split('\n').map((line) => line.trim()))].filter(Boolean)
}

function findOptionsError(optionsText: string): string | undefined {
  const options = parseOptions(optionsText)
  if (options.length < 2) return 'Add at least two options, one per line'
  if (options.length > MAX_OPTION_COUNT) return `Use ${MAX_OPTION_COUNT} options or fewer`
  if (options.some((option) => option.length > MAX_NAME_LENGTH)) {
    return `Keep each option to ${MAX_NAME_LENGTH} characters`
  }
  return undefined
}

export const fieldSchema = z
  .object({
    label: z.string().trim().min(1, 'Write the question').max(500, 'Use 500 characters or fewer'),
    type: zFormField.shape.type,
    optionsText: z.string(),
  })
  .superRefine(({ type, optionsText }, context) => {
    const message = type === 'choice' ? findOptionsError(optionsText) : undefined
    if (message) context.addIssue({ code: 'custom', path: ['optionsText'], message })
  })

export function listProfileFields(type: FormField['type']): ProfileField[] {
  if (type === 'date') return []
  const names = Object.keys(PROFILE_FIELD_LABELS) as ProfileField[]
  return names.filter((name) => (name === 'photo_consent') === (type === 'checkbox'))
}

export function toFieldValues({ options, ...field }: FormField): FieldValues {
  return { ...field, optionsText: options.join('\n') }
}

/** Drops the settings that the chosen type does not have. */
export function toFormField({ optionsText, ...values }: FieldValues): FormField {
  const isChoice = values.type === 'choice'
  return {
    ...values,
    label: values.label.trim(),
    options: isChoice ? parseOptions(optionsText) : [],
    multiple: isChoice && values.multiple,
    profile_field:
      listProfileFields(values.type).find((name) => name === values.profile_field) ?? null,
  }
}
