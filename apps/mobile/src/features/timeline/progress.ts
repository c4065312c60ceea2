// The stored plan as it stands on the day: who is finished, and when the others now start.
import type { Booking, PartyMember, Timeline } from '@/api/generated'
import { addMinutesToInstant, toEpochMs } from '@/formatting/time'

export type Appointment = {
  member: PartyMember
  artistIndex: number
  startAt: string
  endAt: string
}

/** In order of start. The delay shifts everyone who is not finished. */
export function listAppointments(booking: Booking, timeline: Timeline): Appointment[] {
  return timeline.entries
    .flatMap(({ party_member_id, artist_index, offset_min, duration_min }) => {
      const member = booking.party_members.find(({ id }) => id === party_member_id)
      if (!member) return []
      const delayMin = member.finished_at ? 0 : timeline.delay_min
      const startAt = addMinutesToInstant(booking.end_at, offset_min + delayMin)
      const endAt = addMinutesToInstant(startAt, duration_min)
      return [{ member, artistIndex: artist_index ?? 0, startAt, endAt }]
    })
    .sort((left, right) => toEpochMs(left.startAt) - toEpochMs(right.startAt))
}

export function getFinishAt(booking: Booking, timeline: Timeline): string {
  return addMinutesToInstant(booking.end_at, timeline.delay_min)
}

/** The unfinished appointments that now end after the person's own ready-by time. */
export function listLateAppointments(
  appointments: Appointment[],
  toInstant: (minuteOfDay: number) => string,
): Appointment[] {
  return appointments.filter(
    ({ member, endAt }) =>
      member.finished_at === null &&
      member.ready_by_min !== null &&
      toEpochMs(endAt) > toEpochMs(toInstant(member.ready_by_min)),
  )
}
