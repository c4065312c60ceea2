import { isBlockingStatus } from '@/api/bookingRules'
import { useBridalSettingsQuery } from '@/api/bridalSettings'
import { applyDocumentPatch, isLocked } from '@/api/documentChanges'
import { useBookingDocumentsQuery, useDocumentEdits } from '@/api/documents'
import type { Booking, Document } from '@/api/generated'
import { Alert, useToast } from '@/components'
import { useFormatters } from '@/formatting/useFormatters'

import { listHeadcountChanges } from './pricing'

/** The one open document that bills this party alone: its invoice, or else its quote. */
function findOpenDocument(booking: Booking, documents: Document[]): Document | undefined {
  const activeDocuments = documents.filter(
    ({ status }) => status !== 'void' && status !== 'declined',
  )
  const invoices = activeDocuments.filter(({ type }) => type === 'invoice')
  const [document, ...others] = invoices.length > 0 ? invoices : activeDocuments
  if (!document || others.length > 0 || isLocked(document)) return undefined
  const listsServices = document.line_items.some((line) =>
    booking.items.some((item) => item.name === line.description),
  )
  return listsServices && document.booking_ids.length === 1 ? document : undefined
}

type Props = { booking: Booking }

/** Offers to update the quote or invoice after someone joins or leaves the party. */
export function HeadcountNotice({ booking }: Props) {
  const format = useFormatters()
  const showToast = useToast()
  const settings = useBridalSettingsQuery().data
  const documents = useBookingDocumentsQuery(booking.id).data ?? []
  const { updateDocument } = useDocumentEdits()
  const document =
    booking.kind === 'party' &&
    isBlockingStatus(booking.status) &&
    findOpenDocument(booking, documents)
  if (!document || !settings) return null

  const patch = { line_items: listHeadcountChanges(booking, document, settings) }
  if (patch.line_items.length === 0) return null
  const totalText = format.formatMoney(applyDocumentPatch(document, patch).totals_cents.total)

  return (
    <Alert
      tone="warning"
      title="The party changed."
      message={`With everyone’s services, the ${document.type} comes to ${totalText}.`}
      action={{
        label: `Update ${document.type}`,
        onPress: () => {
          updateDocument(document, patch)
          showToast({ message: `The ${document.type} is now ${totalText}` })
        },
      }}
    />
  )
}
