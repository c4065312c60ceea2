/** `exponent` is the number of decimals in the currency's minor unit: USD 2, JPY 0, KWD 3. */
export type MoneyFormat = { locale: string; currency: string; exponent: number }

// A decimal of up to 15 digits converts to a double and back without loss.
const MAX_DIGIT_COUNT = 15

const currencyFormatCache = new Map<string, Intl.NumberFormat>()

function getCurrencyFormat({ locale, currency, exponent }: MoneyFormat): Intl.NumberFormat {
  const cacheKey = [locale, currency, exponent].join()
  const currencyFormat =
    currencyFormatCache.get(cacheKey) ??
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: exponent,
      maximumFractionDigits: exponent,
    })
  currencyFormatCache.set(cacheKey, currencyFormat)
  return currencyFormat
}

// Hermes on iOS has no NumberFormat.formatToParts, so the separator is read from a sample.
function getDecimalSeparator(locale: string): '.' | ',' {
  return new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.'
}

/** Maps Arabic-Indic digits and separators, which some keypads type, to ASCII. */
function normalizeDigits(text: string): string {
  return text
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.')
    .replace(/\u066c/g, ',')
}

/** Converts minor units to a decimal string: (123450, 2) gives '1234.50'. */
function toDecimalString(cents: number, exponent: number): string {
  const sign = cents < 0 ? '-' : ''
  const digits = String(Math.abs(cents)).padStart(exponent + 1, '0')
  if (exponent === 0) return sign + digits
  return `${sign}${digits.slice(0, -exponent)}.${digits.slice(-exponent)}`
}

export function formatMoney(cents: number, format: MoneyFormat): string {
  const amount = Number(toDecimalString(cents, format.exponent))
  return getCurrencyFormat(format).format(amount).replace('-', '−')
}

/** Omits the decimals of a whole amount: '$486', but '$486.50'. */
export function formatShortMoney(cents: number, format: MoneyFormat): string {
  const unitCents = 10 ** format.exponent
  return cents % unitCents === 0
    ? formatMoney(cents / unitCents, { ...format, exponent: 0 })
    : formatMoney(cents, format)
}

/** Writes a decimal string such as '1.5' with the locale's decimal separator. */
export function formatDecimal(decimal: string, locale: string): string {
  return decimal.replace('.', getDecimalSeparator(locale))
}

/** Formats an amount for a text field: no currency symbol and no grouping. */
export function formatMoneyInput(cents: number, format: MoneyFormat): string {
  return formatDecimal(toDecimalString(cents, format.exponent), format.locale)
}

export function getCurrencySymbol(format: MoneyFormat): string {
  return normalizeDigits(getCurrencyFormat({ ...format, exponent: 0 }).format(0))
    .replace('0', '')
    .trim()
}

/**
 * Parses a non-negative number typed in `locale` to a decimal string such as '1234.5'.
 * Returns null for malformed text and for more than `maxDecimals` decimals; it never rounds.
 */
export function parseDecimal(text: string, locale: string, maxDecimals: number): string | null {
  const compactText = normalizeDigits(text).replace(/[\s'’]/g, '')
  const groupedPattern =
    getDecimalSeparator(locale) === ','
      ? /^([1-9]\d{0,2}(?:\.\d{2,3})*\.\d{3})(?:,(\d*))?$/
      : /^([1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/
  // Without grouping either separator is a decimal point: a keypad may offer only the other one.
  const match = groupedPattern.exec(compactText) ?? /^(\d*)(?:[.,](\d*))?$/.exec(compactText)
  if (!match || !/\d/.test(compactText)) return null

  const wholeDigits = (match[1] ?? '').replace(/\D/g, '').replace(/^0+/, '') || '0'
  const fractionDigits = (match[2] ?? '').replace(/0+$/, '')
  if (fractionDigits.length > maxDecimals) return null
  return fractionDigits ? `${wholeDigits}.${fractionDigits}` : wholeDigits
}

/** Parses a typed amount to minor units, or returns null if it is not a valid amount. */
export function parseMoney(text: string, format: MoneyFormat): number | null {
  const amountText = text.replace(getCurrencySymbol(format), '')
  const decimal = parseDecimal(amountText, format.locale, format.exponent)
  if (decimal === null) return null

  const [wholeDigits = '', fractionDigits = ''] = decimal.split('.')
  const digits = wholeDigits + fractionDigits.padEnd(format.exponent, '0')
  return digits.length > MAX_DIGIT_COUNT ? null : Number(digits)
}
