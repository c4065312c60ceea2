import { fireEvent, screen } from '@testing-library/react-native'

import { makeBooking, makeClient } from '@test/factories'
import { setPaymentAccount } from '@test/fakeApi/handlers/cardPayments'
import { createFakeCamera } from '@test/fakeFiles'
import { mockRouter, renderScreen } from '@test/renderScreen'

import { CheckOutScreen } from './CheckOutScreen'

const client = makeClient()
const booking = makeBooking({ client, status: 'completed' })

async function renderCheckOut() {
  const takePhoto = jest.fn(async () => [])
  const rendered = await renderScreen(<CheckOutScreen bookingId={booking.id} />, {
    adapters: { camera: { ...createFakeCamera(), takePhoto } },
    seed: (api) => {
      api.insert('clients', client)
      api.insert('bookings', booking)
      setPaymentAccount(api, 'active')
    },
  })
  await screen.findByText('Skip photos')
  return { ...rendered, takePhoto }
}

test('every step can be skipped, which saves nothing', async () => {
  const { api, waitForSync } = await renderCheckOut()

  for (const label of ['Skip photos', 'Skip look', 'Skip balance', 'Finish']) {
    fireEvent.press(await screen.findByText(label))
  }
  await waitForSync()

  expect(mockRouter.back).toHaveBeenCalled()
  expect([...api.list('looks'), ...api.list('documents')]).toEqual([])
})

test('going back to the photos does not open the camera again', async () => {
  const { takePhoto } = await renderCheckOut()

  fireEvent.press(screen.getByRole('tab', { name: 'Look' }))
  await screen.findByText('Record the look')
  fireEvent.press(screen.getByRole('tab', { name: 'Photos' }))
  await screen.findByText('Skip photos')

  expect(takePhoto).toHaveBeenCalledTimes(1)
})

test('taking a payment invoices the booked services first', async () => {
  const { api, waitForSync } = await renderCheckOut()

  fireEvent.press(screen.getByRole('tab', { name: 'Balance' }))
  fireEvent.press(await screen.findByText('Record a payment'))
  await screen.findByText('Save payment')
  await waitForSync()

  expect(api.list('documents')).toMatchObject([
    { booking_ids: [booking.id], totals_cents: { total: 10000 } },
  ])
})

test('the pay-now code is for a new invoice of the booked services', async () => {
  const { api } = await renderCheckOut()

  fireEvent.press(screen.getByRole('tab', { name: 'Balance' }))
  fireEvent.press(await screen.findByText('Show a code to pay'))
  fireEvent.press(await screen.findByText('Show the code'))

  expect(await screen.findByLabelText('QR code of the pay page')).toBeOnTheScreen()
  expect(api.list('documents')).toMatchObject([{ booking_ids: [booking.id], status: 'sent' }])
})
