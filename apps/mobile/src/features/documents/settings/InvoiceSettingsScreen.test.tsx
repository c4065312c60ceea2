import { screen } from '@testing-library/react-native'

import { renderScreen } from '@test/renderScreen'
import { fillField, pressButton, pressControl } from '@test/userActions'

import { InvoiceSettingsScreen } from './InvoiceSettingsScreen'

test('saves the edited settings', async () => {
  const { api, waitForSync } = await renderScreen(<InvoiceSettingsScreen />)
  await fillField('How clients pay you', 'Bank transfer')
  await fillField('Next invoice', '120')
  await pressButton(/^Usual payment terms/)
  await pressControl('radio', /30/)

  await pressButton('Save')
  await waitForSync()

  expect(api.list('invoice_settings')).toMatchObject([
    { payment_instructions: 'Bank transfer', next_invoice_number: 120, default_net_days: 30 },
  ])
})

test('refuses a next number that is not above the last one', async () => {
  await renderScreen(<InvoiceSettingsScreen />)
  await fillField('Next invoice', '0')

  await pressButton('Save')

  expect(await screen.findByText('Use 1 or higher')).toBeOnTheScreen()
})
