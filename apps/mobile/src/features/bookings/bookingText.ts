import { isHold, isReleasedHold } from '@/api/bookingRules'
import type { Booking, BookingItem } from '@/api/generated'
import { describeRank } from '@/features/holds/holdText'
import { formatDuration } from '@/formatting/time'
import type { Formatters } from '@/formatting/useFormatters'

export const STATUS_LABELS: Record<Booking['status'], string> = {
  requested: 'Requested',
  confirmed: 'Confirmed',
  checked_in: 'Checked in',
  completed: 'Completed',
  cancelled: 'Cancelled',
  no_show: 'No-show',
}

const KIND_LABELS: Record<Booking['kind'], string> = {
  single: 'Appointment',
  party: 'Bridal party',
  production: 'Production day',
}

export const DAY_TYPE_LABELS: Record<Booking['day_type'], string> = {
  shoot: 'Shoot day',
  half: 'Half day',
  prep: 'Prep day',
  travel: 'Travel day',
}

export const LOCATION_LABELS: Record<Booking['location_type'], string> = {
  studio: 'Studio',
  mobile: 'Mobile',
  on_set: 'On set',
}

type PricedItem = Pick<BookingItem, 'name' | 'price_cents'>

/** `totalCents` is null for items that have no price yet. */
export type ItemGroup = { label: string; totalCents: number | null }

/** Merges the items that share a name and a price: 'Party makeup × 5'. */
export function groupItems(items: PricedItem[]): ItemGroup[] {
  const groups = new Map<string, PricedItem & { count: number }>()
  for (const { name, price_cents } of items) {
    const key = JSON.stringify([name, price_cents])
    groups.set(key, { name, price_cents, count: (groups.get(key)?.count ?? 0) + 1 })
  }
  return [...groups.values()].map(({ name, price_cents, count }) => ({
    label: count > 1 ? `${name} × ${count}` : name,
    totalCents: price_cents === null ? null : price_cents * count,
  }))
}

/** The services, then the travel fee if there is one. */
export function listCharges({ items, travel_fee_cents }: Booking): PricedItem[] {
  if (travel_fee_cents === 0) return items
  return [...items, { name: 'Travel fee', price_cents: travel_fee_cents }]
}

export function sumPrices(items: PricedItem[]): number {
  return items.reduce((sum, item) => sum + (item.price_cents ?? 0), 0)
}

export function describeItems(items: PricedItem[]): string {
  return groupItems(items)
    .map(({ label }) => label)
    .join(', ')
}

export function describeDurationAndPrice(
  { duration_min, price_cents }: Pick<BookingItem, 'duration_min' | 'price_cents'>,
  format: Formatters,
): string {
  const priceText = price_cents === null ? 'By quote' : format.formatMoney(price_cents)
  return `${formatDuration(duration_min)} · ${priceText}`
}

/** With the year, unless it is the current one. */
export function describeDate({ start_at }: Booking, format: Formatters): string {
  const year = format.toWallClock(start_at).date.slice(0, 4)
  const dateText = format.formatDate(start_at, 'long')
  return format.getToday().startsWith(year) ? dateText : `${dateText}, ${year}`
}

export function getPartyTitle(kind: Booking['kind']): string {
  return kind === 'production' ? 'Talent' : 'Party'
}

export function describeHeadcount(memberCount: number): string {
  return memberCount === 1 ? '1 person' : `${memberCount} people`
}

export function describeStatus(booking: Booking): string {
  if (isHold(booking)) return describeRank(booking.hold_rank)
  return isReleasedHold(booking) ? 'Released' : STATUS_LABELS[booking.status]
}

export function describeKind({ kind, title, day_type, party_members }: Booking): string {
  if (title) return title
  if (kind === 'production') return DAY_TYPE_LABELS[day_type]
  const hasHeadcount = kind === 'party' && party_members.length > 1
  return hasHeadcount ? `${KIND_LABELS.party} of ${party_members.length}` : KIND_LABELS[kind]
}

/** The booking's title, or else the services of a single booking, or else its kind. */
export function describeWork(booking: Booking): string {
  return booking.kind === 'single' && !booking.title
    ? describeItems(booking.items)
    : describeKind(booking)
}

/** The first line of the address, or else the location type. */
export function describeLocation({ address, location_type }: Booking): string {
  return address.trim().split('\n')[0] || LOCATION_LABELS[location_type]
}
