import { act, screen, waitFor } from '@testing-library/react-native'

import {
  useBookingEdits,
  useBookingQuery,
  useBookingsByStatusQuery,
  useBookingsInRangeQuery,
} from '@/api/bookings'
import { useClientEdits, useClientQuery, useClientsQuery } from '@/api/clients'
import { listClients } from '@/api/generated'
import { usePrefetchedBookingsQuery } from '@/api/prefetch'
import { addDaysToDate, getToday } from '@/formatting/time'
import { makeBooking, makeClient, makeInstant, TEST_TIME_ZONE } from '@test/factories'
import type { FakeApi } from '@test/fakeApi'
import { renderDataHook } from '@test/renderScreen'
import type { TestDevice } from '@test/testDevice'

import { useInfiniteListQuery } from './queries'

const client = makeClient()
const booking = makeBooking({ client })
const tomorrow = addDaysToDate(getToday(TEST_TIME_ZONE), 1)

function seedRecords(api: FakeApi) {
  api.insert('clients', client)
  api.insert('bookings', booking)
}

function seedClients(api: FakeApi, clientCount: number) {
  for (let index = 0; index < clientCount; index += 1) api.insert('clients', makeClient())
}

async function renderClients() {
  const rendered = await renderDataHook(() => ({ ...useClientsQuery(), ...useClientEdits() }), {
    seed: seedRecords,
  })
  await waitFor(() => expect(rendered.result.current.data).toHaveLength(1))
  return rendered
}

/** Loads the prefetched bookings, closes the app, and goes offline. */
async function prefetchAndClose(): Promise<TestDevice> {
  const device = await renderDataHook(usePrefetchedBookingsQuery, { seed: seedRecords })
  await waitFor(async () => {
    expect((await device.adapters.keyValueStorage.getAllKeys()).join()).toContain('bookings')
  })
  screen.unmount()
  device.network.setOnline(false)
  return device
}

test('a list query loads every page', async () => {
  const { result } = await renderDataHook(useClientsQuery, { seed: (api) => seedClients(api, 201) })

  await waitFor(() => expect(result.current.data).toHaveLength(201))
})

test('an infinite list query loads the next page on request', async () => {
  const { result } = await renderDataHook(
    () =>
      useInfiniteListQuery({
        resourceType: 'clients',
        fetchPage: (page) => listClients({ query: page }),
      }),
    { seed: (api) => seedClients(api, 60) },
  )
  await waitFor(() => expect(result.current.data).toHaveLength(50))

  act(() => result.current.fetchNextPage())

  await waitFor(() => expect(result.current.data).toHaveLength(60))
})

test('an offline create shows at once, in order', async () => {
  const { result, setOnline } = await renderClients()
  await setOnline(false)

  await act(async () => result.current.createClient({ name: 'Ada' }))

  expect(result.current.data?.map(({ name }) => name)).toEqual(['Ada', 'Dana Reyes'])
})

test('an edit stays visible between its answer and the refetch', async () => {
  const { result, api, waitForSync } = await renderClients()
  const renderCount = result.all.length
  const requestCount = api.requests.length

  await act(async () => result.current.updateClient(client, { allergies: 'Latex' }))
  await waitFor(() => expect(api.requests).toHaveLength(requestCount + 2))
  await waitForSync()

  const shownValues = result.all.slice(renderCount).map(({ data }) => data?.[0]?.allergies)
  expect(new Set(shownValues)).toEqual(new Set(['Latex']))
})

test('a later change from another device replaces a synced edit', async () => {
  const { result, api, waitForSync } = await renderClients()
  await act(async () => result.current.updateClient(client, { allergies: 'Latex' }))
  await waitForSync()

  api.update('clients', client.id, { allergies: 'Nuts' })

  await waitFor(() => expect(result.current.data?.[0]?.allergies).toBe('Nuts'))
})

test('reconnecting fetches what changed while offline', async () => {
  const { result, api, setOnline } = await renderClients()
  await setOnline(false)
  api.insert('clients', makeClient())

  await setOnline(true)

  await waitFor(() => expect(result.current.data).toHaveLength(2))
})

test('a prefetched record opens offline after a restart', async () => {
  const device = await prefetchAndClose()

  const { result } = await renderDataHook(() => useBookingQuery(booking.id), { device })

  expect(result.current.data?.id).toBe(booking.id)
})

test('a date range that was never fetched is answered offline from the prefetch', async () => {
  const device = await prefetchAndClose()

  const { result } = await renderDataHook(() => useBookingsInRangeQuery(tomorrow, tomorrow), {
    device,
  })

  expect(result.current.data).toMatchObject([{ id: booking.id }])
})

test('a queued edit moves a record into a list that did not hold it', async () => {
  const nextDay = addDaysToDate(tomorrow, 1)
  const { result, setOnline, waitForSync } = await renderDataHook(
    () => ({
      confirmed: useBookingsByStatusQuery('confirmed').data,
      nextDayBookings: useBookingsInRangeQuery(nextDay, nextDay).data,
      ...useBookingEdits(),
    }),
    { seed: seedRecords },
  )
  await waitForSync()
  await setOnline(false)

  await act(async () =>
    result.current.updateBooking(booking, { start_at: makeInstant('14:00', 2) }),
  )

  expect(result.current.nextDayBookings).toMatchObject([{ end_at: makeInstant('15:00', 2) }])
})

test('a queued client edit shows in a booking', async () => {
  const { result, setOnline, waitForSync } = await renderDataHook(
    () => ({ ...useBookingQuery(booking.id), ...useClientEdits() }),
    { seed: seedRecords },
  )
  await waitForSync()
  await setOnline(false)

  await act(async () => result.current.updateClient(client, { allergies: 'Latex' }))

  expect(result.current.data?.client.allergies).toBe('Latex')
})

test('an offline transition can be undone with the booking as it was before', async () => {
  const { result, setOnline, waitForSync, api, getAccountData } = await renderDataHook(
    () => ({ ...useBookingQuery(booking.id), ...useBookingEdits() }),
    { seed: seedRecords },
  )
  await waitForSync()
  await setOnline(false)
  await act(async () => result.current.transitionBooking(booking, 'cancel'))

  await act(async () => result.current.undoTransition(booking))
  await setOnline(true)
  await waitForSync()

  expect(getAccountData().queue.mutations).toEqual([])
  expect(api.get('bookings', booking.id).status).toBe('confirmed')
})

test('a record that does not exist is a not_found error', async () => {
  const { result } = await renderDataHook(() => useClientQuery(client.id))

  await waitFor(() => expect(result.current.error).toMatchObject({ code: 'not_found' }))
})

test('a record that is deleted elsewhere stays on the screen that shows it', async () => {
  const { result, api } = await renderDataHook(() => useClientQuery(client.id), {
    seed: seedRecords,
  })
  await waitFor(() => expect(result.current.data).toBeDefined())

  api.remove('clients', client.id)

  await waitFor(() => expect(result.current.isError).toBe(true))
  expect(result.current.data?.id).toBe(client.id)
})
