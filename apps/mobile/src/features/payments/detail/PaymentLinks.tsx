import { router } from 'expo-router'

import { useBookingQuery } from '@/api/bookings'
import type { Payment } from '@/api/generated'
import { Avatar, ListCard, ListItem, Text } from '@/components'
import { useFormatters } from '@/formatting/useFormatters'

type Props = { payment: Payment }

export function PaymentLinks({ payment }: Props) {
  const format = useFormatters()
  const { client_id, client_name, booking_id, document_id, quote_id, provider_ref } = payment
  const booking = useBookingQuery(booking_id ?? undefined).data

  return (
    <>
      <ListCard>
        <ListItem
          leading={<Avatar name={client_name} size={36} />}
          title={client_name}
          subtitle="Client"
          onPress={() => router.push(`/clients/${client_id}`)}
        />
        {booking_id !== null && (
          <ListItem
            icon="calendar-outline"
            title="Booking"
            subtitle={booking && format.formatDateTime(booking.start_at)}
            onPress={() => router.push(`/bookings/${booking_id}`)}
          />
        )}
        {document_id === null ? (
          <ListItem
            icon="receipt-outline"
            title="No invoice yet"
            subtitle="It goes on the next one"
          />
        ) : (
          <ListItem
            icon="receipt-outline"
            title="Invoice"
            subtitle={payment.document_number}
            onPress={() => router.push(`/documents/${document_id}`)}
          />
        )}
        {quote_id !== null && (
          <ListItem
            icon="document-text-outline"
            title="Quote"
            onPress={() => router.push(`/documents/${quote_id}`)}
          />
        )}
      </ListCard>
      {provider_ref !== '' && (
        <Text selectable variant="small" color="textSecondary" className="text-center">
          Reference {provider_ref}
        </Text>
      )}
    </>
  )
}
