import { router } from 'expo-router'

import type { Booking } from '@/api/generated'
import { useTimelineQuery } from '@/api/timelines'
import { ListItem } from '@/components'
import { useFormatters } from '@/formatting/useFormatters'

import { listAppointments } from './progress'

export function useIsUnderway({ status, end_at }: Booking): boolean {
  const format = useFormatters()
  const isToday = format.toWallClock(end_at).date === format.getToday()
  return status === 'checked_in' || (status === 'confirmed' && isToday)
}

type Props = { booking: Booking }

/** Shows only on the day of a party that has a timeline. */
export function OnTheDayRow({ booking }: Props) {
  const timeline = useTimelineQuery(booking).data
  const isUnderway = useIsUnderway(booking)
  if (!timeline || !isUnderway) return null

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
