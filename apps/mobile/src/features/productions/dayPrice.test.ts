import type { Booking, Rates } from '@/api/generated'
import { addMinutesToInstant, toInstant } from '@/formatting/time'
import { TEST_TIME_ZONE } from '@test/factories'
import { makeDay, makeRates } from '@test/productionFactories'

import { calculateCancellationFee, calculateDayPrice, sumOvertimeMin } from './dayPrice'
import { getDayTimes, getTimesSoFar, resolveCall, resolveWrap } from './dayTimes'

function toMinuteOfDay(time: string): number {
  const [hour = 0, minute = 0] = time.split(':').map(Number)
  return hour * 60 + minute
}

type Options = {
  date?: string
  rates?: Partial<Rates>
  day?: Partial<Pick<Booking, 'day_type' | 'meal_break_min'>>
}

function priceDay(call: string, wrap: string, { date = '2027-03-10', rates, day }: Options = {}) {
  const callAt = toInstant(date, toMinuteOfDay(call), TEST_TIME_ZONE)
  const wrapAt = resolveWrap(callAt, toMinuteOfDay(wrap), TEST_TIME_ZONE)
  return calculateDayPrice(makeDay(day), makeRates(rates), { callAt, wrapAt })
}

describe('calculateDayPrice', () => {
  test('07:00 to 20:10 has 480.00 of overtime and an agency fee of 256.00', () => {
    expect(priceDay('07:00', '20:10')).toMatchObject({
      overtime: [
        { durationMin: 120, hourlyCents: 12000 },
        { durationMin: 90, hourlyCents: 16000 },
      ],
      laborCents: 80000 + 48000,
      agencyCents: 25600,
      totalCents: 158600,
    })
  })

  test.each([
    ['17:00', 0],
    ['17:01', 30],
    ['17:30', 30],
    ['17:31', 60],
  ])('a wrap at %s rounds up to %i min of overtime', (wrap, expectedMin) => {
    expect(sumOvertimeMin(priceDay('07:00', wrap))).toBe(expectedMin)
  })

  test('counts the hours after midnight', () => {
    expect(sumOvertimeMin(priceDay('16:00', '04:00'))).toBe(120)
  })

  test('omits the hour that DST skips', () => {
    expect(sumOvertimeMin(priceDay('16:00', '04:00', { date: '2027-03-13' }))).toBe(60)
  })

  test('counts the hour that DST repeats', () => {
    expect(sumOvertimeMin(priceDay('16:00', '04:00', { date: '2027-11-06' }))).toBe(180)
  })

  test('subtracts the unpaid meal break', () => {
    expect(sumOvertimeMin(priceDay('07:00', '19:00', { rates: { meal_break_min: 60 } }))).toBe(60)
  })

  test('prefers the day’s own meal break', () => {
    const options = { rates: { meal_break_min: 60 }, day: { meal_break_min: 0 } }

    expect(sumOvertimeMin(priceDay('07:00', '19:00', options))).toBe(120)
  })

  test('charges a half day overtime after its own hours', () => {
    expect(priceDay('07:00', '13:00', { day: { day_type: 'half' } }).laborCents).toBe(62000)
  })

  test('bills a long half day as a full day', () => {
    expect(priceDay('07:00', '16:00', { day: { day_type: 'half' } })).toMatchObject({
      billedType: 'shoot',
      laborCents: 80000,
    })
  })

  test('gives a travel day no overtime and no kit fee', () => {
    expect(priceDay('05:00', '23:00', { day: { day_type: 'travel' } })).toMatchObject({
      laborCents: 40000,
      kitCents: 0,
    })
  })
})

describe('day times', () => {
  test('a correction replaces the check-in time', () => {
    const day = makeDay({
      checked_in_at: '2027-03-10T12:20:00Z',
      actual_call_at: '2027-03-10T12:00:00Z',
    })

    expect(getDayTimes(day).callAt).toBe('2027-03-10T12:00:00Z')
  })

  test('overtime accrues while the day is under way', () => {
    const day = makeDay({ status: 'checked_in', checked_in_at: '2027-03-10T12:00:00Z' })

    const times = getTimesSoFar(day, new Date('2027-03-10T22:45:00Z'))

    expect(sumOvertimeMin(calculateDayPrice(day, makeRates(), times))).toBe(60)
  })

  test('a call just after midnight follows a call planned just before it', () => {
    expect(resolveCall('2027-03-10T23:30:00-05:00', 15, TEST_TIME_ZONE)).toBe(
      '2027-03-11T05:15:00.000Z',
    )
  })
})

describe('calculateCancellationFee', () => {
  test.each([
    ['confirmed', 47, 40000],
    ['confirmed', 48, 0],
    ['requested', 1, 0],
  ] as const)('a %s day cancelled %i h ahead costs %i', (previous_status, noticeH, expected) => {
    const day = makeDay({ status: 'cancelled', previous_status })
    const cancelled_at = addMinutesToInstant(day.start_at, -noticeH * 60)

    expect(calculateCancellationFee({ ...day, cancelled_at }, makeRates())).toBe(expected)
  })
})
