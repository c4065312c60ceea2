import { act } from '@testing-library/react-native'

import { makeClient } from '@test/factories'
import { renderDataHook } from '@test/renderScreen'

import vectors from '../../../../vectors/totals.json'
import { calculateDeposit, calculateTotals } from './documentTotals'
import { createDocument } from './generated'

describe.each(vectors)('$name', (vector) => {
  const { name: _name, expected_totals, expected_deposit_cents = 0, ...input } = vector

  test('in the app', () => {
    const totals = calculateTotals(input)

    expect(totals).toEqual(expected_totals)
    expect(calculateDeposit(totals.total, input)).toBe(expected_deposit_cents)
  })

  test('in the fake API', async () => {
    const client = makeClient()
    await renderDataHook(() => null, { seed: (api) => api.insert('clients', client) })
    const line_items = input.line_items.map((line) => ({ ...line, description: 'Makeup' }))

    const { data } = await act(() =>
      createDocument({ body: { ...input, line_items, client_id: client.id } }),
    )

    expect(data.totals_cents).toMatchObject(expected_totals)
    expect(data.deposit_cents).toBe(expected_deposit_cents)
  })
})
