import type { Booking } from '@/api/generated'
import { addMinutesToInstant, formatDuration } from '@/formatting/time'
import type { Formatters } from '@/formatting/useFormatters'

import type { TimelineDraft } from './draft'
import type { Plan } from './plan'

const MAX_BADGE_LENGTH = 12

/** A badge shows the whole text or none of it, because a cut-off list could hide an allergy. */
export function abbreviateAllergies(allergies: string): string {
  return allergies.length <= MAX_BADGE_LENGTH && !allergies.includes('\n') ? allergies : 'Allergy'
}

/** Why the plan is impossible, or null if it is possible. */
export function describeShortfall(
  booking: Booking,
  draft: TimelineDraft,
  plan: Plan,
  format: Formatters,
): string | null {
  if (plan.shortfallMin === 0) return null
  const member = booking.party_members.find(({ id }) => id === plan.limitingMemberId)
  const deadlineText =
    member && member.ready_by_min !== null
      ? `${member.name} ready by ${format.formatMinuteOfDay(member.ready_by_min)}`
      : `everyone ready by ${format.formatTime(draft.readyBy)}`
  const arrival = format.formatTime(addMinutesToInstant(draft.readyBy, plan.arrivalMin))
  const earliestArrival = format.formatMinuteOfDay(draft.options.earliest_arrival_min)
  return `To have ${deadlineText} you would arrive at ${arrival}, ${formatDuration(plan.shortfallMin)} before your earliest arrival of ${earliestArrival}.`
}

/** The members who are not in the plan because they have no service. */
export function listUnplannedNames(booking: Booking, plan: Plan): string[] {
  const plannedIds = new Set(plan.schedules.flat().map((task) => task.memberId))
  return booking.party_members.filter(({ id }) => !plannedIds.has(id)).map(({ name }) => name)
}
