import type { ComponentProps } from 'react'

import type { Booking } from '@/api/generated'
import { ListCard, SectionHeader } from '@/components'

import { HistoryRow } from './HistoryRow'

type Props = ComponentProps<typeof SectionHeader> & { bookings: Booking[] }

export function BookingSection({ bookings, ...header }: Props) {
  if (bookings.length === 0) return null

  return (
    <>
      <SectionHeader {...header} />
      <ListCard>
        {bookings.map((booking) => (
          <HistoryRow key={booking.id} booking={booking} />
        ))}
      </ListCard>
    </>
  )
}
