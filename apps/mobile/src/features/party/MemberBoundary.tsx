import type { ReactNode } from 'react'

import { useBookingQuery } from '@/api/bookings'
import type { Booking, PartyMember } from '@/api/generated'
import { EmptyState, navigateBack, ScreenLayout } from '@/components'
import { BookingBoundary } from '@/features/bookings/BookingBoundary'

export type MemberIds = { bookingId: string; memberId: string }
export type MemberProps = { booking: Booking; member: PartyMember }

type Props = MemberIds & { navigationTitle: string; children: (props: MemberProps) => ReactNode }

/** Shows a whole screen for the loading, missing and error states of one party member. */
export function MemberBoundary({ bookingId, memberId, navigationTitle, children }: Props) {
  const bookingQuery = useBookingQuery(bookingId)

  function renderMember(booking: Booking) {
    const member = booking.party_members.find(({ id }) => id === memberId)
    if (member) return children({ booking, member })
    return (
      <ScreenLayout navigation="back" navigationTitle={navigationTitle}>
        <EmptyState
          motif="clients"
          title="No longer on this booking"
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      </ScreenLayout>
    )
  }

  return (
    <BookingBoundary query={bookingQuery} navigationTitle={navigationTitle}>
      {renderMember}
    </BookingBoundary>
  )
}
