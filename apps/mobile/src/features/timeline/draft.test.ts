import type { Booking } from '@/api/generated'
import { addMinutesToInstant, toInstant, toWallClock } from '@/formatting/time'
import { makeBridalSettings, makeTimeline, makeWedding, TIME_ZONE } from '@test/bridalFactories'
import { makeClient } from '@test/factories'

import {
  createDraft,
  getSpanPatch,
  isOutdated,
  planBooking,
  resizeArtistNames,
  type TimelineDraft,
} from './draft'
import { insertBreakAfter, moveTask, reassignTask } from './tasks'

const client = makeClient({ name: 'Dana' })

function makeDraft(booking: Booking, artistCount: number): TimelineDraft {
  const draft = createDraft(booking, makeBridalSettings(), 'Maren', TIME_ZONE)
  return {
    ...draft,
    options: { ...draft.options, artist_names: resizeArtistNames([], artistCount) },
  }
}

function formatOffset(booking: Booking, offsetMin: number): string {
  const { minuteOfDay } = toWallClock(addMinutesToInstant(booking.end_at, offsetMin), TIME_ZONE)
  return new Date(minuteOfDay * 60_000).toISOString().slice(11, 16)
}

function getTimes(booking: Booking, draft: TimelineDraft) {
  const { arrivalMin, startMin } = planBooking(booking, draft, TIME_ZONE)
  return { arrival: formatOffset(booking, arrivalMin), start: formatOffset(booking, startMin) }
}

function listNames(booking: Booking, draft: TimelineDraft) {
  return planBooking(booking, draft, TIME_ZONE).schedules.map((tasks) =>
    tasks.map(({ memberId }) => booking.party_members.find(({ id }) => id === memberId)?.name),
  )
}

function setReadyBy(booking: Booking, name: string, ready_by_min: number): Booking {
  const party_members = booking.party_members.map((member) =>
    member.name === name ? { ...member, ready_by_min } : member,
  )
  return { ...booking, party_members }
}

test('one artist arrives at 06:45 and starts at 07:00 for seven people ready by 13:00', () => {
  const booking = makeWedding(client)

  expect(getTimes(booking, makeDraft(booking, 1))).toEqual({ arrival: '06:45', start: '07:00' })
})

test('two artists arrive at 09:30 and start at 09:45 for the same party', () => {
  const booking = makeWedding(client)

  expect(getTimes(booking, makeDraft(booking, 2))).toEqual({ arrival: '09:30', start: '09:45' })
})

test('the bride goes last with the first artist', () => {
  const booking = makeWedding(client)

  expect(listNames(booking, makeDraft(booking, 2))[0]?.at(-1)).toBe('Dana')
})

test('a member with an earlier ready-by time goes first', () => {
  const booking = setReadyBy(makeWedding(client), 'Zuri', 9 * 60)

  expect(listNames(booking, makeDraft(booking, 1))[0]?.[0]).toBe('Zuri')
})

test('an impossible ready-by time names its member and the shortfall', () => {
  const booking = setReadyBy(makeWedding(client), 'Elena', 5 * 60 + 30)

  expect(planBooking(booking, makeDraft(booking, 1), TIME_ZONE)).toMatchObject({
    shortfallMin: 30,
    limitingMemberId: booking.party_members[1]?.id,
  })
})

test('a first draft adds artists until the party fits after the earliest arrival', () => {
  const settings = makeBridalSettings({ earliest_arrival_min: 8 * 60 })

  const { options } = createDraft(makeWedding(client), settings, 'Maren Okafor', TIME_ZONE)

  expect(options.artist_names).toEqual(['Maren', 'Artist 2'])
})

test('a break brings the arrival forward', () => {
  const booking = makeWedding(client)
  const draft = makeDraft(booking, 1)
  const { schedules } = planBooking(booking, draft, TIME_ZONE)

  const assignments = insertBreakAfter(schedules, { artistIndex: 0, taskIndex: 2 })

  expect(getTimes(booking, { ...draft, assignments }).arrival).toBe('06:30')
})

test('the artist’s own order is kept', () => {
  const booking = makeWedding(client, 2)
  const draft = makeDraft(booking, 1)
  const { schedules } = planBooking(booking, draft, TIME_ZONE)

  const assignments = moveTask(schedules, { artistIndex: 0, taskIndex: 2 }, 1)

  expect(listNames(booking, { ...draft, assignments })).toEqual([['Elena', 'Dana', 'Priya']])
})

test('the booking’s span follows a reassignment', () => {
  const booking = makeWedding(client)
  const draft = makeDraft(booking, 2)
  const { schedules } = planBooking(booking, draft, TIME_ZONE)
  const assignments = reassignTask(schedules, { artistIndex: 1, taskIndex: 0 }, 0)

  const patch = getSpanPatch(
    booking,
    draft,
    planBooking(booking, { ...draft, assignments }, TIME_ZONE),
  )

  expect(patch).toEqual({
    start_at: addMinutesToInstant(booking.end_at, -240),
    end_at: booking.end_at,
  })
})

test('durations are elapsed time on the morning that the clocks go forward', () => {
  const booking = { ...makeWedding(client), end_at: toInstant('2027-03-14', 8 * 60, TIME_ZONE) }

  expect(getTimes(booking, makeDraft(booking, 1)).arrival).toBe('00:45')
})

test('a timeline stays current when its booking moves to another day', () => {
  const booking = makeWedding(client)
  const addWeek = (instant: string) => addMinutesToInstant(instant, 7 * 24 * 60)
  const moved = { ...booking, start_at: addWeek(booking.start_at), end_at: addWeek(booking.end_at) }

  expect(isOutdated(moved, makeTimeline(booking), TIME_ZONE)).toBe(false)
})

test('a timeline is outdated after a member leaves', () => {
  const booking = makeWedding(client)
  const smaller = { ...booking, party_members: booking.party_members.slice(0, -1) }

  expect(isOutdated(smaller, makeTimeline(booking), TIME_ZONE)).toBe(true)
})
