import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { Linking } from 'react-native'

import { PARTY_MEMBER_DEFAULTS } from '@/api/bookingChanges'
import type { Booking } from '@/api/generated'
import { createId } from '@/offline/ids'
import { makeBooking, makeClient } from '@test/factories'
import { renderScreen } from '@test/renderScreen'
import { pressButton } from '@test/userActions'

import { BookingDetailScreen } from './BookingDetailScreen'

const client = makeClient({ name: 'Dana Reyes', phone: '(518) 555-0142' })
const otherClient = makeClient({ name: 'Imani Cole' })

async function renderDetail(booking: Booking, ...others: Booking[]) {
  const rendered = await renderScreen(<BookingDetailScreen bookingId={booking.id} />, {
    seed: (api) => {
      for (const record of [client, otherClient]) api.insert('clients', record)
      for (const record of [booking, ...others]) api.insert('bookings', record)
    },
  })
  await screen.findByRole('button', { name: 'More actions' })
  await rendered.waitForSync()
  return { ...rendered, getStatus: () => rendered.api.get('bookings', booking.id).status }
}

test('the total adds the prices of the services', async () => {
  await renderDetail(makeBooking({ client, items: [{}, { name: 'Lashes', price_cents: 2500 }] }))

  expect(screen.getByText('$125.00')).toBeOnTheScreen()
})

test('a one-off studio booking has no party, travel or production sections', async () => {
  await renderDetail(makeBooking({ client }))

  expect(screen.getByText('Services')).toBeOnTheScreen()
  expect(
    screen.queryByText(/party|timeline|expense|parking|leave by|application/i),
  ).not.toBeOnTheScreen()
})

test('a party member is listed with their own service', async () => {
  const member = { ...PARTY_MEMBER_DEFAULTS, id: createId(), name: 'Tess Moreau', sort: 0 }
  const items = [{ name: 'Party makeup', party_member_id: member.id }]

  await renderDetail(makeBooking({ client, kind: 'party', party_members: [member], items }))

  expect(screen.getByText('Tess Moreau')).toBeOnTheScreen()
  expect(screen.getAllByText('Party makeup')).toHaveLength(2)
})

test('an overlapping booking is flagged', async () => {
  await renderDetail(makeBooking({ client }), makeBooking({ client: otherClient }))

  expect(await screen.findByText('Overlaps Imani Cole')).toBeOnTheScreen()
})

test('the call button dials the client’s number', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true)
  await renderDetail(makeBooking({ client }))

  await pressButton('Call Dana Reyes')

  expect(openUrl).toHaveBeenCalledWith('tel:5185550142')
})

test('a check-in made offline shows at once and syncs on reconnecting', async () => {
  const { setOnline, getStatus } = await renderDetail(makeBooking({ client }))
  await setOnline(false)

  await pressButton('Check in')
  expect(await screen.findByText('Checked in')).toBeOnTheScreen()
  await setOnline(true)

  await waitFor(() => expect(getStatus()).toBe('checked_in'))
})

test('the toast undoes a no-show', async () => {
  const { getStatus } = await renderDetail(makeBooking({ client }))
  await pressButton('More actions')
  await pressButton('Mark as no-show')
  await waitFor(() => expect(getStatus()).toBe('no_show'))

  fireEvent.press(screen.getByText('Undo'))

  await waitFor(() => expect(getStatus()).toBe('confirmed'))
})

test('the menu undoes a check-out', async () => {
  const booking = makeBooking({ client, status: 'completed', previous_status: 'checked_in' })
  const { getStatus } = await renderDetail(booking)

  await pressButton('More actions')
  await pressButton('Undo check-out')

  await waitFor(() => expect(getStatus()).toBe('checked_in'))
})

test('reopening into a time that was taken needs "Save anyway"', async () => {
  const booking = makeBooking({ client, status: 'cancelled', previous_status: 'confirmed' })
  const { getStatus } = await renderDetail(booking, makeBooking({ client: otherClient }))

  await pressButton('Reopen booking')
  await screen.findByText('This time is already booked')
  expect(getStatus()).toBe('cancelled')
  await pressButton('Save anyway')

  await waitFor(() => expect(getStatus()).toBe('confirmed'))
})

test('a reopening that the server refuses opens the conflict sheet', async () => {
  const booking = makeBooking({ client, status: 'cancelled', previous_status: 'confirmed' })
  const { api, setOnline, getStatus } = await renderDetail(booking)
  await setOnline(false)
  await pressButton('Reopen booking')
  await screen.findByText('Confirmed')
  api.insert('bookings', makeBooking({ client: otherClient }))

  await setOnline(true)
  await pressButton('Save anyway')

  await waitFor(() => expect(getStatus()).toBe('confirmed'))
})

test('the policies that the client accepted can be read', async () => {
  await renderDetail(makeBooking({ client, source: 'page', accepted_policies: 'No refunds.' }))

  fireEvent.press(screen.getByText('Policies'))

  expect(await screen.findByText('No refunds.')).toBeOnTheScreen()
})

test('sharing a revoked booking link shares a new one', async () => {
  const { api, adapters } = await renderDetail(makeBooking({ client }))
  const url = 'http://api.test/manage/new-token'
  api.setRoute('GET /bookings/:id/manage-link', () => ({ url: null }))
  api.setRoute('POST /bookings/:id/manage-link/renew', () => ({ url }))

  fireEvent.press(screen.getByText('Share booking link'))

  await waitFor(() =>
    expect(adapters.sharing.shareText).toHaveBeenCalledWith({
      title: 'Your booking',
      message: url,
    }),
  )
})

test('an unknown id shows that the booking is gone', async () => {
  await renderScreen(<BookingDetailScreen bookingId={createId()} />)

  expect(await screen.findByText('This booking is gone')).toBeOnTheScreen()
})
