import { buildAvailabilityWindow } from '@/api/availabilityWindows'
import { buildBlockedDate } from '@/api/blockedDates'
import { makeBooking, TEST_TIME_ZONE } from '@test/factories'

import { suggestStart, type Schedule } from './suggestedStart'

const draft = makeBooking()
// Monday 7 June 2027 at 10:10 in TEST_TIME_ZONE, which is UTC-4.
const now = new Date('2027-06-07T14:10:00Z')
const wednesday = buildAvailabilityWindow({ weekday: 3, start_min: 600, end_min: 720 })

function makeSchedule(overrides: Partial<Schedule> = {}): Schedule {
  const schedule = { windows: [], blockedDates: [], bookings: [], timeZone: TEST_TIME_ZONE, now }
  return { ...schedule, ...overrides }
}

test('a start today is on the half hour and at least an hour away', () => {
  expect(suggestStart(draft, null, makeSchedule())).toBe('2027-06-07T15:30:00.000Z')
})

test('the start is in the first window', () => {
  const schedule = makeSchedule({ windows: [wednesday] })

  expect(suggestStart(draft, null, schedule)).toBe('2027-06-09T14:00:00.000Z')
})

test('a blocked date is skipped', () => {
  const blockedDates = [buildBlockedDate({ date: '2027-06-09' })]
  const schedule = makeSchedule({ windows: [wednesday], blockedDates })

  expect(suggestStart(draft, null, schedule)).toBe('2027-06-16T14:00:00.000Z')
})

test('a window without enough free time is skipped', () => {
  const bookings = [makeBooking({ start_at: '2027-06-09T14:30:00Z' })]
  const schedule = makeSchedule({ windows: [wednesday], bookings })

  expect(suggestStart(draft, null, schedule)).toBe('2027-06-16T14:00:00.000Z')
})

test('a chosen date without a window starts at 9:00', () => {
  const schedule = makeSchedule({ windows: [wednesday] })

  expect(suggestStart(draft, '2027-06-13', schedule)).toBe('2027-06-13T13:00:00.000Z')
})
