import { router } from 'expo-router'

import type { Booking } from '@/api/generated'
import { ListCard, ListItem } from '@/components'
import { formatCount } from '@/formatting/text'
import { useFormatters } from '@/formatting/useFormatters'

import { describeRule } from './recurrence'
import { useSeries } from './useSeries'

type Props = { booking: Booking }

export function SeriesSection({ booking }: Props) {
  const format = useFormatters()
  const { series, followingBookings } = useSeries(booking)
  const lastBooking = followingBookings.at(-1)
  if (!series) return null

  return (
    <ListCard>
      <ListItem
        icon="sync-outline"
        title={describeRule(series)}
        subtitle={
          lastBooking
            ? `${formatCount(followingBookings.length, 'more visit')}, until ${format.formatDate(lastBooking.start_at, 'full')}`
            : 'No more visits after this one'
        }
        onPress={() => router.push(`/bookings/${booking.id}/series`)}
      />
    </ListCard>
  )
}
