import { router } from 'expo-router'

import { isHold } from '@/api/bookingRules'
import { useBookingDocumentsQuery } from '@/api/documents'
import type { Booking } from '@/api/generated'
import { Banner } from '@/components'

import { openNewDocument } from './openNewDocument'

type Props = { booking: Booking }

/** The next step of a request whose client waits for a price: writing the quote, or sending it. */
export function QuoteRequestNotice({ booking }: Props) {
  const documents = useBookingDocumentsQuery(booking.id).data?.filter(
    ({ status }) => status !== 'void',
  )
  if (booking.status !== 'requested' || isHold(booking) || !documents) return null

  const [firstDocument] = documents
  if (!firstDocument && booking.items.some(({ price_cents }) => price_cents === null)) {
    return (
      <Banner
        tone="warning"
        icon="document-text-outline"
        title="They’re waiting for a price"
        message="Write a quote and send it"
        onPress={() => openNewDocument('quote', { booking_id: booking.id })}
      />
    )
  }
  if (firstDocument?.type === 'quote' && documents.every(({ status }) => status === 'draft')) {
    return (
      <Banner
        tone="warning"
        icon="document-text-outline"
        title="They don’t have your quote yet"
        message="Check it and send it"
        onPress={() => router.push(`/documents/${firstDocument.id}`)}
      />
    )
  }
  return null
}
