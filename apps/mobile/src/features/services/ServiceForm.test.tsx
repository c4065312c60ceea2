import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { makeService } from '@test/factories'
import { mockRouter, renderScreen } from '@test/renderScreen'

import { EditServiceScreen } from './EditServiceScreen'
import { NewServiceScreen } from './NewServiceScreen'

function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text)
}

async function saveService() {
  fireEvent.press(screen.getByRole('button', { name: 'Save service' }))
  await waitFor(() => expect(mockRouter.back).toHaveBeenCalled())
}

test('a service saved offline syncs with its price and deposit', async () => {
  const { api, setOnline, waitForSync } = await renderScreen(<NewServiceScreen />)
  await setOnline(false)
  fillField('Name', 'Event makeup')
  fillField('Price before tax', '140')
  fireEvent.press(screen.getByRole('tab', { name: 'Percent' }))

  await saveService()
  await setOnline(true)
  await waitForSync()

  expect(api.list('services')).toMatchObject([
    { name: 'Event makeup', price_cents: 14_000, deposit_type: 'percent', deposit_value: 30 },
  ])
})

test('a deposit above the price is refused', async () => {
  await renderScreen(<NewServiceScreen />)
  fillField('Price before tax', '50')
  fireEvent.press(screen.getByRole('tab', { name: 'Amount' }))
  fillField('Deposit amount', '60')

  fireEvent.press(screen.getByRole('button', { name: 'Save service' }))

  expect(await screen.findByText('The deposit can’t be more than the price')).toBeOnTheScreen()
})

test('a service that becomes quote-only loses its price and deposit', async () => {
  const service = makeService({ price_cents: 14_000, deposit_type: 'percent', deposit_value: 30 })
  const { api, waitForSync } = await renderScreen(<EditServiceScreen />, {
    params: { id: service.id },
    seed: (api) => api.insert('services', service),
  })
  fireEvent.press(await screen.findByRole('tab', { name: 'By quote' }))

  await saveService()
  await waitForSync()

  expect(api.list('services')).toMatchObject([
    { price_type: 'quote', price_cents: null, deposit_type: 'none' },
  ])
})
