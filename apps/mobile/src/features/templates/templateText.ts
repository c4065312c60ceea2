import type { FormField } from '@/api/generated'
import type { TemplateContent, TemplateType } from '@/api/templates'
import type { IconName } from '@/components'
import { formatCount } from '@/formatting/text'

export type ProfileField = NonNullable<FormField['profile_field']>

export const TEMPLATE_TYPES: Record<
  TemplateType,
  { noun: string; plural: string; icon: IconName }
> = {
  contract: { noun: 'contract', plural: 'Contracts', icon: 'document-text-outline' },
  intake: { noun: 'intake form', plural: 'Intake forms', icon: 'clipboard-outline' },
}

export const FIELD_TYPE_LABELS: Record<FormField['type'], string> = {
  text: 'Text',
  date: 'Date',
  choice: 'Choice',
  checkbox: 'Checkbox',
}

export const PROFILE_FIELD_LABELS: Record<ProfileField, string> = {
  allergies: 'Allergies',
  skin_type: 'Skin type',
  undertone: 'Undertone',
  skin_notes: 'Skin notes',
  preferences: 'Preferences',
  phone: 'Phone',
  address: 'Address',
  photo_consent: 'Photo consent',
}

export function describeTemplate({ type, body, fields }: TemplateContent): string {
  if (type === 'intake') return formatCount(fields.length, 'question')
  return formatCount(body.split(/\s+/).filter(Boolean).length, 'word')
}

export function describeField({ type, multiple, required, profile_field }: FormField): string {
  const parts = [
    type === 'choice' && multiple ? 'Several choices' : FIELD_TYPE_LABELS[type],
    required && 'Required',
    profile_field && `Fills ${PROFILE_FIELD_LABELS[profile_field].toLowerCase()}`,
  ]
  return parts.filter(Boolean).join(' · ')
}
