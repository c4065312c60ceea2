import { router } from 'expo-router'

import { useBookingQuery } from '@/api/bookings'
import type { Booking } from '@/api/generated'
import { useSeriesBookingsQuery } from '@/api/series'
import {
  Badge,
  Button,
  EmptyState,
  ListCard,
  ListItem,
  QueryBoundary,
  ScreenLayout,
  SectionHeader,
  Text,
} from '@/components'
import { BookingBoundary } from '@/features/bookings/BookingBoundary'
import { describeDate, describeWork } from '@/features/bookings/bookingText'
import { formatCount } from '@/formatting/text'
import { useFormatters } from '@/formatting/useFormatters'
import { useRefreshScreen } from '@/offline/useRefreshScreen'

import { describeRule } from './recurrence'
import { useConflictFinder } from './useConflictFinder'
import { useSeries } from './useSeries'

type Props = { bookingId: string }

export function SeriesScreen({ bookingId }: Props) {
  return (
    <BookingBoundary query={useBookingQuery(bookingId)} navigationTitle="Series">
      {(booking) => <SeriesDetail booking={booking} />}
    </BookingBoundary>
  )
}

function SeriesDetail({ booking }: { booking: Booking }) {
  const { series, upcomingBookings } = useSeries(booking)
  const lastBooking = upcomingBookings.at(-1) ?? booking

  return (
    <ScreenLayout
      navigation="back"
      navigationTitle="Series"
      overline={series && describeRule(series)}
      title={booking.client.name}
      onRefresh={useRefreshScreen()}
      footer={
        <Button
          icon="add"
          label="Add more visits"
          onPress={() => router.push(`/bookings/${lastBooking.id}/repeat`)}
        />
      }
    >
      <QueryBoundary query={useSeriesBookingsQuery()}>
        {() => <VisitList bookings={upcomingBookings} />}
      </QueryBoundary>
    </ScreenLayout>
  )
}

function VisitList({ bookings }: { bookings: Booking[] }) {
  const format = useFormatters()
  const { describeConflict } = useConflictFinder()

  if (bookings.length === 0) {
    return (
      <EmptyState
        motif="calendar"
        title="This series has ended"
        message="Add more visits to carry on at the same time."
      />
    )
  }
  return (
    <>
      <SectionHeader title="Coming up" detail={formatCount(bookings.length, 'visit')} />
      <ListCard>
        {bookings.map((visit) => {
          const conflictText = describeConflict(visit)
          const timeText = format.formatTimeRange(visit.start_at, visit.end_at)
          return (
            <ListItem
              key={visit.id}
              title={describeDate(visit, format)}
              subtitle={conflictText ?? `${timeText} · ${describeWork(visit)}`}
              trailing={
                conflictText && <Badge tone="danger" icon="alert-circle" label="Conflict" />
              }
              onPress={() => router.push(`/bookings/${visit.id}`)}
            />
          )
        })}
      </ListCard>
      <Text variant="small" color="textSecondary" className="text-center">
        Open a visit to change or cancel it.
      </Text>
    </>
  )
}
