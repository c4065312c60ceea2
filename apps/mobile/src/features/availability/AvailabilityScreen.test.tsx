import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { buildAvailabilityWindow } from '@/api/availabilityWindows'
import { renderScreen } from '@test/renderScreen'

import { AvailabilityScreen } from './AvailabilityScreen'
import { mergePeriods } from './weeklyHours'

const MONDAY_WINDOW = buildAvailabilityWindow({ weekday: 1, start_min: 540, end_min: 720 })

async function press(
  role: 'button' | 'checkbox' | 'radio' | 'switch' | 'tab',
  name: string | RegExp,
) {
  fireEvent.press(await screen.findByRole(role, { name }))
}

async function openMonday() {
  const result = await renderScreen(<AvailabilityScreen />, {
    seed: (api) => api.insert('availability_windows', MONDAY_WINDOW),
  })
  await press('button', /^Monday/)
  return result
}

test('a day’s windows are copied to another day', async () => {
  const { api } = await openMonday()
  await press('button', 'Add another window')
  await press('checkbox', 'Friday')

  await press('button', 'Save')

  await waitFor(() =>
    expect(api.list('availability_windows').filter(({ weekday }) => weekday === 5)).toMatchObject([
      { start_min: 540, end_min: 720 },
      { start_min: 780, end_min: 900 },
    ]),
  )
})

test('closing a day removes its windows', async () => {
  const { api } = await openMonday()
  await press('switch', 'Open for bookings')

  await press('button', 'Save')

  await waitFor(() => expect(api.list('availability_windows')).toEqual([]))
})

test('time off can cover part of a day', async () => {
  const { api } = await renderScreen(<AvailabilityScreen />)
  await press('tab', 'Dates')
  await press('button', 'Add time off')
  await press('switch', 'All day')

  await press('button', 'Save')

  await waitFor(() =>
    expect(api.list('blocked_dates')).toMatchObject([
      { end_date: null, start_min: 540, end_min: 1020 },
    ]),
  )
})

test('a rule is saved as soon as it is chosen', async () => {
  const { api, waitForSync } = await renderScreen(<AvailabilityScreen />)
  await press('tab', 'Rules')
  await press('button', /^Minimum notice/)

  await press('radio', '3 days')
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
