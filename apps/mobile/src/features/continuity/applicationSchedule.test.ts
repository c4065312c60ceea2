import { formatDuration, toInstant, toWallClock } from '@/formatting/time'

import { buildSchedule, calculateTurnaround } from './applicationSchedule'

const ZONE = 'America/New_York'
const PLAN = {
  on_set_min: 8 * 60,
  wrap_min: 19 * 60,
  setup_min: 30,
  application_min: 180,
  wardrobe_min: 20,
  removal_min: 45,
}

function formatWallClock(instant: string): string {
  const { date, minuteOfDay } = toWallClock(instant, ZONE)
  return `${date} ${new Date(minuteOfDay * 60_000).toISOString().slice(11, 16)}`
}

function buildDay(date: string, startHour: number, overrides = {}) {
  return buildSchedule({ ...PLAN, ...overrides }, toInstant(date, startHour * 60, ZONE), ZONE)
}

test('on set at 08:00 gives a start at 04:40 and a call at 04:10', () => {
  const { steps } = buildDay('2027-06-15', 7)

  expect(steps.map(({ label, startAt }) => [label, formatWallClock(startAt)])).toEqual([
    ['Call and set-up', '2027-06-15 04:10'],
    ['Application', '2027-06-15 04:40'],
    ['Wardrobe', '2027-06-15 07:40'],
    ['On set', '2027-06-15 08:00'],
    ['Removal', '2027-06-15 19:00'],
  ])
})

test('a wrap at 19:00 plus removal leaves 8 h 25 before the same call', () => {
  const { restMin } = calculateTurnaround(buildDay('2027-06-15', 7), [], ZONE)

  expect(formatDuration(restMin)).toBe('8 h 25 min')
})

test('a booked call on the next day replaces the same call', () => {
  const callTimes = ['2027-06-14', '2027-06-16'].map((date) => toInstant(date, 7 * 60, ZONE))

  const { restMin } = calculateTurnaround(buildDay('2027-06-15', 7), callTimes, ZONE)

  expect(formatDuration(restMin)).toBe('11 h 15 min')
})

test('the night on which the clocks go forward is an hour shorter', () => {
  const { restMin } = calculateTurnaround(buildDay('2027-03-13', 7), [], ZONE)

  expect(formatDuration(restMin)).toBe('7 h 25 min')
})

test('a night shoot keeps its call on the evening before', () => {
  const { callAt, finishAt } = buildDay('2027-06-15', 21, { on_set_min: 60, wrap_min: 6 * 60 })

  expect([callAt, finishAt].map(formatWallClock)).toEqual(['2027-06-15 21:10', '2027-06-16 06:45'])
})
