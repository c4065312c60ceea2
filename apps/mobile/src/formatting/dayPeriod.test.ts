import { removeDayPeriod, splitDayPeriod } from './dayPeriod'

test.each([
  ['8:00 AM', '8:00', ' AM'],
  ['20:00', '20:00', ''],
  ['午後8:00', '午後8:00', ''],
  ['٨:٠٠ م', '٨:٠٠', ' م'],
])('splitDayPeriod splits %j into %j and %j', (timeText, clockText, dayPeriod) => {
  expect(splitDayPeriod(timeText)).toEqual({ clockText, dayPeriod })
})

test.each([
  ['8:00 AM', '8:00'],
  ['20:00', '20:00'],
  ['午後8:00', '8:00'],
  ['ÖS 8:00', '8:00'],
  ['٨:٠٠ م', '٨:٠٠'],
])('removeDayPeriod turns %j into %j', (timeText, clockText) => {
  expect(removeDayPeriod(timeText)).toBe(clockText)
})
