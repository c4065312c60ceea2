/**
 * What an artist typically charges, in each currency, for work priced at 1 US dollar in the US.
 * These follow local price levels and are not exchange rates.
 */
// prettier-ignore
const PRICE_FACTORS: Record<string, number> = {
  AED: 4, AUD: 1.25, BGN: 0.8, BHD: 0.3, BRL: 2, CAD: 1.15, CHF: 1.2, CLP: 450, CNY: 4,
  COP: 1400, CZK: 12, DKK: 6.5, EGP: 15, EUR: 0.8, GBP: 0.65, GHS: 5, HKD: 7, HUF: 180,
  IDR: 5000, ILS: 3.7, INR: 35, ISK: 140, JMD: 85, JOD: 0.35, JPY: 100, KES: 40, KRW: 900,
  KWD: 0.3, MAD: 4.5, MXN: 9, MYR: 2, NGN: 350, NOK: 10, NZD: 1.25, OMR: 0.3, PEN: 1.7,
  PHP: 25, PKR: 85, PLN: 2, QAR: 4, RON: 2, SAR: 3.5, SEK: 9, SGD: 1.2, THB: 17, TRY: 22,
  TTD: 4, TWD: 18, UAH: 12, USD: 1, VND: 6000, ZAR: 7,
}

/** Rounds to a figure that a price list would show: 23, 95, 140 or 21,000. */
function roundPrice(amount: number): number {
  if (amount < 30) return Math.round(amount)
  const step = amount < 100 ? 5 : 10 ** (Math.floor(Math.log10(amount)) - 1)
  return Math.round(amount / step) * step
}

/** The suggested price in minor units, or null for a currency with no known price level. */
export function suggestPriceCents(
  usdPrice: number,
  { currency, exponent }: { currency: string; exponent: number },
): number | null {
  const factor = PRICE_FACTORS[currency]
  return factor === undefined ? null : roundPrice(usdPrice * factor) * 10 ** exponent
}
