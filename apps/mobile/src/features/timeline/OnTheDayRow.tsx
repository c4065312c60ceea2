import { router } from 'expo-router'

import type { Booking, Timeline } from '@/api/generated'
import { ListItem } from '@/components'
import { useFormatters } from '@/formatting/useFormatters'

import { listAppointments } from './progress'

export function useIsUnderway({ status, end_at }: Booking): boolean {
  const format = useFormatters()
  const isToday = format.toWallClock(end_at).date === format.getToday()
  return status === 'checked_in' || (status === 'confirmed' && isToday)
}

type Props = { booking: Booking; timeline: Timeline }

/** Shows only on the day of the party. */
export function OnTheDayRow({ booking, timeline }: Props) {
  const isUnderway = useIsUnderway(booking)
  if (!isUnderway) return null

  const appointments = listAppointments(booking, timeline)
  const remaining = appointments.filter(({ member }) => member.finished_at === null)
  const progress = `${appointments.length - remaining.length} of ${appointments.length} ready`

  return (
    <ListItem
      icon="checkmark-done-outline"
      title="On the day"
      subtitle={remaining[0] ? `${progress} · ${remaining[0].member.name} is up` : progress}
      onPress={() => router.push(`/bookings/${booking.id}/on-the-day`)}
    />
  )
}
