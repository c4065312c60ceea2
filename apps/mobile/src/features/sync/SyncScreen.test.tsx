import { act, screen } from '@testing-library/react-native'

import { useBookingEdits } from '@/api/bookings'
import { useClientEdits } from '@/api/clients'
import { makeBooking, makeClient, makeInstant } from '@test/factories'
import type { FakeApi } from '@test/fakeApi'
import { FREE_CLIENT_LIMIT } from '@test/fakeApi/handlers/clients'
import { mockRouter, renderDataHook, renderScreen } from '@test/renderScreen'
import { pressButton } from '@test/userActions'

import { SyncScreen } from './SyncScreen'

const client = makeClient({ phone: '+12125550123' })
const booking = makeBooking({ client })

function useEdits() {
  return { ...useClientEdits(), ...useBookingEdits() }
}

type Scenario = {
  editOffline: (edits: ReturnType<typeof useEdits>) => unknown
  /** What another device does in the meantime. */
  changeServer?: (api: FakeApi) => unknown
  staysOffline?: boolean
}

/** Makes edits offline, then restarts the app on the sync screen. */
async function renderAfterEdits({ editOffline, changeServer, staysOffline = false }: Scenario) {
  const device = await renderDataHook(useEdits, {
    seed: (api) => [api.insert('clients', client), api.insert('bookings', booking)],
  })
  await device.setOnline(false)
  await act(async () => editOffline(device.result.current))
  screen.unmount()
  changeServer?.(device.api)
  device.network.setOnline(!staysOffline)
  return renderScreen(<SyncScreen />, { device })
}

test('says so when nothing is waiting', async () => {
  await renderScreen(<SyncScreen />)

  expect(screen.getByText('Everything is saved')).toBeOnTheScreen()
})

test('lists an edit that waits for a connection', async () => {
  await renderAfterEdits({
    editOffline: (edits) => edits.updateClient(client, { allergies: 'Latex' }),
    staysOffline: true,
  })

  expect(screen.getByText('Edit Dana Reyes')).toBeOnTheScreen()
})

describe('an overlap found on arrival', () => {
  const scenario: Scenario = {
    editOffline: (edits) => edits.updateBooking(booking, { start_at: makeInstant('13:30', 1) }),
    changeServer: (api) => {
      const other = makeClient({ name: 'Imani Cole' })
      api.insert('bookings', makeBooking({ client: other, start_at: makeInstant('13:00', 1) }))
    },
  }

  test('names the other booking', async () => {
    await renderAfterEdits(scenario)

    expect(await screen.findByText(/Imani Cole’s booking on .+, 1:00–2:00 PM/)).toBeOnTheScreen()
  })

  test('can be saved anyway', async () => {
    const { api, waitForSync } = await renderAfterEdits(scenario)

    await pressButton('Save anyway')
    await waitForSync()

    expect(api.get('bookings', booking.id).start_at).toBe(makeInstant('13:30', 1))
  })

  test('links to the booking editor', async () => {
    await renderAfterEdits(scenario)

    await pressButton('Change the time')

    expect(mockRouter.push).toHaveBeenCalledWith(`/bookings/${booking.id}/edit`)
  })
})

describe('an edit of a record that was deleted elsewhere', () => {
  const scenario: Scenario = {
    editOffline: (edits) => edits.updateClient(client, { private_notes: 'Prefers cream blush' }),
    changeServer: (api) => api.remove('clients', client.id),
  }

  test('restores the record with the edit', async () => {
    const { api, waitForSync } = await renderAfterEdits(scenario)

    await pressButton('Restore as new')
    await waitForSync()

    expect(api.list('clients')).toMatchObject([
      { name: client.name, phone: client.phone, private_notes: 'Prefers cream blush' },
    ])
  })

  test('copies what was typed', async () => {
    const { adapters } = await renderAfterEdits(scenario)

    await pressButton('Copy text')

    expect(adapters.clipboard.copyText).toHaveBeenCalledWith('Private notes: Prefers cream blush')
  })

  test('is discarded after confirmation', async () => {
    await renderAfterEdits(scenario)

    await pressButton('Discard')
    await pressButton('Discard edit')

    expect(await screen.findByText('Everything is saved')).toBeOnTheScreen()
  })

  test('is kept when the confirmation is declined', async () => {
    const { getAccountData, waitForSync } = await renderAfterEdits(scenario)

    await pressButton('Discard')
    await pressButton('Keep it')
    await waitForSync()

    expect(getAccountData().queue.mutations).toHaveLength(1)
  })
})

test('an edit that refers to a deleted record offers the editor, not a restore', async () => {
  const deletedClient = makeClient()
  await renderAfterEdits({
    editOffline: (edits) => edits.updateBooking(booking, { client_id: deletedClient.id }),
  })

  expect(await screen.findByText(/^Something it refers to/)).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Restore as new' })).toBeNull()
})

test('an edited item that was removed elsewhere can be added back', async () => {
  const { api, waitForSync } = await renderAfterEdits({
    editOffline: (edits) =>
      edits.updateBooking(booking, { items: [{ id: booking.items[0]?.id, price_cents: 5000 }] }),
    changeServer: (api) => api.update('bookings', booking.id, { items: [] }),
  })

  await pressButton('Add it back')
  await waitForSync()

  expect(api.get('bookings', booking.id).items).toMatchObject([
    { name: 'Event makeup', price_cents: 5000 },
  ])
})

test('a client past the plan limit is saved by a retry after upgrading', async () => {
  const { api, waitForSync } = await renderAfterEdits({
    editOffline: (edits) => edits.createClient({ name: 'Noor Haddad' }),
    changeServer: (api) => {
      while (api.list('clients').length < FREE_CLIENT_LIMIT) api.insert('clients', makeClient())
    },
  })
  await screen.findByText('You’ve reached the limit of the free plan.')
  api.update('businesses', api.list('businesses')[0]?.id ?? '', { plan: 'pro' })

  await pressButton('Try again')
  await waitForSync()

  expect(api.list('clients').at(-1)?.name).toBe('Noor Haddad')
})

test('a validation error names its field', async () => {
  await renderAfterEdits({
    editOffline: (edits) => edits.updateClient(client, { private_notes: 'x'.repeat(20_001) }),
  })

  expect(await screen.findByText(/Check: Private notes\./)).toBeOnTheScreen()
})
