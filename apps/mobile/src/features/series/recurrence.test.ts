import { getRebookDate, listRepeatDates, shiftDate, type Rule } from './recurrence'

function listDates(
  anchorDate: string,
  frequency: Rule['frequency'],
  lastDate: string,
  interval = 1,
) {
  return listRepeatDates(anchorDate, { frequency, interval }, anchorDate, lastDate)
}

test('a weekly series steps by its interval', () => {
  expect(listDates('2027-06-12', 'weekly', '2027-07-10', 2)).toEqual(['2027-06-26', '2027-07-10'])
})

test('a series on the 31st takes the last day of a shorter month, then returns to the 31st', () => {
  expect(listDates('2028-01-31', 'monthly_by_date', '2028-04-01')).toEqual([
    '2028-02-29',
    '2028-03-31',
  ])
})

test('a series on the second Saturday stays on it', () => {
  expect(listDates('2027-06-12', 'monthly_by_weekday', '2027-09-01')).toEqual([
    '2027-07-10',
    '2027-08-14',
  ])
})

test('a series on a fifth Saturday takes the last one of each month', () => {
  expect(listDates('2027-05-29', 'monthly_by_weekday', '2027-08-01')).toEqual([
    '2027-06-26',
    '2027-07-31',
  ])
})

test('dates before firstDate are left out', () => {
  const rule: Rule = { frequency: 'weekly', interval: 1 }

  expect(listRepeatDates('2027-01-02', rule, '2027-06-10', '2027-06-15')).toEqual(['2027-06-12'])
})

test('a following weekly date moves by the same number of days', () => {
  expect(shiftDate('2027-06-26', 'weekly', '2027-06-12', '2027-06-10')).toBe('2027-06-24')
})

test('a following monthly date takes the new weekday', () => {
  expect(shiftDate('2027-08-14', 'monthly_by_weekday', '2027-06-12', '2027-06-01')).toBe(
    '2027-08-03',
  )
})

test('rebooking an old booking counts from its weekday in the past week', () => {
  expect(getRebookDate('2027-01-02', 4, '2027-06-15')).toBe('2027-07-10')
})
