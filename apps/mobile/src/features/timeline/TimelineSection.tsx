import { router } from 'expo-router'

import type { Booking, Timeline } from '@/api/generated'
import { useTimelineQuery } from '@/api/timelines'
import { Badge, ListCard, ListItem } from '@/components'
import { formatCount } from '@/formatting/text'
import { useFormatters } from '@/formatting/useFormatters'

import { isOutdated, planBooking, toDraft } from './draft'
import { OnTheDayRow, useIsUnderway } from './OnTheDayRow'

type Props = { booking: Booking }

export function TimelineSection({ booking }: Props) {
  const format = useFormatters()
  const timeline = useTimelineQuery(booking).data
  const isUnderway = useIsUnderway(booking)
  if (booking.kind !== 'party') return null

  const summary = timeline
    ? `Ready by ${format.formatTime(booking.end_at)} · ${formatCount(timeline.artist_names.length, 'artist')}`
    : 'Work back from the ready-by time'

  return (
    <ListCard>
      <ListItem
        icon="time-outline"
        title={timeline === null ? 'Plan the timeline' : 'Timeline'}
        subtitle={summary}
        trailing={timeline && <TimelineWarning booking={booking} timeline={timeline} />}
        onPress={() => router.push(`/bookings/${booking.id}/timeline`)}
      />
      {timeline && isUnderway && <OnTheDayRow booking={booking} timeline={timeline} />}
    </ListCard>
  )
}

function TimelineWarning({ booking, timeline }: Props & { timeline: Timeline }) {
  const { timeZone } = useFormatters()
  if (isOutdated(booking, timeline, timeZone)) return <Badge tone="warning" label="Update" />
  const { shortfallMin } = planBooking(booking, toDraft(booking, timeline), timeZone)
  return shortfallMin > 0 ? <Badge tone="danger" label="Doesn’t fit" /> : null
}
