import { act, screen, userEvent } from '@testing-library/react-native'

import type { Activity } from '@/api/generated'
import { createRecordFields } from '@/api/records'
import { mockRouter, renderScreen } from '@test/renderScreen'

import { ActivityBell } from './ActivityBell'
import { ActivityScreen } from './ActivityScreen'

function makeActivity(overrides: Partial<Activity> = {}): Activity {
  return {
    ...createRecordFields(),
    kind: 'signed',
    is_read: false,
    name: 'Dana Reyes',
    subject: 'Bridal agreement',
    start_at: null,
    amount_cents: null,
    client_id: 'client-1',
    booking_id: null,
    document_id: null,
    sent_document_id: null,
    inquiry_id: null,
    ...overrides,
  }
}

function renderActivities(...activities: Activity[]) {
  return renderScreen(<ActivityScreen />, {
    seed: (api) => activities.forEach((activity) => api.insert('activities', activity)),
  })
}

test.each([
  [{ booking_id: 'booking-1' }, '/bookings/booking-1'],
  [{ document_id: 'document-1' }, '/documents/document-1'],
  [{ sent_document_id: 'contract-1' }, '/sent-documents/contract-1'],
  [{ inquiry_id: 'inquiry-1', client_id: null }, '/inquiries/inquiry-1'],
  [{}, '/clients/client-1'],
])('a row with %j opens %s', async (ids, expectedPath) => {
  await renderActivities(makeActivity(ids))

  await userEvent.press(await screen.findByText('Dana Reyes'))

  expect(mockRouter.push).toHaveBeenCalledWith(expectedPath)
})

test('opening a row offline lowers the unread count', async () => {
  const { setOnline } = await renderActivities(makeActivity(), makeActivity({ name: 'Imani Cole' }))
  await screen.findByText('2 unread')
  await setOnline(false)

  await userEvent.press(screen.getByText('Dana Reyes'))

  expect(await screen.findByText('1 unread')).toBeOnTheScreen()
})

test('marks all rows as read', async () => {
  await renderActivities(makeActivity(), makeActivity())

  await userEvent.press(await screen.findByRole('button', { name: 'Mark all as read' }))

  expect(await screen.findByText('All caught up')).toBeOnTheScreen()
})

test('the bell counts a row that arrives while it is shown', async () => {
  const { api } = await renderScreen(<ActivityBell />)

  act(() => void api.insert('activities', makeActivity()))

  expect(await screen.findByRole('button', { name: 'Activity, 1 unread' })).toBeOnTheScreen()
})
