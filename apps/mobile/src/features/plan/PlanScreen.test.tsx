import { screen } from '@testing-library/react-native'

import type { Billing } from '@/adapters/billing'
import { unavailableBilling } from '@/adapters/device/billing'
import { makeClient } from '@test/factories'
import { VALID_RECEIPT } from '@test/fakeApi/handlers/plan'
import { renderScreen } from '@test/renderScreen'
import { pressButton } from '@test/userActions'

import { PlanScreen } from './PlanScreen'

function renderPaywall(overrides: Partial<Billing>) {
  const billing: Billing = {
    ...unavailableBilling,
    getOffer: async () => ({ title: 'Brushbook Pro', price: '$12.99', period: 'month' }),
    ...overrides,
  }
  return renderScreen(<PlanScreen />, { adapters: { billing } })
}

test('says that purchases are unavailable without a store', async () => {
  await renderScreen(<PlanScreen />)

  expect(await screen.findByText('Purchases aren’t available')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /^Subscribe/ })).toBeNull()
})

test('shows usage against the client limit', async () => {
  await renderScreen(<PlanScreen />, { seed: (api) => api.insert('clients', makeClient()) })

  expect(await screen.findByText('1 of 25')).toBeOnTheScreen()
})

test.each([
  ['pending', 'Waiting for the store'],
  ['cancelled', 'Purchase cancelled'],
  ['failed', 'The purchase didn’t go through'],
] as const)('explains a %s purchase', async (status, expectedTitle) => {
  await renderPaywall({ purchase: async () => ({ status }) })

  await pressButton('Subscribe for $12.99 a month')

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen()
})

test('stays on the free plan when the server refuses the receipt', async () => {
  const receipt = { ...VALID_RECEIPT, receipt: 'unsigned' }
  await renderPaywall({ purchase: async () => ({ status: 'purchased', receipt }) })

  await pressButton('Subscribe for $12.99 a month')

  expect(await screen.findByText(/couldn’t confirm this purchase/)).toBeOnTheScreen()
  expect(screen.getByText('Free plan')).toBeOnTheScreen()
})

test('restores a subscription', async () => {
  await renderPaywall({ restore: async () => VALID_RECEIPT })

  await pressButton('Restore purchase')

  expect(await screen.findByText('Pro is restored')).toBeOnTheScreen()
})
