import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import type { ReactElement } from 'react'

import type { Booking } from '@/api/generated'
import { toEpochMs } from '@/formatting/time'
import { makeBooking, makeClient, makeInstant, makeService } from '@test/factories'
import type { FakeApi } from '@test/fakeApi'
import { mockRouter, renderScreen } from '@test/renderScreen'
import { fillField, pressButton } from '@test/userActions'

import { EditBookingScreen } from './EditBookingScreen'
import { NewBookingScreen } from './NewBookingScreen'
import { RescheduleScreen } from './RescheduleScreen'

const dana = makeClient({ name: 'Dana Reyes' })
const imani = makeClient({ name: 'Imani Cole' })
const service = makeService({ name: 'Event makeup', price_cents: 14000 })
const imaniBooking = makeBooking({ client: imani, start_at: makeInstant('10:00', 1) })
const pastBooking = makeBooking({
  client: dana,
  status: 'completed',
  start_at: makeInstant('10:00', -40),
  location_type: 'mobile',
  address: '48 Alder Row',
  items: [{ service_id: service.id, price_cents: 9000 }],
})
const overlappingParams = { client_id: dana.id, start_at: makeInstant('10:30', 1) }

async function renderEditor(element: ReactElement, bookings: Booking[] = []) {
  const rendered = await renderScreen(element, {
    seed: (api) => {
      api.insert('services', service)
      for (const client of [dana, imani]) api.insert('clients', client)
      for (const booking of bookings) api.insert('bookings', booking)
    },
  })
  await rendered.waitForSync()
  return rendered
}

async function pickTime(label: string, hour: number) {
  await pressButton(new RegExp(`^${label}, `))
  fireEvent(screen.getByTestId('date-time-picker'), 'change', new Date(2001, 0, 15, hour))
  await pressButton('Done')
  await waitFor(() =>
    expect(screen.queryByText('Done', { includeHiddenElements: true })).not.toBeOnTheScreen(),
  )
}

async function addService() {
  await pressButton('Add service')
  await pressButton(/^Event makeup/)
}

function waitForCreatedBooking(api: FakeApi): Promise<Booking> {
  return waitFor(() => {
    const [path] = mockRouter.replace.mock.lastCall
    return api.get('bookings', path.replace('/bookings/', ''))
  })
}

describe('a new booking', () => {
  test('repeats the client’s last service at today’s price, and its location', async () => {
    const editor = <NewBookingScreen params={{ client_id: dana.id }} />
    const { api } = await renderEditor(editor, [pastBooking])
    await screen.findByText('Event makeup')

    await pressButton('Save booking')

    expect(await waitForCreatedBooking(api)).toMatchObject({
      address: '48 Alder Row',
      items: [{ service_id: service.id, price_cents: 14000 }],
    })
  })

  test('drops the prefill when another client is chosen', async () => {
    await renderEditor(<NewBookingScreen params={{ client_id: dana.id }} />, [pastBooking])
    await screen.findByDisplayValue('48 Alder Row')

    await pressButton('Client, Dana Reyes')
    await pressButton(/Imani Cole/)

    await waitFor(() => expect(screen.queryByDisplayValue('48 Alder Row')).not.toBeOnTheScreen())
  })

  test('needs a service', async () => {
    await renderEditor(<NewBookingScreen params={{ client_id: dana.id }} />)

    await pressButton('Save booking')

    expect(await screen.findByRole('alert', { name: 'Add a service' })).toBeOnTheScreen()
  })

  test('is saved offline with a client who is added inline', async () => {
    const { api, setOnline } = await renderEditor(<NewBookingScreen params={{}} />)
    await setOnline(false)
    await pressButton('New client')
    await fillField('Name', 'Noor Haddad')
    await pressButton('Add client')
    await addService()
    await pressButton('Save booking')

    await setOnline(true)

    expect((await waitForCreatedBooking(api)).client.name).toBe('Noor Haddad')
  })

  test('explains the client limit of the free plan', async () => {
    await renderScreen(<NewBookingScreen params={{}} />, {
      seed: (api) => Array.from({ length: 25 }, () => api.insert('clients', makeClient())),
    })
    await screen.findAllByText('Dana Reyes')

    await pressButton('New client')

    expect(await screen.findByText('Your client list is full')).toBeOnTheScreen()
  })

  test('takes a one-off item when the business has no services', async () => {
    const { api, waitForSync } = await renderScreen(
      <NewBookingScreen params={{ client_id: dana.id }} />,
      { seed: (server) => server.insert('clients', dana) },
    )
    await waitForSync()

    await pressButton('Add service')
    await fillField('Service name', 'Face paint')
    await fillField('Price', '45.50')
    await pressButton('Done')
    await pressButton('Save booking')

    expect((await waitForCreatedBooking(api)).items).toMatchObject([
      { service_id: null, name: 'Face paint', price_cents: 4550 },
    ])
  })

  test('gives each party member their own service', async () => {
    const params = { client_id: dana.id, kind: 'party' }
    const { api } = await renderEditor(<NewBookingScreen params={params} />)

    await pressButton('Add person')
    await fillField('Person 1', 'Tess')
    await pressButton('Add service for Tess')
    await pressButton(/^Event makeup/)
    await pressButton('Add person')
    await fillField('Person 2', 'Zuri')
    await pressButton('Save booking')

    const { items } = await waitForCreatedBooking(api)
    expect(items.map((item) => item.party_member_name)).toEqual(['Tess', 'Zuri'])
  })

  test('of a production can end after midnight', async () => {
    const params = { client_id: dana.id, kind: 'production', start_at: makeInstant('18:00', 1) }
    const { api } = await renderEditor(<NewBookingScreen params={params} />)

    await pickTime('End', 1)
    await pressButton('Save booking')

    const { end_at } = await waitForCreatedBooking(api)
    expect(toEpochMs(end_at)).toBe(toEpochMs(makeInstant('01:00', 2)))
  })

  test('asks before its edits are discarded', async () => {
    await renderEditor(<NewBookingScreen params={{ client_id: dana.id }} />)
    await fillField('Notes', 'Garden entrance')

    await pressButton('Close')

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen()
  })
})

