import { groupItems } from './bookingText'

test('items with the same name and price form one group', () => {
  const item = { name: 'Party makeup', price_cents: 12000 }

  expect(groupItems([item, item])).toEqual([{ label: 'Party makeup × 2', totalCents: 24000 }])
})

test('an item without a price is not grouped with a priced one', () => {
  const groups = groupItems([
    { name: 'Editorial', price_cents: 50000 },
    { name: 'Editorial', price_cents: null },
  ])

  expect(groups.map(({ totalCents }) => totalCents)).toEqual([50000, null])
})
