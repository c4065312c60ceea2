import { useBookingQuery } from '@/api/bookings'
import { useBridalSettingsQuery } from '@/api/bridalSettings'
import { useBusiness } from '@/api/business'
import type { Booking } from '@/api/generated'
import { useTimelineQuery } from '@/api/timelines'
import { CardSkeleton, EmptyState, navigateBack, QueryBoundary, ScreenLayout } from '@/components'
import { BookingBoundary } from '@/features/bookings/BookingBoundary'
import { useFormatters } from '@/formatting/useFormatters'

import { createDraft, toDraft } from './draft'
import { TimelineEditor } from './TimelineEditor'

type Props = { bookingId: string }

export function TimelineScreen({ bookingId }: Props) {
  const bookingQuery = useBookingQuery(bookingId)

  return (
    <BookingBoundary query={bookingQuery} navigationTitle="Timeline">
      {(booking) => <TimelineLoader booking={booking} />}
    </BookingBoundary>
  )
}

function TimelineLoader({ booking }: { booking: Booking }) {
  const { artist_name } = useBusiness()
  const { timeZone } = useFormatters()
  const timelineQuery = useTimelineQuery(booking)
  const settingsQuery = useBridalSettingsQuery()
  const { data: timeline } = timelineQuery
  const { data: settings } = settingsQuery

  const initialDraft = timeline
    ? toDraft(booking, timeline)
    : settings && createDraft(booking, settings, artist_name, timeZone)
  if (timeline !== undefined && initialDraft) {
    return <TimelineEditor booking={booking} timeline={timeline} initialDraft={initialDraft} />
  }
  return (
    <ScreenLayout navigation="back" navigationTitle="Timeline">
      {booking.kind === 'party' ? (
        <QueryBoundary<unknown>
          query={settings ? timelineQuery : settingsQuery}
          skeleton={<CardSkeleton />}
        >
          {() => <CardSkeleton />}
        </QueryBoundary>
      ) : (
        <EmptyState
          motif="calendar"
          title="Timelines are for bridal parties"
          message="Change this booking’s type to plan one."
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      )}
    </ScreenLayout>
  )
}
