import { fireEvent, screen } from '@testing-library/react-native'

import { mockRouter, renderScreen } from '@test/renderScreen'

import { ReminderListScreen } from './ReminderListScreen'
import { ReminderScreen } from './ReminderScreen'

const renderAppointmentReminder = () =>
  renderScreen(<ReminderScreen />, { params: { kind: 'appointment' } })

test('a row shows its timing and opens its kind', async () => {
  await renderScreen(<ReminderListScreen />)

  fireEvent.press(await screen.findByText('3 days after it’s due'))

  expect(mockRouter.push).toHaveBeenCalledWith('/reminders/overdue')
})

test('shows the preview of the mail', async () => {
  await renderAppointmentReminder()

  expect(await screen.findByText('See you soon')).toBeOnTheScreen()
})

test('saves another timing', async () => {
  const { api, waitForSync } = await renderAppointmentReminder()

  fireEvent.press(await screen.findByText('The day before'))
  fireEvent.press(await screen.findByText('1 week before'))
  await waitForSync()

  expect(api.list('reminder_settings')).toMatchObject([{ appointment_days: 7 }])
})

test('a kind that is turned off offline shows as off, and is saved on reconnecting', async () => {
  const { api, setOnline, waitForSync } = await renderAppointmentReminder()
  const toggle = await screen.findByRole('switch', { name: 'Send this email' })
  await setOnline(false)

  fireEvent.press(toggle)

  expect(await screen.findByRole('switch', { checked: false })).toBeOnTheScreen()
  await setOnline(true)
  await waitForSync()
  expect(api.list('reminder_settings')).toMatchObject([{ appointment_enabled: false }])
})
