import {
  addDaysToDate,
  formatDate,
  formatDuration,
  formatMinuteOfDay,
  formatTimeRange,
  getZoneNote,
  isTimeZoneSupported,
  toInstant,
  toWallClock,
} from './time'

const NEW_YORK = 'America/New_York'
const FORMAT = { locale: 'en-US', timeZone: NEW_YORK, uses24HourClock: false }

test('toWallClock uses the date of the given zone', () => {
  expect(toWallClock('2027-06-13T02:30:00Z', NEW_YORK)).toEqual({
    date: '2027-06-12',
    minuteOfDay: 1350,
  })
})

test('toWallClock reads midnight as minute 0', () => {
  expect(toWallClock('2027-06-12T04:00:00Z', NEW_YORK)).toEqual({
    date: '2027-06-12',
    minuteOfDay: 0,
  })
})

test.each([
  ['a 45-minute offset', '2027-06-12', 540, 'Asia/Kathmandu', '2027-06-12T03:15:00.000Z'],
  ['minute 1440', '2027-06-12', 1440, NEW_YORK, '2027-06-13T04:00:00.000Z'],
  ['a time after DST starts', '2027-03-14', 540, NEW_YORK, '2027-03-14T13:00:00.000Z'],
  ['a time that DST skips', '2027-03-14', 150, NEW_YORK, '2027-03-14T07:30:00.000Z'],
  ['a time that DST repeats', '2027-11-07', 90, NEW_YORK, '2027-11-07T05:30:00.000Z'],
])('toInstant converts %s', (_name, date, minuteOfDay, timeZone, expectedInstant) => {
  expect(toInstant(date, minuteOfDay, timeZone)).toBe(expectedInstant)
})

test('formatDate does not shift a calendar date', () => {
  expect(formatDate('2027-06-12', 'long', FORMAT)).toBe('Saturday, June 12')
})

test('formatDate formats an instant in the business time zone', () => {
  expect(formatDate('2027-06-13T02:30:00Z', 'medium', { ...FORMAT, locale: 'en-GB' })).toBe(
    '12 June',
  )
})

test.each([
  ['2027-06-12T15:30:00Z', '8:00–11:30 AM'],
  ['2027-06-12T17:00:00Z', '8:00 AM–1:00 PM'],
])('formatTimeRange formats a range ending at %s as %s', (end, expectedText) => {
  expect(formatTimeRange('2027-06-12T12:00:00Z', end, FORMAT)).toBe(expectedText)
})

test('formatMinuteOfDay follows the 24-hour setting', () => {
  expect(formatMinuteOfDay(15, { ...FORMAT, uses24HourClock: true })).toBe('00:15')
})

test('formatMinuteOfDay writes noon as 12 in a locale that defaults to 24 hours', () => {
  expect(formatMinuteOfDay(750, { ...FORMAT, locale: 'en-GB' })).toBe('12:30 pm')
})

test.each([
  [45, '45 min'],
  [120, '2 h'],
  [90, '1 h 30 min'],
])('formatDuration formats %i minutes as %s', (minuteCount, expectedText) => {
  expect(formatDuration(minuteCount)).toBe(expectedText)
})

test('addDaysToDate crosses a year boundary', () => {
  expect(addDaysToDate('2027-12-31', 1)).toBe('2028-01-01')
})

test.each([
  ['Europe/London', 'New York time'],
  ['America/Toronto', null],
])('getZoneNote for a phone in %s is %s', (deviceTimeZone, expectedNote) => {
  expect(getZoneNote(NEW_YORK, deviceTimeZone, '2027-06-12T12:00:00Z')).toBe(expectedNote)
})

test('isTimeZoneSupported is false for an unknown zone', () => {
  expect(isTimeZoneSupported('Unknown/Zone')).toBe(false)
})
