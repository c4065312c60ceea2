import type { Page } from '@playwright/test'

import { cancelBooking, checkInBooking, createService, updateClient } from '@/api/generated'

import { type Artist, defineScenarios } from '../harness'

async function cancelTodayBookings({ client, getDemoId }: Artist) {
  for (const key of ['wedding', 'imani-today', 'conflict']) {
    await cancelBooking({ client, path: { booking_id: getDemoId('bookings', key) } })
  }
}

function pressButton(name: string) {
  return (page: Page) => page.getByRole('button', { name }).click()
}

defineScenarios([
  { name: 'home', path: '/' },
  { name: 'home-full', path: '/', fullPage: true },
  { name: 'offline', path: '/', state: 'offline' },
  { name: 'loading', path: '/', state: 'loading' },
  { name: 'error', path: '/', state: 'error' },
  { name: 'day-finished', path: '/', timeOfDay: '19:30' },
  { name: 'decline-request', path: '/', steps: pressButton('Decline Lena Fischer') },
  { name: 'request-confirmed', path: '/', steps: pressButton('Confirm Lena Fischer') },
  {
    name: 'checked-in',
    path: '/',
    timeOfDay: '08:20',
    prepare: ({ client, getDemoId }) =>
      checkInBooking({ client, path: { booking_id: getDemoId('bookings', 'wedding') } }),
  },
  { name: 'day-off', path: '/', prepare: cancelTodayBookings },
  {
    name: 'long-content',
    path: '/',
    prepare: ({ client, getDemoId }) =>
      updateClient({
        client,
        path: { client_id: getDemoId('clients', 'Dana Reyes') },
        body: {
          name: 'Maximiliana Featherstonehaugh-Cholmondeley de la Vega',
          allergies: 'Latex, lanolin, carmine and fragrance. Carries an auto-injector in her bag.',
        },
      }),
  },
  { name: 'new-account', path: '/', account: 'new' },
  {
    name: 'first-service-added',
    path: '/',
    account: 'new',
    prepare: ({ client }) =>
      createService({
        client,
        body: { name: 'Event makeup', duration_min: 60, price_cents: 9000 },
      }),
  },
])
