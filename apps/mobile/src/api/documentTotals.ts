// The same arithmetic as the server's documents/totals.py; vectors/totals.json tests both.

type Line = { qty: string; unit_cents: number }

export type TotalsInput = {
  line_items: readonly Line[]
  discount_cents: number
  /** When set, replaces `discount_cents`. */
  discount_rate_bp?: number | null
  tax_rate_bp: number
}

type DepositInput = {
  deposit_cents?: number
  /** When set, replaces `deposit_cents`. */
  deposit_percent?: number | null
}

const QTY_DECIMAL_COUNT = 3

/** Returns `cents × numerator ÷ denominator`, exact and rounded half away from zero. */
export function scaleCents(cents: number, numerator: number, denominator: number): number {
  const doubledProduct = 2n * BigInt(Math.abs(cents)) * BigInt(numerator)
  const magnitude = Number((doubledProduct + BigInt(denominator)) / (2n * BigInt(denominator)))
  return cents < 0 ? -magnitude : magnitude
}

/** `rateBp` has at most one decimal. */
function applyRate(cents: number, rateBp: number): number {
  return scaleCents(cents, Math.round(rateBp * 10), 100_000)
}

export function calculateLineAmount({ qty, unit_cents }: Line): number {
  const [wholeDigits = '', fractionDigits = ''] = qty.split('.')
  const thousandths = Number(wholeDigits + fractionDigits.padEnd(QTY_DECIMAL_COUNT, '0'))
  return scaleCents(unit_cents, thousandths, 10 ** QTY_DECIMAL_COUNT)
}

export function calculateTotals(input: TotalsInput) {
  const { line_items, discount_cents, discount_rate_bp = null, tax_rate_bp } = input
  const subtotal = line_items.reduce((sum, line) => sum + calculateLineAmount(line), 0)
  const discount =
    discount_rate_bp === null ? discount_cents : applyRate(subtotal, discount_rate_bp)
  const tax = applyRate(subtotal - discount, tax_rate_bp)
  return { subtotal, discount, tax, total: subtotal - discount + tax }
}

export function calculateDeposit(totalCents: number, input: DepositInput): number {
  const { deposit_cents = 0, deposit_percent = null } = input
  return deposit_percent === null ? deposit_cents : scaleCents(totalCents, deposit_percent, 100)
}
