import { useState } from 'react'

import { isBlockingStatus } from '@/api/bookingRules'
import { useBookingQuery, useBookingsInRangeQuery } from '@/api/bookings'
import type { Booking } from '@/api/generated'
import {
  Button,
  Card,
  EmptyState,
  ListCard,
  ListSkeleton,
  QueryBoundary,
  ScreenLayout,
  SectionHeader,
  useUnsavedChangesGuard,
} from '@/components'
import { useDueDateOffer } from '@/features/projects/useDueDateOffer'
import { useSaveSeriesPatch } from '@/features/series/useSaveSeriesPatch'
import { toEpochMs } from '@/formatting/time'
import { useFormatters } from '@/formatting/useFormatters'
import { mapQueryResult } from '@/offline/queries'

import { BookingBoundary } from '../BookingBoundary'
import { BookingRow } from '../BookingRow'
import { getMovePatch, moveBooking } from '../conflicts/freeTime'
import { StartFields } from './StartFields'

type Props = { bookingId: string }

export function RescheduleScreen({ bookingId }: Props) {
  const bookingQuery = useBookingQuery(bookingId)

  return (
    <BookingBoundary query={bookingQuery} navigationTitle="Reschedule">
      {(booking) => <RescheduleForm booking={booking} />}
    </BookingBoundary>
  )
}

function RescheduleForm({ booking }: { booking: Booking }) {
  const format = useFormatters()
  const savePatch = useSaveSeriesPatch(booking)
  const offerDueDates = useDueDateOffer(booking)
  const [startAt, setStartAt] = useState(booking.start_at)
  const isMoved = toEpochMs(startAt) !== toEpochMs(booking.start_at)
  const { leaveScreen } = useUnsavedChangesGuard(isMoved)
  const start = format.toWallClock(startAt)

  async function saveStart() {
    if (!(await savePatch(getMovePatch(booking, startAt)))) return
    await offerDueDates(startAt)
    leaveScreen()
  }

  return (
    <ScreenLayout
      navigation="close"
      navigationTitle="Reschedule"
      overline={`Booked for ${format.formatDateTime(booking.start_at)}`}
      title={booking.client.name}
      footer={<Button label="Move booking" disabled={!isMoved} onPress={() => void saveStart()} />}
    >
      <StartFields
        draft={moveBooking(booking, startAt)}
        onChangeDate={(date) => setStartAt(format.toInstant(date, start.minuteOfDay))}
        onChangeTime={(minuteOfDay) => setStartAt(format.toInstant(start.date, minuteOfDay))}
      />
      <OtherBookings date={start.date} bookingId={booking.id} />
    </ScreenLayout>
  )
}

function OtherBookings({ date, bookingId }: { date: string; bookingId: string }) {
  const format = useFormatters()
  const othersQuery = mapQueryResult(useBookingsInRangeQuery(date, date), (bookings) =>
    bookings.filter(({ id, status }) => id !== bookingId && isBlockingStatus(status)),
  )

  return (
    <>
      <SectionHeader title={`Also on ${format.formatDate(date, 'long')}`} />
      <QueryBoundary compact query={othersQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {(others) =>
          others.length === 0 ? (
            <Card>
              <EmptyState compact motif="calendar" title="Nothing else that day" />
            </Card>
          ) : (
            <ListCard>
              {others.map((other) => (
                <BookingRow key={other.id} booking={other} />
              ))}
            </ListCard>
          )
        }
      </QueryBoundary>
    </>
  )
}
