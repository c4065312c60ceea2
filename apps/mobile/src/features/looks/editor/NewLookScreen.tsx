import { useBookingQuery } from '@/api/bookings'
import { buildLook, useLookEdits } from '@/api/looks'
import { BookingBoundary } from '@/features/bookings/BookingBoundary'

import { LookForm } from './LookForm'

type Props = { bookingId: string; memberId?: string }

export function NewLookScreen({ bookingId, memberId }: Props) {
  const { createLook } = useLookEdits()
  const owner = { booking_id: bookingId, party_member_id: memberId }

  return (
    <BookingBoundary query={useBookingQuery(bookingId)} navigationTitle="New look">
      {(booking) => (
        <LookForm
          title="New look"
          booking={booking}
          look={buildLook(owner, booking)}
          onSave={(body) => createLook({ ...body, ...owner }, booking)}
        />
      )}
    </BookingBoundary>
  )
}
