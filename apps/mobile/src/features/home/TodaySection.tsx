import { findConflicts } from '@/api/bookingRules'
import { ListCard, SectionHeader } from '@/components'
import { BookingRow } from '@/features/bookings/BookingRow'

import { useAgendaQuery } from './useAgendaQuery'

export function TodaySection() {
  const agenda = useAgendaQuery().data
  const todayBookings = agenda?.todayBookings ?? []
  const bookings = todayBookings.filter((booking) => booking !== agenda?.nextJob)
  if (bookings.length === 0) return null

  return (
    <>
      <SectionHeader
        title={agenda?.nextJob ? 'Also today' : 'Today'}
        detail={bookings.length === 1 ? '1 booking' : `${bookings.length} bookings`}
      />
      <ListCard>
        {bookings.map((booking) => (
          <BookingRow
            key={booking.id}
            booking={booking}
            hasConflict={findConflicts(booking, todayBookings).length > 0}
          />
        ))}
      </ListCard>
    </>
  )
}
