import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import type { Service } from '@/api/generated'
import { makeService } from '@test/factories'
import { makeTemplate } from '@test/paperworkFactories'
import { mockRouter, renderScreen } from '@test/renderScreen'
import { fillField, pressButton, pressControl } from '@test/userActions'

import { EditServiceScreen } from './EditServiceScreen'
import { NewServiceScreen } from './NewServiceScreen'

async function saveService() {
  fireEvent.press(screen.getByRole('button', { name: 'Save service' }))
  await waitFor(() => expect(mockRouter.back).toHaveBeenCalled())
}

test('a service saved offline syncs with its price and deposit', async () => {
  const { api, setOnline, waitForSync } = await renderScreen(<NewServiceScreen />)
  await setOnline(false)
  await fillField('Name', 'Event makeup')
  await fillField('Price before tax', '140')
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
  await fillField('Price before tax', '50')
  fireEvent.press(screen.getByRole('tab', { name: 'Amount' }))
  await fillField('Deposit amount', '60')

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

describe('required intake form', () => {
  const form = makeTemplate({ type: 'intake', title: 'Skin questions' })

  function renderService(service: Service) {
    return renderScreen(<EditServiceScreen />, {
      params: { id: service.id },
      seed: (api) => [api.insert('services', service), api.insert('templates', form)],
    })
  }

  test('is saved with the service', async () => {
    const { api, waitForSync } = await renderService(makeService())
    await pressButton('Required intake form, None')
    await pressControl('radio', /Skin questions/)

    await saveService()
    await waitForSync()

    expect(api.list('services')).toMatchObject([{ intake_form_id: form.id }])
  })

  test('can be cleared', async () => {
    const { api, waitForSync } = await renderService(makeService({ intake_form_id: form.id }))
    await pressButton('Clear Required intake form')

    await saveService()
    await waitForSync()

    expect(api.list('services')).toMatchObject([{ intake_form_id: null }])
  })
})
