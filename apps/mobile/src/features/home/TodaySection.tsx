import { ListCard, SectionHeader } from '@/components'
import { BookingRow } from '@/features/bookings/BookingRow'

import { useAgendaQuery } from './useAgendaQuery'

export function TodaySection() {
  const agenda = useAgendaQuery().data
  const bookings = agenda?.todayBookings.filter((booking) => booking !== agenda.nextJob) ?? []
  if (bookings.length === 0) return null

  return (
    <>
      <SectionHeader
        title={agenda?.nextJob ? 'Also today' : 'Today'}
        detail={bookings.length === 1 ? '1 booking' : `${bookings.length} bookings`}
      />
      <ListCard>
        {bookings.map((booking) => (
          <BookingRow key={booking.id} booking={booking} />
        ))}
      </ListCard>
    </>
  )
}
