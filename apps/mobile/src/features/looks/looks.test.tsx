import { fireEvent, screen } from '@testing-library/react-native'
import type { ReactElement } from 'react'

import type { Look } from '@/api/generated'
import { buildPatchTest } from '@/api/patchTests'
import { makeBooking, makeClient, makeInstant } from '@test/factories'
import { LIPSTICK, makeLook } from '@test/lookFactories'
import { renderScreen } from '@test/renderScreen'

import { BookingLooksSection } from './BookingLooksSection'
import { EditLookScreen } from './editor/EditLookScreen'
import { NewLookScreen } from './editor/NewLookScreen'

const client = makeClient({ name: 'Dana Reyes', allergies: 'Latex' })
const booking = makeBooking({ client })
const pastBooking = makeBooking({ client, start_at: makeInstant('10:00', -30) })
const pastLook = makeLook(pastBooking, { title: 'Soft bronze' })
const failedTest = buildPatchTest({
  client_id: client.id,
  product: 'Spirit gum',
  tested_on: '2026-12-01',
  result: 'failed',
  validity_months: 6,
})

async function renderWithHistory(element: ReactElement) {
  const rendered = await renderScreen(element, {
    seed: (api) => [
      api.insert('clients', client),
      api.insert('bookings', booking),
      api.insert('bookings', pastBooking),
      api.insert('looks', pastLook),
      api.insert('patch_tests', failedTest),
    ],
  })
  async function findSavedLook(bookingId: string) {
    await rendered.waitForSync()
    return (rendered.api.list('looks') as Look[]).find((look) => look.booking_id === bookingId)
  }
  return { ...rendered, findSavedLook }
}

async function typeProductName(name: string) {
  fireEvent.press(await screen.findByText('Add a product'))
  fireEvent.changeText(await screen.findByLabelText('Product'), name)
}

test('the last look is copied offline and syncs later', async () => {
  const { setOnline, findSavedLook } = await renderWithHistory(
    <BookingLooksSection booking={booking} />,
  )
  await screen.findByText('Last time')
  await setOnline(false)

  fireEvent.press(screen.getByText('Copy this look'))
  await screen.findByText('Look')
  await setOnline(true)

  expect(await findSavedLook(booking.id)).toMatchObject({
    title: 'Soft bronze',
    products: [LIPSTICK],
  })
})

test('a suggested product fills its fields and colours the chart', async () => {
  const { findSavedLook } = await renderWithHistory(<NewLookScreen bookingId={booking.id} />)

  await typeProductName('rosew')
  fireEvent.press(await screen.findByText('Matte lipstick'))
  fireEvent.press(screen.getByText('Save'))
  await screen.findByLabelText('Remove Matte lipstick')
  fireEvent.press(screen.getByText('Save look'))

  expect(await findSavedLook(booking.id)).toMatchObject({
    products: [LIPSTICK],
    face_colors: { lip_upper: LIPSTICK.color },
  })
})

test.each([
  ['Liquid latex', /matches Dana Reyes’s allergy: latex/],
  ['Matte spirit gum', /failed a patch test/],
])('typing %s shows a warning', async (name, expectedWarning) => {
  await renderWithHistory(<NewLookScreen bookingId={booking.id} />)

  await typeProductName(name)

  expect(await screen.findByText(expectedWarning)).toBeOnTheScreen()
})

test('one side of a region is coloured by hand', async () => {
  const { findSavedLook } = await renderWithHistory(<EditLookScreen lookId={pastLook.id} />)

  fireEvent.press(await screen.findByRole('tab', { name: 'Cheeks' }))
  fireEvent.press(screen.getByRole('tab', { name: 'Their left' }))
  fireEvent.press(screen.getByRole('radio', { name: 'Coral' }))
  await screen.findByText('No colour')
  fireEvent.press(screen.getByText('Save look'))

  expect((await findSavedLook(pastBooking.id))?.face_colors).toEqual({ cheek_right: '#EA7865' })
})
