import { buildBlockedDate } from '@/api/blockedDates'
import { buildBooking } from '@/api/bookingChanges'
import type { Booking } from '@/api/generated'

import { countConflicts, findStartInHour, layOutDay, listAppointments } from './dayLayout'

const DATE = '2027-06-12'
const TIME_ZONE = 'America/New_York'

function makeBooking(time: string, durationMin = 60, values = {}) {
  return buildBooking(
    {
      client_id: 'client',
      start_at: `${DATE}T${time}:00-04:00`,
      items: [{ name: 'Event makeup', duration_min: durationMin, buffer_min: 15 }],
      ...values,
    },
    { findClient: () => undefined, findService: () => undefined },
  )
}

function layOutBookings(bookings: Booking[], date = DATE) {
  return layOutDay(date, bookings, [], TIME_ZONE, () => false)
}

test('positions travel, appointment and buffer in the business time zone', () => {
  const booking = makeBooking('09:00', 60, { travel_before_min: 30, travel_after_min: 20 })

  expect(layOutBookings([booking]).entries[0]).toMatchObject({
    busyStartMin: 510,
    startMin: 540,
    endMin: 600,
    bufferEndMin: 615,
    busyEndMin: 635,
  })
})

test('flags both bookings of a conflict', () => {
  const day = layOutBookings([makeBooking('13:00'), makeBooking('13:30'), makeBooking('16:00')])

  expect(day.entries.map((entry) => entry.hasConflict)).toEqual([true, true, false])
})

test('counts two overlapping bookings as one conflict', () => {
  expect(countConflicts([layOutBookings([makeBooking('13:00'), makeBooking('13:30')])])).toBe(1)
})

test('gives only overlapping bookings separate columns', () => {
  const day = layOutBookings([makeBooking('13:00'), makeBooking('13:30'), makeBooking('16:00')])

  expect(day.entries.map((entry) => [entry.columnIndex, entry.columnCount])).toEqual([
    [0, 2],
    [1, 2],
    [0, 1],
  ])
})

test('continues an overnight booking on the next date', () => {
  expect(layOutBookings([makeBooking('22:00', 240)], '2027-06-13').entries[0]).toMatchObject({
    startMin: 0,
    endMin: 120,
  })
})

test('does not list a buffer past midnight as an appointment', () => {
  expect(listAppointments(layOutBookings([makeBooking('23:00')], '2027-06-13'))).toEqual([])
})

test('omits cancelled bookings', () => {
  expect(layOutBookings([{ ...makeBooking('09:00'), status: 'cancelled' }]).entries).toEqual([])
})

test('starts a tapped hour after the buffer that runs into it', () => {
  expect(findStartInHour(layOutBookings([makeBooking('09:00')]), 10)).toBe(615)
})

test('shows a blocked range on the dates between its ends', () => {
  const blockedDate = buildBlockedDate({ date: '2027-06-10', end_date: '2027-06-14' })

  expect(layOutDay(DATE, [], [blockedDate], TIME_ZONE, () => false).timeOff).toMatchObject([
    { startMin: 0, endMin: 1440 },
  ])
})