describe('an overlap', () => {
  test('is saved only after "Save anyway"', async () => {
    const editor = <NewBookingScreen params={overlappingParams} />
    const { api } = await renderEditor(editor, [imaniBooking])
    await addService()

    await pressButton('Save booking')
    await screen.findByText('This time is already booked')
    expect(api.list('bookings')).toHaveLength(1)
    await pressButton('Save anyway')

    expect((await waitForCreatedBooking(api)).start_at).toBe(overlappingParams.start_at)
  })

  test('can move to the next free start', async () => {
    const editor = <NewBookingScreen params={overlappingParams} />
    const { api } = await renderEditor(editor, [imaniBooking])
    await addService()

    await pressButton('Save booking')
    await pressButton('Move to 11:00 AM')

    expect((await waitForCreatedBooking(api)).start_at).toBe(makeInstant('11:00', 1))
  })

  test('that only the server knows opens the conflict sheet', async () => {
    const { api, setOnline } = await renderEditor(<NewBookingScreen params={overlappingParams} />)
    await setOnline(false)
    await addService()
    await pressButton('Save booking')
    api.insert('bookings', imaniBooking)

    await setOnline(true)
    await pressButton('Move to 11:00 AM')

    expect((await waitForCreatedBooking(api)).start_at).toBe(makeInstant('11:00', 1))
  })
})

describe('an existing booking', () => {
  const booking = makeBooking({ client: dana, start_at: makeInstant('10:30', 1) })

  test('saves new notes without asking about an accepted overlap', async () => {
    const editor = <EditBookingScreen bookingId={booking.id} />
    const { api } = await renderEditor(editor, [booking, imaniBooking])

    await fillField('Notes', 'Garden entrance')
    await pressButton('Save booking')

    await waitFor(() => expect(api.get('bookings', booking.id).notes).toBe('Garden entrance'))
  })

  test('keeps a field that another device changed while the form was open', async () => {
    const editor = <EditBookingScreen bookingId={booking.id} />
    const { api, waitForSync } = await renderEditor(editor, [booking])
    await fillField('Notes', 'Garden entrance')
    await act(async () => void api.update('bookings', booking.id, { address: 'Suite 12' }))
    await waitForSync()

    await pressButton('Save booking')
    await waitForSync()

    expect(api.get('bookings', booking.id)).toMatchObject({
      notes: 'Garden entrance',
      address: 'Suite 12',
    })
  })

  test('takes its own price for a service', async () => {
    const { api } = await renderEditor(<EditBookingScreen bookingId={booking.id} />, [booking])

    await pressButton(/^Event makeup/)
    await fillField('Price', '80')
    await pressButton('Done')
    await pressButton('Save booking')

    await waitFor(() => expect(api.get('bookings', booking.id).items[0]?.price_cents).toBe(8000))
  })

  test('can be rescheduled', async () => {
    const { api } = await renderEditor(<RescheduleScreen bookingId={booking.id} />, [booking])

    await pickTime('Start', 15)
    await pressButton('Move booking')

    await waitFor(() =>
      expect(api.get('bookings', booking.id).start_at).toBe(makeInstant('15:00', 1)),
    )
  })
})
