// Connects the plan to a booking, its stored timeline and the business's time zone.
import type {
  Booking,
  BookingUpdate,
  BridalSettings,
  Timeline,
  TimelineEntry,
} from '@/api/generated'
import { findLead, listMemberItems } from '@/features/party/members'
import { addMinutesToInstant, getMinutesBetween, toInstant, toWallClock } from '@/formatting/time'

import { buildPlan, toAssignments, toEntries, type Plan } from './plan'
import { assignPeople, MAX_ARTIST_COUNT, type Assignments, type Task } from './tasks'

export type TimelineOptions = Pick<
  Timeline,
  'artist_names' | 'setup_min' | 'touch_up_min' | 'earliest_arrival_min' | 'ceremony_min'
>

/** What the artist decides. The plan follows from it and from the booking's party. */
export type TimelineDraft = { options: TimelineOptions; readyBy: string; assignments: Assignments }

export function toDraft(booking: Booking, timeline: Timeline): TimelineDraft {
  const { artist_names, setup_min, touch_up_min, earliest_arrival_min, ceremony_min } = timeline
  return {
    options: { artist_names, setup_min, touch_up_min, earliest_arrival_min, ceremony_min },
    readyBy: booking.end_at,
    assignments: toAssignments(timeline.entries, artist_names.length),
  }
}

function setArtistCount(draft: TimelineDraft, artistCount: number): TimelineDraft {
  const artist_names = resizeArtistNames(draft.options.artist_names, artistCount)
  return { ...draft, options: { ...draft.options, artist_names } }
}

export function resizeArtistNames(names: string[], artistCount: number): string[] {
  return Array.from({ length: artistCount }, (_, index) => names[index] ?? `Artist ${index + 1}`)
}

/** A first draft, with the fewest artists who need not come before the earliest arrival. */
export function createDraft(
  booking: Booking,
  settings: BridalSettings,
  artistName: string,
  timeZone: string,
): TimelineDraft {
  const { setup_min, touch_up_min, earliest_arrival_min } = settings
  const artist_names = [artistName.trim().split(/\s+/)[0] || 'Artist 1']
  const soloDraft = {
    options: { artist_names, setup_min, touch_up_min, earliest_arrival_min, ceremony_min: null },
    readyBy: booking.end_at,
    assignments: [],
  }
  const drafts = Array.from({ length: MAX_ARTIST_COUNT }, (_, index) =>
    setArtistCount(soloDraft, index + 1),
  )
  const shortfalls = drafts.map((draft) => planBooking(booking, draft, timeZone).shortfallMin)
  return drafts[shortfalls.indexOf(Math.min(...shortfalls))] ?? soloDraft
}

export function planBooking(booking: Booking, draft: TimelineDraft, timeZone: string): Plan {
  const { options, readyBy } = draft
  const { date } = toWallClock(readyBy, timeZone)
  const toOffset = (minuteOfDay: number) =>
    getMinutesBetween(readyBy, toInstant(date, minuteOfDay, timeZone))
  const lead = findLead(booking)

  const people = booking.party_members.map((member): Task => ({
    memberId: member.id,
    durationMin: listMemberItems(booking, member).reduce((sum, item) => sum + item.duration_min, 0),
    readyByMin: Math.min(0, member.ready_by_min === null ? 0 : toOffset(member.ready_by_min)),
    isLead: member === lead,
  }))
  const bookedPeople = people.filter((person) => person.durationMin > 0)
  return buildPlan(assignPeople(bookedPeople, options.artist_names.length, draft.assignments), {
    setupMin: options.setup_min,
    touchUpMin: options.touch_up_min,
    earliestArrivalMin: toOffset(options.earliest_arrival_min),
  })
}

export function hasPeople(plan: Plan): boolean {
  return plan.schedules.flat().some((task) => task.memberId !== null)
}

/** Makes the booking run from the arrival to the ready-by time. Empty if it already does. */
export function getSpanPatch(
  booking: Booking,
  { readyBy }: TimelineDraft,
  plan: Plan,
): BookingUpdate {
  const start_at = addMinutesToInstant(readyBy, plan.arrivalMin)
  const isUnchanged =
    booking.custom_duration_min === -plan.arrivalMin &&
    getMinutesBetween(booking.start_at, start_at) === 0
  return isUnchanged || !hasPeople(plan) ? {} : { start_at, end_at: readyBy }
}

export function toTimelineValues({ options }: TimelineDraft, plan: Plan) {
  return { ...options, entries: toEntries(plan) }
}

function serializeEntries(entries: TimelineEntry[]): string {
  return entries
    .map((entry) =>
      [entry.party_member_id, entry.artist_index, entry.offset_min, entry.duration_min].join(),
    )
    .join(';')
}

/** Whether the party or the booking's times changed after `timeline` was saved. */
export function isOutdated(booking: Booking, timeline: Timeline, timeZone: string): boolean {
  const draft = toDraft(booking, timeline)
  const plan = planBooking(booking, draft, timeZone)
  return (
    serializeEntries(toEntries(plan)) !== serializeEntries(timeline.entries) ||
    'start_at' in getSpanPatch(booking, draft, plan)
  )
}
