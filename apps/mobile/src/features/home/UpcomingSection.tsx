import { router } from 'expo-router'

import { ListCard, SectionHeader } from '@/components'
import { BookingRow } from '@/features/bookings/BookingRow'

import { useAgendaQuery } from './useAgendaQuery'

const MAX_ROW_COUNT = 3

export function UpcomingSection() {
  const bookings = useAgendaQuery().data?.upcomingBookings ?? []
  if (bookings.length === 0) return null

  return (
    <>
      <SectionHeader
        title="Coming up"
        action={{
          label: 'See all',
          accessibilityLabel: 'See all bookings',
          onPress: () => router.navigate('/calendar'),
        }}
      />
      <ListCard>
        {bookings.slice(0, MAX_ROW_COUNT).map((booking) => (
          <BookingRow key={booking.id} booking={booking} showDate />
        ))}
      </ListCard>
    </>
  )
}
