import { buildDocument } from '@/api/documentChanges'
import type { Client, Document, DocumentCreate } from '@/api/generated'

type Overrides = Partial<DocumentCreate> & { status?: Document['status'] }

/** A sent invoice of 198.00, unless `overrides` says otherwise. */
export function makeDocument(client: Client, overrides: Overrides = {}): Document {
  const { status = 'sent', ...fields } = overrides
  const line_items = [{ description: 'Event makeup', qty: '1', unit_cents: 19800 }]
  const body = { client_id: client.id, line_items, ...fields }
  return { ...buildDocument(body, { client, currency: 'USD' }), number: 'INV-0042', status }
}
