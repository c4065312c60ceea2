import { z } from 'zod'

import { getFieldErrors } from '@/api/ApiError'
import { getMessageForCode } from '@/api/errorMessages'
import type { Formatters } from '@/formatting/useFormatters'
import type { Refusal } from '@/offline/mutations'
import type { Fields } from '@/offline/patches'

export type TypedValue = { label: string; value: string }

const conflictsSchema = z
  .array(z.object({ client_name: z.string(), start_at: z.string(), end_at: z.string() }))
  .catch([])

const INTERNAL_FIELD_PATTERN = /(^|_)(ids?|kind|sort|deleted|allow_conflict|expected_status)$/
const ENUM_FIELD_PATTERN = /(^|_)(status|type)$/
const FIELD_LABELS: Record<string, string> = { items: 'Services', location_type: 'Where' }
const DATE_PATTERN = /^\d{4}-\d\d-\d\d$/

function formatIdentifier(identifier: string): string {
  const words = identifier.replace(/_/g, ' ')
  return words.charAt(0).toUpperCase() + words.slice(1)
}

/** 'items.0.price_cents' gives 'Price'. */
function formatFieldName(fieldPath: string): string {
  const fieldName = fieldPath.split('.').findLast((part) => !/^\d+$/.test(part)) ?? fieldPath
  return (
    FIELD_LABELS[fieldName] ??
    formatIdentifier(fieldName.replace(/^is_|_(at|bp|cents|id|min)$/, '').replace(/_h$/, '_hours'))
  )
}

function formatNumber(fieldName: string, value: number, format: Formatters): string {
  if (fieldName.endsWith('_cents')) return format.formatMoney(value)
  if (fieldName.endsWith('_bp')) return `${value / 100}%`
  if (/^(start|end)_min$/.test(fieldName)) return format.formatMinuteOfDay(value)
  return fieldName.endsWith('_min') ? `${value} min` : String(value)
}

/** Gives '' for a value that is empty or zero. */
function formatValue(fieldName: string, value: unknown, format: Formatters): string {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No'
  if (!value) return ''
  if (typeof value === 'number') return formatNumber(fieldName, value, format)
  if (typeof value === 'string') {
    const isDate = !Number.isNaN(Date.parse(value))
    if (isDate && fieldName.endsWith('_at')) return format.formatDateTime(value)
    if (isDate && DATE_PATTERN.test(value)) return format.formatDate(value, 'full')
    return ENUM_FIELD_PATTERN.test(fieldName) ? formatIdentifier(value) : value
  }
  if (Array.isArray(value)) {
    const rows = value.map((row) => formatValue(fieldName, row, format))
    return rows.filter(Boolean).join('\n')
  }
  const rowValues = listTypedValues(value as Fields, format)
  return rowValues.map((typedValue) => typedValue.value).join(' · ')
}

/** The values of a mutation's body that the user entered, in the user's terms. */
export function listTypedValues(body: Fields, format: Formatters): TypedValue[] {
  return Object.entries(body)
    .filter(([fieldName]) => !INTERNAL_FIELD_PATTERN.test(fieldName))
    .map(([fieldName, value]) => ({
      label: formatFieldName(fieldName),
      value: formatValue(fieldName, value, format),
    }))
    .filter(({ value }) => value !== '')
}

export function describeRefusal({ code, details }: Refusal, format: Formatters): string {
  if (code === 'reference_not_found') return 'Something it refers to was deleted on another device.'

  const conflicts = conflictsSchema.parse(details.conflicts)
  if (conflicts.length > 0) {
    const descriptions = conflicts.map(
      ({ client_name, start_at, end_at }) =>
        `${client_name}’s booking on ${format.formatDate(start_at)}, ${format.formatTimeRange(start_at, end_at)}`,
    )
    return `It overlaps ${descriptions.join(' and ')}.`
  }
  const fieldNames = new Set(Object.keys(getFieldErrors(details)).map(formatFieldName))
  const fieldHint = fieldNames.size > 0 ? ` Check: ${[...fieldNames].join(', ')}.` : ''
  return getMessageForCode(code) + fieldHint
}
