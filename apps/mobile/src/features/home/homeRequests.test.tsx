import { screen } from '@testing-library/react-native'

import { Prefetcher } from '@/api/prefetch'
import { makeInquiry, makePartyAnswer, makeWedding } from '@test/bridalFactories'
import { makeBooking, makeClient, makeInstant } from '@test/factories'
import type { FakeApi } from '@test/fakeApi/FakeApi'
import { makeHold, makeProduction } from '@test/productionFactories'
import { renderScreen } from '@test/renderScreen'

import { HomeScreen } from './HomeScreen'

const client = makeClient({ name: 'Dana Reyes' })

function seedEverySection(api: FakeApi) {
  const { party_members } = makeWedding(client)
  const start_at = new Date().toISOString()
  const job = makeBooking({ client, start_at, kind: 'party', party_members })
  const project = makeProduction(client.id, { title: 'The Salt Orchard' })
  api.insert('clients', client)
  api.insert('bookings', job)
  api.insert('party_answers', makePartyAnswer({ booking_id: job.id, allergies: 'Carmine' }))
  api.insert('projects', project)
  api.insert('bookings', makeHold(1, { client, project_id: project.id }))
  api.insert('inquiries', makeInquiry({ date: '2037-01-17' }))
  api.insert('bookings', makeBooking({ client, start_at: '2037-01-17T15:00:00Z' }))
  api.insert('bookings', makeBooking({ client, start_at: makeInstant('10:00', 3) }))
}

function renderHome(seed?: (api: FakeApi) => void) {
  return renderScreen(
    <>
      <Prefetcher />
      <HomeScreen />
    </>,
    { seed },
  )
}

async function listRequestedUrls(seed?: (api: FakeApi) => void): Promise<string[]> {
  const { api, waitForSync } = await renderHome(seed)
  await waitForSync()
  screen.unmount()
  return [...new Set(api.requests.map(({ path, query }) => `${path}?${query.toString()}`))].sort()
}

test('no request of Home depends on the response to another', async () => {
  const emptyAccountUrls = await listRequestedUrls()

  expect(await listRequestedUrls(seedEverySection)).toEqual(emptyAccountUrls)
})

test('a hold has the title of its project', async () => {
  await renderHome(seedEverySection)

  expect(await screen.findByText('The Salt Orchard')).toBeOnTheScreen()
})

test('the next job shows an allergy from a party answer', async () => {
  await renderHome(seedEverySection)

  expect(await screen.findByText(/Carmine/)).toBeOnTheScreen()
})

test('an inquiry counts the bookings on its date', async () => {
  await renderHome(seedEverySection)

  expect(await screen.findByText('1 booking that day')).toBeOnTheScreen()
})
