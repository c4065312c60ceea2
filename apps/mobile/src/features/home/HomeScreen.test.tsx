import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native'

import { PARTY_MEMBER_DEFAULTS } from '@/api/bookingChanges'
import { createId } from '@/offline/ids'
import { makeBooking, makeClient, makeInstant, makeService } from '@test/factories'
import { mockRouter, renderScreen } from '@test/renderScreen'

import { HomeScreen } from './HomeScreen'

const client = makeClient({ name: 'Dana Reyes', allergies: 'Latex' })

function renderHome(...bookings: ReturnType<typeof makeBooking>[]) {
  return renderScreen(<HomeScreen />, {
    seed: (api) => {
      api.insert('clients', client)
      bookings.forEach((booking) => api.insert('bookings', booking))
    },
  })
}

function makeCurrentJob() {
  return makeBooking({ client, start_at: new Date().toISOString() })
}

test('a new account is prompted to add its first service', async () => {
  await renderScreen(<HomeScreen />)

  fireEvent.press(await screen.findByRole('button', { name: 'Add a service' }))

  expect(mockRouter.push).toHaveBeenCalledWith('/services/new')
})

test('the checklist counts the steps that are done', async () => {
  await renderScreen(<HomeScreen />, { seed: (api) => api.insert('services', makeService()) })

  expect(await screen.findByText('1 of 6 done')).toBeOnTheScreen()
})

test('the checklist can be dismissed after the first booking', async () => {
  await renderHome(makeBooking({ client }))

  fireEvent.press(await screen.findByRole('button', { name: 'Hide this list' }))

  await waitFor(() => expect(screen.queryByText('Get set up')).not.toBeOnTheScreen())
})

test('an account whose only booking is months old has a day off, not a welcome', async () => {
  await renderHome(makeBooking({ client, start_at: makeInstant('10:00', -90) }))

  expect(await screen.findByText('A day to yourself')).toBeOnTheScreen()
})

test('the next job shows the client’s allergy', async () => {
  await renderHome(makeCurrentJob())

  expect(within(await screen.findByTestId('next-job')).getByText(/Latex/)).toBeOnTheScreen()
})

test('the next job shows a party member’s allergy', async () => {
  const member = {
    ...PARTY_MEMBER_DEFAULTS,
    id: createId(),
    name: 'Tess',
    sort: 0,
    allergies: 'Lanolin',
  }

  await renderHome({ ...makeCurrentJob(), kind: 'party', party_members: [member] })

  expect(within(await screen.findByTestId('next-job')).getByText(/Lanolin/)).toBeOnTheScreen()
})

test('a booking is flagged when only a party member has an allergy', async () => {
  const bride = makeClient({ name: 'Imani Cole' })
  const member = {
    ...PARTY_MEMBER_DEFAULTS,
    id: createId(),
    name: 'Tess',
    sort: 0,
    allergies: 'Lanolin',
  }
  const start_at = makeInstant('10:00', 3)

  await renderHome(makeBooking({ client: bride, start_at, kind: 'party', party_members: [member] }))

  expect(await screen.findByText('Allergy')).toBeOnTheScreen()
})

test('a request for a quote-only service says so', async () => {
  const items = [{ name: 'Prosthetic application', duration_min: 180, price_cents: null }]

  await renderHome(makeBooking({ client, status: 'requested', items }))

  expect(await screen.findByText(/Priced by quote/)).toBeOnTheScreen()
})

test('a request that awaits its checkout says so', async () => {
  const request = makeBooking({ client, status: 'requested' })

  await renderHome({ ...request, checkout_expires_at: new Date().toISOString() })

  expect(await screen.findByText(/Waiting for their deposit/)).toBeOnTheScreen()
})

test('the next job can be checked in', async () => {
  const job = makeCurrentJob()
  const { api, waitForSync } = await renderHome(job)

  fireEvent.press(await screen.findByRole('button', { name: 'Check in' }))
  await waitForSync()

  expect(api.get('bookings', job.id).status).toBe('checked_in')
})

test('a booking that overlaps the next job is flagged', async () => {
  await renderHome(makeCurrentJob(), makeCurrentJob())

  expect(await screen.findByText('Conflict')).toBeOnTheScreen()
})

test('a request can be confirmed', async () => {
  const request = makeBooking({ client, status: 'requested' })
  const { api, waitForSync } = await renderHome(request)

  fireEvent.press(await screen.findByRole('button', { name: 'Confirm Dana Reyes' }))
  await waitForSync()

  expect(api.get('bookings', request.id).status).toBe('confirmed')
})

test('a request is declined after a confirmation', async () => {
  const request = makeBooking({ client, status: 'requested' })
  const { api } = await renderHome(request)

  fireEvent.press(await screen.findByRole('button', { name: 'Decline Dana Reyes' }))
  fireEvent.press(await screen.findByTestId('confirmation-confirm'))

  await waitFor(() => expect(api.get('bookings', request.id).status).toBe('cancelled'))
})

test('a new request appears without a refresh', async () => {
  const { api, waitForSync } = await renderHome()
  await waitForSync()

  await act(async () => void api.insert('bookings', makeBooking({ client, status: 'requested' })))

  expect(await screen.findByText('1 pending')).toBeOnTheScreen()
})
