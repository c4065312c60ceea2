import { z } from 'zod'

import type { Client } from '@/api/generated'
import { zClientUpdate } from '@/api/generated/zod.gen'
import { formatPhone } from '@/formatting/phone'

const apiFields = zClientUpdate.shape

/** Applies the API's length limit for a field, with a message in the user's words. */
function limitLength(apiField: z.ZodType) {
  return z
    .string()
    .trim()
    .refine((text) => !text || apiField.safeParse(text).success, 'This is too long to save.')
}

function createEmailField(apiField: z.ZodType) {
  return limitLength(apiField)
    .refine(
      (text) => !text || /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(text),
      'Enter an email like name@example.com.',
    )
    .transform((text) => text.toLowerCase() || null)
}

/** Validates the form's text and converts it to the API's values. */
export const clientFormSchema = z.object({
  name: limitLength(apiFields.name).min(1, 'Enter a name.'),
  phone: limitLength(apiFields.phone).transform((text) => text || null),
  email: createEmailField(apiFields.email),
  address: limitLength(apiFields.address),
  access_notes: limitLength(apiFields.access_notes),
  is_company: z.boolean(),
  billing_contact: limitLength(apiFields.billing_contact),
  billing_email: createEmailField(apiFields.billing_email),
  billing_address: limitLength(apiFields.billing_address),
  allergies: limitLength(apiFields.allergies),
  skin_type: limitLength(apiFields.skin_type),
  undertone: limitLength(apiFields.undertone),
  skin_notes: limitLength(apiFields.skin_notes),
  preferences: limitLength(apiFields.preferences),
  products_used: z
    .string()
    .transform((text) => text.split('\n').flatMap((line) => line.trim() || []))
    .refine(
      (products) => apiFields.products_used.safeParse(products).success,
      'Keep each product to one short line.',
    ),
  private_notes: limitLength(apiFields.private_notes),
})

export type ClientFormValues = z.input<typeof clientFormSchema>
export type ClientFields = z.output<typeof clientFormSchema>

export function toFormValues(client: Client, country: string): ClientFormValues {
  return {
    name: client.name,
    phone: client.phone ? formatPhone(client.phone, country) : '',
    email: client.email ?? '',
    address: client.address,
    access_notes: client.access_notes,
    is_company: client.is_company,
    billing_contact: client.billing_contact,
    billing_email: client.billing_email ?? '',
    billing_address: client.billing_address,
    allergies: client.allergies,
    skin_type: client.skin_type,
    undertone: client.undertone,
    skin_notes: client.skin_notes,
    preferences: client.preferences,
    products_used: client.products_used.join('\n'),
    private_notes: client.private_notes,
  }
}

/** Only the edited fields, so that another device's edits of other fields survive. */
export function pickEditedFields(
  initialValues: ClientFormValues,
  values: ClientFormValues,
): Partial<ClientFields> {
  const isEdited = (name: keyof ClientFormValues) => values[name] !== initialValues[name]
  const fields = Object.entries(clientFormSchema.parse(values))
  return Object.fromEntries(fields.filter(([name]) => isEdited(name as keyof ClientFormValues)))
}
