import { z } from 'zod'

import type { Business } from '@/api/generated'
import { zBusiness } from '@/api/generated/zod.gen'
import { emailSchema } from '@/features/auth/credentialFields'
import { toBasisPoints, toPercent } from '@/features/documents/documentText'
import { foldText } from '@/formatting/textMatching'

export const MAX_SLUG_LENGTH = 60

export const slugSchema = z
  .string()
  .min(3, 'Use at least 3 letters or numbers')
  .max(MAX_SLUG_LENGTH, `Use ${MAX_SLUG_LENGTH} characters or fewer`)
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Use a–z and numbers, with single hyphens between words')

export const businessFormSchema = z.object({
  name: z.string().trim().min(1, 'Enter your business name'),
  artist_name: z.string().trim(),
  slug: slugSchema,
  tagline: z.string().trim(),
  brand_color: z.string(),
  logo_media_id: z.string().nullable(),
  work_types: zBusiness.shape.work_types,
  contact_email: z.string().refine((text) => !text.trim() || emailSchema.safeParse(text).success, {
    error: 'That doesn’t look like an email',
  }),
  phone: z.string().trim(),
  address: z.string().trim(),
  country: z.string().min(1, 'Choose your country'),
  currency: z.string().min(1, 'Choose your currency'),
  timezone: z.string().min(1, 'Choose your time zone'),
  tax_percent: z.number().max(100, 'Enter a rate from 0 to 100').nullable(),
})

export type BusinessFormValues = z.input<typeof businessFormSchema>

export function toBusinessFormValues(business: Business): BusinessFormValues {
  return {
    name: business.name,
    artist_name: business.artist_name,
    slug: business.slug,
    tagline: business.tagline,
    brand_color: business.brand_color,
    logo_media_id: business.logo_media_id,
    work_types: business.work_types,
    contact_email: business.contact_email ?? '',
    phone: business.phone ?? '',
    address: business.address,
    country: business.country,
    currency: business.currency,
    timezone: business.timezone,
    tax_percent: toPercent(business.tax_rate_bp),
  }
}

export function toBusinessBody(values: BusinessFormValues) {
  const { tax_percent, contact_email, phone, ...fields } = businessFormSchema.parse(values)
  return {
    ...fields,
    contact_email: contact_email.trim() || null,
    phone: phone || null,
    tax_rate_bp: toBasisPoints(tax_percent ?? 0),
  }
}

/** 'Zoë’s Glam & Co.' gives 'zoes-glam-co'. */
export function suggestSlug(businessName: string): string {
  return foldText(businessName.replace(/['’]/g, ''))
    .replace(/[^a-z0-9]+/g, '-')
    .slice(0, MAX_SLUG_LENGTH)
    .replace(/^-|-$/g, '')
}
