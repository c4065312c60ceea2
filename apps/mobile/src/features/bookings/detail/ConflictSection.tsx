import { router } from 'expo-router'

import type { Booking } from '@/api/generated'
import { Banner } from '@/components'
import { useFormatters } from '@/formatting/useFormatters'

import { describeWork } from '../bookingText'
import { useBookingConflicts } from '../conflicts/useBookingConflicts'

type Props = { booking: Booking }

export function ConflictSection({ booking }: Props) {
  const format = useFormatters()
  const { conflicts } = useBookingConflicts(booking)

  return conflicts.map((other) => (
    <Banner
      key={other.id}
      tone="danger"
      icon="alert-circle"
      title={`Overlaps ${other.client.name}`}
      message={`${format.formatTimeRange(other.start_at, other.end_at)} · ${describeWork(other)}`}
      onPress={() => router.push(`/bookings/${other.id}`)}
    />
  ))
}
