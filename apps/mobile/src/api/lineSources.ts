import type { Document, LineItem } from './generated'

/** The invoice among `documents` that bills a record. A draft does; a void invoice does not. */
export function findSourceInvoice(
  documents: Document[],
  sourceType: NonNullable<LineItem['source_type']>,
  sourceId: string,
): Document | undefined {
  return documents.find(
    ({ type, status, line_items }) =>
      type === 'invoice' &&
      status !== 'void' &&
      line_items.some((line) => line.source_type === sourceType && line.source_id === sourceId),
  )
}
