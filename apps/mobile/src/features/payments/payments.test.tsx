import { screen, waitFor } from '@testing-library/react-native'
import { openBrowserAsync } from 'expo-web-browser'

import type { Payment } from '@/api/generated'
import { MoneyScreen } from '@/features/money/MoneyScreen'
import { makeDocument } from '@test/documentFactories'
import { makeClient } from '@test/factories'
import { ONBOARDING_URL, setPaymentAccount } from '@test/fakeApi/handlers/cardPayments'
import { mockRouter, renderScreen } from '@test/renderScreen'
import { pressButton } from '@test/userActions'

import { CardPaymentsScreen } from './account/CardPaymentsScreen'
import { PaymentDetailScreen } from './detail/PaymentDetailScreen'
import { listPresetRanges } from './earnings/dateRanges'
import { PayNowCode } from './PayNowCode'

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }))

const PAYMENT: Payment = {
  id: 'payment-1',
  created_at: '2027-06-01T12:00:00Z',
  updated_at: '2027-06-01T12:00:00Z',
  paid_at: '2027-06-01T12:00:00Z',
  client_id: 'client-1',
  client_name: 'Imani Cole',
  booking_id: null,
  document_id: 'invoice-1',
  document_number: 'INV-0042',
  quote_id: null,
  provider: 'stripe',
  provider_ref: 'pi_1',
  method: 'card',
  status: 'succeeded',
  currency: 'USD',
  amount_cents: 4200,
  tip_cents: 0,
  fee_cents: 152,
  refunded_cents: 0,
  applied_cents: 4200,
  chargeback_cents: 0,
  net_cents: 4048,
  dispute_status: null,
  flag: null,
}

function renderList(values: Partial<Payment>, filter?: string) {
  return renderScreen(<MoneyScreen params={{ filter }} />, {
    seed: (api) => api.insert('payments', { ...PAYMENT, ...values }),
  })
}

function renderDetail(values: Partial<Payment> = {}) {
  return renderScreen(<PaymentDetailScreen paymentId={PAYMENT.id} />, {
    seed: (api) => api.insert('payments', { ...PAYMENT, ...values }),
  })
}

test('a row shows gross and fee', async () => {
  await renderList({})

  expect(await screen.findByText('Gross $42.00 · Fee $1.52')).toBeOnTheScreen()
})

test('a row says when its fee is pending', async () => {
  await renderList({ fee_cents: null })

  expect(await screen.findByText('Gross $42.00 · Fee pending')).toBeOnTheScreen()
})

test('a method filter hides other payments', async () => {
  await renderList({}, 'cash')

  expect(await screen.findByText('No payments match')).toBeOnTheScreen()
})

test('a payment links to its invoice', async () => {
  await renderDetail()

  await pressButton(/INV-0042/)

  expect(mockRouter.push).toHaveBeenCalledWith('/documents/invoice-1')
})

test('a refund of a card payment updates its status', async () => {
  await renderDetail()

  await pressButton('Refund to their card')
  await pressButton('Refund $42.00')

  expect(await screen.findByText('−$42.00')).toBeOnTheScreen()
})

test('the refund of an overpaid invoice starts at the difference', async () => {
  const line_items = [{ description: 'Brow shaping', qty: '1', unit_cents: 3000 }]
  const invoice = makeDocument(makeClient(), { line_items })
  await renderScreen(<PaymentDetailScreen paymentId={PAYMENT.id} />, {
    seed: (api) => {
      api.insert('documents', invoice)
      api.insert('payments', { ...PAYMENT, document_id: invoice.id, flag: 'overpaid' })
    },
  })
  await screen.findByText('Overpaid by $12.00.')

  await pressButton('Refund to their card')

  expect(await screen.findByRole('button', { name: 'Refund $12.00' })).toBeOnTheScreen()
})

test('dismissing a flag marks the payment as received', async () => {
  await renderDetail({ flag: 'booking_cancelled' })

  await pressButton('Dismiss')

  expect(await screen.findByText('Received')).toBeOnTheScreen()
})

test('a refund is disabled offline', async () => {
  const { setOnline } = await renderDetail()
  await screen.findByText('Stripe fee')

  await setOnline(false)

  expect(screen.getByRole('button', { name: 'Refund to their card' })).toBeDisabled()
})

test('a disputed payment offers no refund', async () => {
  await renderDetail({ dispute_status: 'open' })

  expect(await screen.findByText('The client disputes this payment')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Refund to their card' })).toBeNull()
})

test('connecting asks for the country, then opens Stripe in the browser', async () => {
  await renderScreen(<CardPaymentsScreen />)

  await pressButton('Connect Stripe')
  await pressButton('Yes, continue')

  await waitFor(() => expect(openBrowserAsync).toHaveBeenCalledWith(ONBOARDING_URL))
  expect(await screen.findByText('Setup isn’t finished')).toBeOnTheScreen()
})

test('a restricted account says what to do', async () => {
  await renderScreen(<CardPaymentsScreen />, {
    seed: (api) => setPaymentAccount(api, 'restricted'),
  })

  expect(await screen.findByRole('button', { name: 'Fix this in Stripe' })).toBeEnabled()
})

test('a draft invoice shows its code once it is marked as sent', async () => {
  const client = makeClient()
  const draft = makeDocument(client, { status: 'draft' })
  await renderScreen(<PayNowCode ids={{ document_id: draft.id }} />, {
    seed: (api) => {
      api.insert('clients', client)
      api.insert('documents', draft)
    },
  })

  await pressButton('Show the code')

  expect(await screen.findByLabelText('QR code of the pay page')).toBeOnTheScreen()
})

test('last quarter in February is the end of the previous year', () => {
  const preset = listPresetRanges('2027-02-10').find(({ label }) => label === 'Last quarter')

  expect(preset?.range).toEqual({ start_date: '2026-10-01', end_date: '2026-12-31' })
})
