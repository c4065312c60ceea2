// What a bridal party is charged besides its services, and when it pays.
import type { Booking, BridalSettings, Document, LineItemChange, Timeline } from '@/api/generated'
import { sumPrices } from '@/features/bookings/bookingText'
import { listServiceLines, type Line } from '@/features/documents/editor/bookingLines'
import { addDaysToDate, toWallClock } from '@/formatting/time'
import { createId } from '@/offline/ids'

const MINIMUM_DESCRIPTION = 'Top-up to the booking minimum'

export type PartyPricing = {
  settings: BridalSettings
  timeline: Pick<Timeline, 'artist_names'> | null
  timeZone: string
}

/** 0 while a service is still to be quoted. */
function getMinimumTopUp({ items }: Booking, settings: BridalSettings): number {
  const isPriced = items.every((item) => item.price_cents !== null)
  return isPriced ? Math.max(0, settings.minimum_cents - sumPrices(items)) : 0
}

export function listFeeLines(
  booking: Booking,
  { settings, timeline, timeZone }: PartyPricing,
): Line[] {
  const isEarly =
    toWallClock(booking.start_at, timeZone).minuteOfDay < settings.early_start_before_min
  const extraArtistCount = (timeline?.artist_names.length ?? 1) - 1
  return [
    { description: MINIMUM_DESCRIPTION, count: 1, unit_cents: getMinimumTopUp(booking, settings) },
    {
      description: 'Early start',
      count: Number(isEarly),
      unit_cents: settings.early_start_fee_cents,
    },
    {
      description: 'Extra artist',
      count: extraArtistCount,
      unit_cents: settings.extra_artist_fee_cents,
    },
  ]
    .filter(({ count, unit_cents }) => count * unit_cents > 0)
    .map(({ count, ...line }) => ({ ...line, qty: String(count) }))
}

/** The balance is due a set number of days before the booking, but not before `today`. */
export function getBalanceDueDate(
  booking: Booking,
  { settings, timeZone }: PartyPricing,
  today: string,
): string {
  const dueDate = addDaysToDate(
    toWallClock(booking.start_at, timeZone).date,
    -settings.balance_due_days,
  )
  return dueDate > today ? dueDate : today
}

function sumQuantities(lines: Line[], description: string): number {
  return lines
    .filter((line) => line.description === description)
    .reduce((sum, line) => sum + Number(line.qty), 0)
}

function listTopUpChanges(
  booking: Booking,
  document: Document,
  settings: BridalSettings,
): LineItemChange[] {
  const line = document.line_items.find(({ description }) => description === MINIMUM_DESCRIPTION)
  const unit_cents = getMinimumTopUp(booking, settings)
  if (unit_cents === (line?.unit_cents ?? 0)) return []
  if (!line)
    return [
      {
        id: createId(),
        sort: document.line_items.length,
        description: MINIMUM_DESCRIPTION,
        qty: '1',
        unit_cents,
      },
    ]
  return [unit_cents > 0 ? { id: line.id, unit_cents } : { id: line.id, deleted: true }]
}

/**
 * The line changes that bring `document` to the party's current headcount; none if it matches.
 * Prices that the artist set on the document stay.
 */
export function listHeadcountChanges(
  booking: Booking,
  document: Document,
  settings: BridalSettings,
): LineItemChange[] {
  const serviceLines = listServiceLines(booking)
  const descriptions = [...new Set(serviceLines.map((line) => line.description))]
  const changes = descriptions.flatMap((description): LineItemChange[] => {
    const difference =
      sumQuantities(serviceLines, description) - sumQuantities(document.line_items, description)
    if (difference === 0) return []
    const billedLine = document.line_items.findLast((line) => line.description === description)
    if (!billedLine) {
      return serviceLines
        .filter((line) => line.description === description)
        .map((line) => ({ ...line, id: createId(), sort: document.line_items.length }))
    }
    const quantity = Number(billedLine.qty) + difference
    return [
      quantity > 0
        ? { id: billedLine.id, qty: String(quantity) }
        : { id: billedLine.id, deleted: true },
    ]
  })
  return changes.length > 0 ? [...changes, ...listTopUpChanges(booking, document, settings)] : []
}
