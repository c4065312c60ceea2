import { waitFor } from '@testing-library/react-native'

import { buildAvailabilityWindow } from '@/api/availabilityWindows'
import { renderScreen } from '@test/renderScreen'
import { fillField, pickDate, pressButton, pressControl } from '@test/userActions'

import { AvailabilityScreen } from './AvailabilityScreen'
import { PolicyEditorScreen } from './PolicyEditorScreen'
import { mergePeriods } from './weeklyHours'

const MONDAY_WINDOW = buildAvailabilityWindow({ weekday: 1, start_min: 540, end_min: 720 })

async function openMonday() {
  const result = await renderScreen(<AvailabilityScreen />, {
    seed: (api) => api.insert('availability_windows', MONDAY_WINDOW),
  })
  await pressButton(/^Monday/)
  return result
}

test('a day’s windows are copied to another day', async () => {
  const { api } = await openMonday()
  await pressButton('Add another window')
  await pressControl('checkbox', 'Friday')

  await pressButton('Save')

  await waitFor(() =>
    expect(api.list('availability_windows').filter(({ weekday }) => weekday === 5)).toMatchObject([
      { start_min: 540, end_min: 720 },
      { start_min: 780, end_min: 900 },
    ]),
  )
})

test('closing a day removes its windows', async () => {
  const { api } = await openMonday()
  await pressControl('switch', 'Open for bookings')

  await pressButton('Save')

  await waitFor(() => expect(api.list('availability_windows')).toEqual([]))
})

test('time off can cover part of a day', async () => {
  const { api } = await renderScreen(<AvailabilityScreen />)
  await pressControl('tab', 'Dates')
  await pressButton('Add time off')
  await pressControl('switch', 'All day')

  await pressButton('Save')

  await waitFor(() =>
    expect(api.list('blocked_dates')).toMatchObject([
      { end_date: null, start_min: 540, end_min: 1020 },
    ]),
  )
})

test('a rule is saved as soon as it is chosen', async () => {
  const { api, waitForSync } = await renderScreen(<AvailabilityScreen />)
  await pressControl('tab', 'Rules')
  await pressButton(/^Minimum notice/)

  await pressControl('radio', '3 days')
  await waitForSync()

  expect(api.list('businesses')).toMatchObject([{ min_notice_h: 72 }])
})

test('periods that touch or overlap merge', () => {
  const periods = [
    { start_min: 720, end_min: 900 },
    { start_min: 540, end_min: 720 },
    { start_min: 600, end_min: 660 },
  ]

  expect(mergePeriods(periods)).toEqual([{ start_min: 540, end_min: 900 }])
})

test('time off can cover a range of dates', async () => {
  const { api, waitForSync } = await renderScreen(<AvailabilityScreen />)
  await pressControl('tab', 'Dates')
  await pressButton('Add time off')
  await pickDate('First day', '2027-08-02')
  await pickDate('Last day', '2027-08-06')

  await pressButton('Save')
  await waitForSync()

  expect(api.list('blocked_dates')).toMatchObject([
    { date: '2027-08-02', end_date: '2027-08-06', start_min: null, end_min: null },
  ])
})

test('extra hours are saved for the chosen date', async () => {
  const { api, waitForSync } = await renderScreen(<AvailabilityScreen />)
  await pressControl('tab', 'Dates')
  await pressButton('Add extra hours')
  await pickDate('Date', '2027-08-01')

  await pressButton('Save')
  await waitForSync()

  expect(api.list('extra_hours')).toMatchObject([
    { date: '2027-08-01', start_min: 540, end_min: 1020 },
  ])
})

test('a policy is saved to the business', async () => {
  const { api, waitForSync } = await renderScreen(<PolicyEditorScreen />, {
    params: { name: 'deposit_policy' },
  })
  await fillField('What clients read', ' 30% holds your date. ')

  await pressButton('Save')
  await waitForSync()

  expect(api.list('businesses')).toMatchObject([{ deposit_policy: '30% holds your date.' }])
})
