import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { buildExpense } from '@/api/expenses'
import type { Expense } from '@/api/generated'
import { MediaSync } from '@/features/photos/MediaSync'
import { makeDocument } from '@test/documentFactories'
import { makeBooking, makeClient } from '@test/factories'
import { createFakeCamera } from '@test/fakeFiles'
import { mockRouter, renderScreen } from '@test/renderScreen'
import { fillField, pressButton, pressButtons } from '@test/userActions'

import { listUnbilledLines } from './expenseAmounts'
import { ExpensesSection } from './ExpensesSection'
import { NewExpenseScreen } from './NewExpenseScreen'

const PHOTO_FILE = { uri: 'cache://photo' }
const client = makeClient()

function makeExpense(overrides: Partial<Expense> = {}): Expense {
  const values = { date: '2027-06-12', distance_unit: 'mi', unit_cost_cents: 1200 } as const
  return { ...buildExpense(values), kind: 'parking', is_billable: true, ...overrides }
}

describe('listUnbilledLines', () => {
  test('adds the markup to each unit', () => {
    const expense = makeExpense({ qty: '3', unit_cost_cents: 1005, markup_percent: 10 })

    expect(listUnbilledLines([expense], [])).toMatchObject([{ qty: '3', unit_cents: 1106 }])
  })

  test('leaves out an expense that is not billable', () => {
    expect(listUnbilledLines([makeExpense({ is_billable: false })], [])).toEqual([])
  })

  test('leaves out an expense on an invoice that has not synced', () => {
    const expenses = [makeExpense()]
    const draft = makeDocument(client, {
      status: 'draft',
      line_items: listUnbilledLines(expenses, []),
    })

    expect(listUnbilledLines(expenses, [draft])).toEqual([])
  })

  test('includes an expense whose line was removed since the last sync', () => {
    const invoice = makeDocument(client)

    expect(listUnbilledLines([makeExpense({ invoice_id: invoice.id })], [invoice])).toHaveLength(1)
  })
})

test('mileage saved offline syncs at the business’s rate', async () => {
  const { api, setOnline, waitForSync } = await renderScreen(
    <NewExpenseScreen params={{ kind: 'mileage' }} />,
  )
  await setOnline(false)
  fireEvent.changeText(screen.getByLabelText('Distance'), '18.5')

  fireEvent.press(screen.getByRole('button', { name: 'Save expense' }))
  await waitFor(() => expect(mockRouter.back).toHaveBeenCalled())
  await setOnline(true)
  await waitForSync()

  expect(api.list('expenses')).toMatchObject([
    { qty: '18.5', unit_cost_cents: 70, distance_unit: 'mi' },
  ])
})

test('an expense added to the open invoice can’t be billed again', async () => {
  const booking = makeBooking({ client, location_type: 'mobile' })
  await renderScreen(<ExpensesSection booking={booking} />, {
    seed: (api) => {
      api.insert('clients', client)
      api.insert('documents', makeDocument(client, { booking_id: booking.id }))
      api.insert('expenses', makeExpense({ booking_id: booking.id }))
    },
  })

  fireEvent.press(await screen.findByRole('button', { name: 'Bill $12.00 of expenses' }))
  fireEvent.press(await screen.findByText('Add to INV-0042'))

  expect(await screen.findByText('Invoiced')).toBeOnTheScreen()
  expect(screen.queryByText('Bill $12.00 of expenses')).not.toBeOnTheScreen()
})

describe('receipt', () => {
  async function renderWithReceipt() {
    const rendered = await renderScreen(
      <>
        <MediaSync />
        <NewExpenseScreen params={{ kind: 'mileage' }} />
      </>,
      { adapters: { camera: { ...createFakeCamera(), takePhoto: async () => [PHOTO_FILE] } } },
    )
    await fillField('Distance', '10')
    await pressButton('Take photo')
    await screen.findByRole('button', { name: 'Remove receipt' })
    return rendered
  }

  test('is uploaded and saved with the expense', async () => {
    const { api, waitForSync } = await renderWithReceipt()

    await pressButton('Save expense')
    await waitForSync()

    await waitFor(() => expect(api.list('media')).toHaveLength(1))
    expect(api.list('expenses')).toMatchObject([{ receipt_media_id: api.list('media')[0]?.id }])
  })

  test('can be removed before saving', async () => {
    const { api, waitForSync } = await renderWithReceipt()

    await pressButtons('Remove receipt', 'Save expense')
    await waitForSync()

    expect(api.list('expenses')).toMatchObject([{ receipt_media_id: null }])
  })
})
