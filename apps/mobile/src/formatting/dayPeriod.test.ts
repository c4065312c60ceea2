import { splitDayPeriod } from './dayPeriod'

test.each([
  ['8:00 AM', '8:00', ' AM'],
  ['20:00', '20:00', ''],
  ['午後8:00', '午後8:00', ''],
])('splitDayPeriod splits %j into %j and %j', (timeText, clockText, dayPeriod) => {
  expect(splitDayPeriod(timeText)).toEqual({ clockText, dayPeriod })
})
