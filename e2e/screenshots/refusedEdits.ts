import type { Page } from '@playwright/test'

import {
  createBooking,
  createClient,
  createService,
  deleteClient,
  listClients,
} from '@/api/generated'

import { defineScenarios, getLocalInstant, goOnline, type Artist } from '../harness'

const FREE_CLIENT_LIMIT = 25
const DAY_OFFSET = 6

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click()
}

async function openSyncScreen(page: Page) {
  await pressButton(page, /1 edit couldn’t be saved/)
  await page.getByRole('button', { name: 'Discard' }).waitFor()
}

async function prepareBookingPath({ client }: Artist) {
  const service = { name: 'Event makeup', duration_min: 60, price_cents: 14000 }
  const service_id = (await createService({ client, body: service })).data.id
  const client_id = (await createClient({ client, body: { name: 'Dana Reyes' } })).data.id
  // The editor starts with the services of the client's last visit.
  const start_at = getLocalInstant(-40, '10:00')
  await createBooking({ client, body: { client_id, start_at, items: [{ service_id }] } })
  return `/bookings/new?client_id=${client_id}&start_at=${getLocalInstant(DAY_OFFSET, '10:30')}`
}

async function saveOverlappingBooking(page: Page, { client }: Artist) {
  await pressButton(page, 'Save booking')
  const client_id = (await createClient({ client, body: { name: 'Imani Cole' } })).data.id
  const items = [{ name: 'Event makeup', duration_min: 60 }]
  const start_at = getLocalInstant(DAY_OFFSET, '10:00')
  await createBooking({ client, body: { client_id, start_at, items } })
  await goOnline(page)
  await page.getByText('This time is already booked').waitFor()
}

async function editDeletedClient(page: Page, { client }: Artist) {
  await page.getByRole('textbox', { name: 'Allergies' }).fill('Latex, and lash glue')
  await pressButton(page, 'Save')
  for (const { id } of (await listClients({ client })).data.items) {
    await deleteClient({ client, path: { client_id: id } })
  }
  await goOnline(page)
}

async function addClientBeyondLimit(page: Page, { client }: Artist) {
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Dana Reyes')
  await pressButton(page, 'Save client')
  for (let index = 0; index < FREE_CLIENT_LIMIT; index++) {
    await createClient({ client, body: { name: `Guest ${index}` } })
  }
  await goOnline(page)
}

const offlineEdit = { account: 'new', state: 'offline' } as const

defineScenarios([
  {
    ...offlineEdit,
    name: 'overlap-prompt',
    path: prepareBookingPath,
    steps: saveOverlappingBooking,
  },
  {
    ...offlineEdit,
    name: 'overlap',
    path: prepareBookingPath,
    steps: async (page, artist) => {
      await saveOverlappingBooking(page, artist)
      await page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 8, y: 8 } })
      await openSyncScreen(page)
    },
  },
  {
    ...offlineEdit,
    name: 'deleted-elsewhere',
    path: async ({ client }) =>
      `/clients/${(await createClient({ client, body: { name: 'Dana Reyes' } })).data.id}/edit`,
    steps: async (page, artist) => {
      await editDeletedClient(page, artist)
      await openSyncScreen(page)
    },
  },
  {
    ...offlineEdit,
    name: 'plan-limit',
    path: '/clients/new',
    steps: async (page, artist) => {
      await addClientBeyondLimit(page, artist)
      await openSyncScreen(page)
    },
  },
])
