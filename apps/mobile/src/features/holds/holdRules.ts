import { getBusyInterval, isHold, isOverlapping } from '@/api/bookingRules'
import type { Booking } from '@/api/generated'
import { toEpochMs } from '@/formatting/time'

export const HOLD_RANKS = [1, 2, 3]

export type HoldDeadline = { type: 'challenge' | 'expiry'; dueAt: string }
export type Promotion = { hold: Booking; rank: number }

export function compareRanks(left: Booking, right: Booking): number {
  return (left.hold_rank ?? 0) - (right.hold_rank ?? 0)
}

/** The other holds that overlap `booking`, first hold first. */
export function listCompetingHolds(booking: Booking, bookings: Booking[]): Booking[] {
  const interval = getBusyInterval(booking)
  return bookings
    .filter((other) => other.id !== booking.id && isHold(other))
    .filter((other) => isOverlapping(interval, getBusyInterval(other)))
    .sort(compareRanks)
}

/** The best rank that no competing hold has, or null when all three are taken. */
export function findFreeRank(booking: Booking, bookings: Booking[]): number | null {
  const takenRanks = listCompetingHolds(booking, bookings).map((other) => other.hold_rank)
  return HOLD_RANKS.find((rank) => !takenRanks.includes(rank)) ?? null
}

/** The holds that move up once `releasedHolds` are gone, in the order in which to save them. */
export function listPromotions(releasedHolds: Booking[], holds: Booking[]): Promotion[] {
  let remainingHolds = holds.filter(({ id }) => releasedHolds.every((hold) => hold.id !== id))
  const affectedHolds = remainingHolds
    .filter((hold) => listCompetingHolds(hold, releasedHolds).length > 0)
    .sort(compareRanks)

  const promotions: Promotion[] = []
  for (const hold of affectedHolds) {
    const rank = findFreeRank(hold, remainingHolds)
    if (rank === null || rank >= (hold.hold_rank ?? 0)) continue
    promotions.push({ hold, rank })
    remainingHolds = remainingHolds.map((other) =>
      other === hold ? { ...hold, hold_rank: rank } : other,
    )
  }
  return promotions
}

/** The earlier of a hold's challenge deadline and its expiry. */
export function getHoldDeadline(hold: Booking): HoldDeadline | null {
  const { challenge_deadline_at: challengeAt, hold_expires_at: expiresAt } = hold
  if (challengeAt && (!expiresAt || toEpochMs(challengeAt) <= toEpochMs(expiresAt))) {
    return { type: 'challenge', dueAt: challengeAt }
  }
  return expiresAt ? { type: 'expiry', dueAt: expiresAt } : null
}
