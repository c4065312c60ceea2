import { Linking } from 'react-native'
import { makeBooking, makeClient } from '@test/factories'
import { renderScreen } from '@test/renderScreen'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { ClientProfileScreen } from './ClientProfileScreen'

const dana = makeClient({
  name: 'Dana Reyes',
  allergies: 'Latex',
  phone: '+15185550142',
  email: 'dana@example.com',
})

async function renderProfile(tab = 'overview') {
  const rendered = await renderScreen(<ClientProfileScreen />, {
    params: { id: dana.id, tab },
    seed(api) {
      api.insert('clients', dana)
      api.insert('bookings', makeBooking({ client: dana }))
    },
  })
  await screen.findByText('Dana Reyes')
  await rendered.waitForSync()
  return rendered
}

async function chooseMenuAction(name: RegExp) {
  fireEvent.press(screen.getByRole('button', { name: 'More actions' }))
  fireEvent.press(await screen.findByRole('button', { name }))
}

test('allergies show on a tab other than the overview', async () => {
  await renderProfile('notes')

  expect(screen.getByText('Latex')).toBeOnTheScreen()
})

test('the menu writes an email to the client', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true)
  await renderProfile()

  await chooseMenuAction(/Write an email/)

  await waitFor(() => expect(openUrl).toHaveBeenCalledWith('mailto:dana@example.com'))
})

test('archiving works offline', async () => {
  const { setOnline } = await renderProfile()
  await setOnline(false)

  await chooseMenuAction(/Archive/)

  expect(await screen.findByText('Restore')).toBeOnTheScreen()
})

test('the delete confirmation counts the linked records', async () => {
  await renderProfile()

  await chooseMenuAction(/Delete/)

  expect(await screen.findByText('1 booking')).toBeOnTheScreen()
})

test('offline, the delete confirmation names every kind of record', async () => {
  const { setOnline } = await renderProfile()
  await setOnline(false)

  await chooseMenuAction(/Delete/)

  expect(await screen.findByText('Any portfolio items')).toBeOnTheScreen()
})

test('an unknown id shows that the client is gone', async () => {
  await renderScreen(<ClientProfileScreen />, { params: { id: dana.id } })

  expect(await screen.findByText('This client is gone')).toBeOnTheScreen()
})
