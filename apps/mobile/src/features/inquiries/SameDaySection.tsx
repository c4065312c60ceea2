import { router } from 'expo-router'

import { useBookingsInRangeQuery } from '@/api/bookings'
import type { Inquiry } from '@/api/generated'
import { Alert, ListCard, ListItem, ListSkeleton, QueryBoundary, SectionHeader } from '@/components'
import { BookingRow } from '@/features/bookings/BookingRow'

import { useDayCommitments } from './useDayCommitments'

type Props = { inquiry: Inquiry }

export function SameDaySection({ inquiry }: Props) {
  const dayQuery = useDayCommitments(inquiry, useBookingsInRangeQuery(inquiry.date, inquiry.date))

  return (
    <>
      <SectionHeader title="Also that day" />
      <QueryBoundary compact query={dayQuery} skeleton={<ListSkeleton rowCount={1} />}>
        {({ bookings, blockedDates, inquiries }) =>
          bookings.length + blockedDates.length + inquiries.length === 0 ? (
            <Alert tone="success" message="Nothing else. The day is free." />
          ) : (
            <ListCard>
              {blockedDates.map(({ id, reason }) => (
                <ListItem key={id} icon="moon-outline" title="Time off" subtitle={reason} />
              ))}
              {bookings.map((booking) => (
                <BookingRow key={booking.id} booking={booking} />
              ))}
              {inquiries.map(({ id, name }) => (
                <ListItem
                  key={id}
                  icon="mail-outline"
                  title={name}
                  subtitle="Asked about this day too"
                  onPress={() => router.push(`/inquiries/${id}`)}
                />
              ))}
            </ListCard>
          )
        }
      </QueryBoundary>
    </>
  )
}
