import {
  formatMoney,
  formatMoneyInput,
  formatShortMoney,
  getCurrencySymbol,
  parseDecimal,
  parseMoney,
} from './money'

const DOLLARS = { locale: 'en-US', currency: 'USD', exponent: 2 }
const EUROS = { locale: 'de-DE', currency: 'EUR', exponent: 2 }
const YEN = { locale: 'en-US', currency: 'JPY', exponent: 0 }
const DINARS = { locale: 'en-US', currency: 'KWD', exponent: 3 }

test.each([
  [108000, DOLLARS, '$1,080.00'],
  [-4000, DOLLARS, '−$40.00'],
  [5, DOLLARS, '$0.05'],
  [999999999999999, DOLLARS, '$9,999,999,999,999.99'],
  [123450, EUROS, '1.234,50\u00a0€'],
  [15000, YEN, '¥15,000'],
  [1005, DINARS, 'KWD\u00a01.005'],
])('formatMoney formats %i minor units of %j as %s', (cents, format, expectedText) => {
  expect(formatMoney(cents, format)).toBe(expectedText)
})

test.each([
  ['1,234.50', DOLLARS, 123450],
  ['$19.99', DOLLARS, 1999],
  ['12,5', DOLLARS, 1250],
  ['.5', DOLLARS, 50],
  ['١٢٫٥', DOLLARS, 1250],
  ['1.234,50', EUROS, 123450],
  ['1 234,50 €', EUROS, 123450],
  ['1.234', EUROS, 123400],
  ['15,000', YEN, 15000],
  ['1.005', DINARS, 1005],
])('parseMoney reads %s in %j as %i minor units', (text, format, expectedCents) => {
  expect(parseMoney(text, format)).toBe(expectedCents)
})

test.each(['', '.', 'abc', '-5', '1.005', '1.2.3', '1e3', '9'.repeat(16)])(
  'parseMoney rejects %j',
  (text) => {
    expect(parseMoney(text, DOLLARS)).toBeNull()
  },
)

test.each([
  [108000, DOLLARS, '$1,080'],
  [48650, DOLLARS, '$486.50'],
  [15000, YEN, '¥15,000'],
])('formatShortMoney formats %i minor units of %j as %s', (cents, format, expectedText) => {
  expect(formatShortMoney(cents, format)).toBe(expectedText)
})

test('formatMoneyInput uses the decimal separator of the locale', () => {
  expect(formatMoneyInput(123450, EUROS)).toBe('1234,50')
})

test('parseDecimal does not read a leading zero as a digit group', () => {
  expect(parseDecimal('0.125', 'de-DE', 3)).toBe('0.125')
})

test('getCurrencySymbol returns the symbol alone', () => {
  expect(getCurrencySymbol(EUROS)).toBe('€')
})
