import { fireEvent, screen } from '@testing-library/react-native'
import { Linking, Platform } from 'react-native'

import { buildTravelZone } from '@/api/travelZones'
import { EMPTY_FORM_VALUES } from '@/features/bookings/editor/bookingFormValues'
import { makeBooking, makeClient } from '@test/factories'
import { renderScreen } from '@test/renderScreen'

import { applyLocationType, applyZone } from './travelFormValues'
import { TravelZonesScreen } from './TravelZonesScreen'
import { TripButtons } from './TripButtons'

const client = makeClient({
  phone: '+15185550142',
  address: '7 Mill Road',
  access_notes: 'Buzzer 3',
})
const houseCall = makeBooking({ client, location_type: 'mobile', address: 'Suite #2\n7 Mill Road' })

test('a zone added offline syncs', async () => {
  const { api, setOnline, waitForSync } = await renderScreen(<TravelZonesScreen />)
  fireEvent.press(await screen.findByRole('button', { name: 'Add a zone' }))
  await setOnline(false)
  fireEvent.changeText(screen.getByLabelText('Name'), 'Hudson')
  fireEvent.changeText(screen.getByLabelText('Fee'), '25')

  fireEvent.press(screen.getByRole('button', { name: 'Save' }))
  await screen.findByText('30 min each way')
  await setOnline(true)
  await waitForSync()

  expect(api.list('travel_zones')).toMatchObject([{ name: 'Hudson', fee_cents: 2500 }])
})

test('Directions hands the address to the maps app', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true)
  await renderScreen(<TripButtons booking={houseCall} />)

  fireEvent.press(screen.getByRole('button', { name: 'Directions' }))

  const prefix = Platform.OS === 'ios' ? 'maps://?daddr=' : 'geo:0,0?q='
  expect(openUrl).toHaveBeenLastCalledWith(`${prefix}Suite%20%232%2C%207%20Mill%20Road`)
})

test('On my way opens a text with the arrival time', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true)
  await renderScreen(<TripButtons booking={houseCall} />)

  fireEvent.press(screen.getByRole('button', { name: 'On my way' }))

  expect(openUrl).toHaveBeenLastCalledWith(
    expect.stringMatching(/^sms:\+15185550142[&?]body=Hi%20Dana.*10%3A00/),
  )
})

test('a house call starts with the client’s saved address and access notes', () => {
  expect(applyLocationType(EMPTY_FORM_VALUES, 'mobile', client)).toMatchObject({
    address: '7 Mill Road',
    access_notes: 'Buzzer 3',
  })
})

test('returning to the studio drops the saved address and the zone', () => {
  const zone = buildTravelZone({ name: 'Hudson', fee_cents: 2500 })
  const values = applyZone(applyLocationType(EMPTY_FORM_VALUES, 'mobile', client), zone)

  expect(applyLocationType(values, 'studio', client)).toEqual(EMPTY_FORM_VALUES)
})
