import { toEpochMs } from '@/formatting/time'
import { makeBooking, makeInstant } from '@test/factories'

import { buildAgenda, describeCountdown } from './agenda'

const today = {
  startMs: toEpochMs(makeInstant('00:00')),
  endMs: toEpochMs(makeInstant('00:00', 1)),
}

function makeDate(time: string) {
  return new Date(makeInstant(time))
}

test('the next job is the first confirmed booking that has not ended', () => {
  const ended = makeBooking({ start_at: makeInstant('08:00') })
  const later = makeBooking({ start_at: makeInstant('14:00') })

  expect(buildAgenda([ended, later], today, makeDate('10:00')).nextJob).toBe(later)
})

test('a checked-in job stays the next job when it overruns past midnight', () => {
  const overrun = makeBooking({ start_at: makeInstant('22:00', -1), status: 'checked_in' })
  const later = makeBooking({ start_at: makeInstant('14:00') })

  expect(buildAgenda([overrun, later], today, makeDate('01:00')).nextJob).toBe(overrun)
})

test('a check-in that was left open days ago is not the next job', () => {
  const stale = makeBooking({ start_at: makeInstant('10:00', -3), status: 'checked_in' })

  expect(buildAgenda([stale], today, makeDate('10:00')).nextJob).toBeUndefined()
})

test('requests and cancelled bookings are not among today’s bookings', () => {
  const request = makeBooking({ start_at: makeInstant('10:00'), status: 'requested' })
  const cancelled = makeBooking({ start_at: makeInstant('12:00'), status: 'cancelled' })

  expect(buildAgenda([request, cancelled], today, makeDate('08:00')).todayBookings).toEqual([])
})

test('the countdown gives the time until the start', () => {
  const job = makeBooking({ start_at: makeInstant('08:00') })

  expect(describeCountdown(job, makeDate('07:38'))).toBe('Next job · in 22 min')
})
