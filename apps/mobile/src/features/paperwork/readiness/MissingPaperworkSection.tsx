import { router } from 'expo-router'
import { useState } from 'react'

import { usePrefetchedBookingsQuery } from '@/api/prefetch'
import { useUpcomingReadinessQuery } from '@/api/readiness'
import { Badge, ListCard, ListItem, SectionHeader } from '@/components'
import { addDaysToDate } from '@/formatting/time'
import { useFormatters } from '@/formatting/useFormatters'

import { listMissingLabels } from './readinessText'

const FLAGGED_DAY_COUNT = 14
const COLLAPSED_ROW_COUNT = 3

/** Home's list of the coming jobs that have something missing. */
export function MissingPaperworkSection() {
  const format = useFormatters()
  const bookings = usePrefetchedBookingsQuery().data ?? []
  const readiness = useUpcomingReadinessQuery().data ?? []
  const [isExpanded, setIsExpanded] = useState(false)
  const itemsByBookingId = new Map(readiness.map(({ id, items }) => [id, items]))
  const today = format.getToday()
  const lastDate = addDaysToDate(today, FLAGGED_DAY_COUNT)

  const jobs = bookings
    .filter(({ status }) => status === 'requested' || status === 'confirmed')
    .map((booking) => ({
      booking,
      date: format.toWallClock(booking.start_at).date,
      labels: listMissingLabels(itemsByBookingId.get(booking.id) ?? []),
    }))
    .filter(({ date, labels }) => labels.length > 0 && date >= today && date <= lastDate)
  if (jobs.length === 0) return null
  const visibleJobs = isExpanded ? jobs : jobs.slice(0, COLLAPSED_ROW_COUNT)

  return (
    <>
      <SectionHeader title="Missing paperwork" detail={`Next ${FLAGGED_DAY_COUNT} days`} />
      <ListCard>
        {visibleJobs.map(({ booking, date, labels }) => (
          <ListItem
            key={booking.id}
            title={booking.client.name}
            subtitle={labels.join(' · ')}
            trailing={
              <Badge
                tone="warning"
                label={date === today ? 'Today' : format.formatDate(date, 'short')}
              />
            }
            onPress={() => router.push(`/bookings/${booking.id}`)}
          />
        ))}
        {visibleJobs.length < jobs.length && (
          <ListItem
            dense
            title={`See all ${jobs.length}`}
            titleColor="primary"
            showChevron={false}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListCard>
    </>
  )
}
