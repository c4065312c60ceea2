import { useBusiness } from '@/api/business'
import { useClientQuery } from '@/api/clients'
import { useDocumentEdits, type DocumentType } from '@/api/documents'
import type { Booking, Project } from '@/api/generated'
import { useInvoiceSettingsQuery } from '@/api/invoiceSettings'
import type { Line } from '@/features/documents/editor/bookingLines'
import { getQuoteExpiryDate } from '@/features/documents/editor/newDraft'
import { useFormatters } from '@/formatting/useFormatters'
import { createId } from '@/offline/ids'

/** Returns a function that queues a draft with the project's billing details and returns its id. */
export function useCreateProjectDocument(project: Project) {
  const format = useFormatters()
  const { tax_rate_bp, currency } = useBusiness()
  const settings = useInvoiceSettingsQuery().data
  const client_id = project.payer_id ?? project.client_id
  const payer = useClientQuery(client_id).data
  const { createDocument } = useDocumentEdits()

  return (type: DocumentType, bookings: [Booking, ...Booking[]], lines: Line[]): string =>
    createDocument(
      {
        type,
        client_id,
        tax_rate_bp,
        booking_ids: bookings.map(({ id }) => id),
        line_items: lines.map((line, sort) => ({ ...line, id: createId(), sort })),
        po_number: project.po_number,
        net_days: project.net_days ?? settings?.default_net_days,
        notes: settings?.default_notes,
        expiry_date: type === 'quote' ? getQuoteExpiryDate(format.getToday()) : null,
      },
      { client: payer ?? bookings[0].client, currency },
    )
}
