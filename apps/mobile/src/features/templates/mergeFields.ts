import type { TemplatePreview } from '@/api/generated'

export type MergeField = TemplatePreview['missing_fields'][number]
export type TextSelection = { start: number; end: number }

/** "{client_name}". Double braces are ordinary text. */
const MERGE_FIELD_PATTERN = /(?<!\{)\{([A-Za-z][A-Za-z0-9_ ]*)\}(?!\})/g

/** `source` says where the artist sets the value. */
export const MERGE_FIELDS: Record<MergeField, { label: string; source: string }> = {
  client_name: { label: 'Client name', source: 'the client’s profile' },
  event_date: { label: 'Event date', source: 'a booking' },
  start_time: { label: 'Start time', source: 'a booking' },
  end_time: { label: 'End time', source: 'a booking' },
  location: { label: 'Location', source: 'the booking’s address' },
  services: { label: 'Services', source: 'a booking' },
  total: { label: 'Total', source: 'a quote, an invoice or the booked prices' },
  deposit: { label: 'Deposit', source: 'a quote or invoice with a deposit, or the one link' },
  balance: { label: 'Balance after deposit', source: 'a quote, an invoice or the booked prices' },
  business_name: { label: 'Business name', source: 'your business profile' },
  artist_name: { label: 'Your name', source: 'your business profile' },
  cancellation_policy: { label: 'Cancellation policy', source: 'your policies' },
  deposit_policy: { label: 'Deposit policy', source: 'your policies' },
  travel_policy: { label: 'Travel policy', source: 'your policies' },
  today: { label: 'Today’s date', source: 'the day you send it' },
}

export function listUnknownMergeFields(body: string): string[] {
  const names = [...body.matchAll(MERGE_FIELD_PATTERN)].map(([, name = '']) => name)
  return [...new Set(names)].filter((name) => !Object.hasOwn(MERGE_FIELDS, name))
}

export function describeUnknownFields(names: string[]): string {
  const fields = names.map((name) => `{${name}}`).join(', ')
  return `${fields} ${names.length === 1 ? 'isn’t a merge field' : 'aren’t merge fields'}.`
}

/** Replaces `selection` with the field, and returns the body and the index after the field. */
export function insertMergeField(body: string, selection: TextSelection, field: MergeField) {
  const head = `${body.slice(0, selection.start)}{${field}}`
  return { body: head + body.slice(selection.end), cursorIndex: head.length }
}
