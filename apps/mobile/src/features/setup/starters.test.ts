import { suggestPriceCents } from './localPrices'
import { buildSetupDefaults } from './setupDefaults'
import { listStarterWindows } from './starters'

const REGIONS = {
  countries: [{ code: 'JP', name: 'Japan', currency: 'JPY' }],
  currencies: [{ code: 'JPY', name: 'Japanese Yen', exponent: 0 }],
  timezones: ['Asia/Tokyo'],
}

test.each([
  ['USD', 2, 12_000],
  ['GBP', 2, 8000],
  ['JPY', 0, 12_000],
  ['KWD', 3, 35_000],
  ['IDR', 2, 60_000_000],
])('suggests a round local price in %s', (currency, exponent, expectedCents) => {
  expect(suggestPriceCents(120, { currency, exponent })).toBe(expectedCents)
})

test('suggests no price in a currency without a known price level', () => {
  expect(suggestPriceCents(120, { currency: 'MGA', exponent: 0 })).toBeNull()
})

test('the hours of two kinds of work merge on a shared day', () => {
  const windows = listStarterWindows(['bridal', 'freelance'])

  expect(windows.filter(({ weekday }) => weekday === 6)).toEqual([
    { weekday: 6, start_min: 7 * 60, end_min: 18 * 60 },
  ])
})

test('the region defaults to the phone’s', () => {
  const defaults = buildSetupDefaults(REGIONS, { countryCode: 'JP', timeZone: 'Asia/Tokyo' })

  expect(defaults).toMatchObject({ country: 'JP', currency: 'JPY', timezone: 'Asia/Tokyo' })
})

test('a region that the server does not list is left to the artist', () => {
  const defaults = buildSetupDefaults(REGIONS, { countryCode: '419', timeZone: 'GMT+9' })

  expect(defaults).toMatchObject({ country: '', currency: '', timezone: '' })
})
