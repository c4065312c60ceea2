import { useBookingEdits } from '@/api/bookings'
import type { Booking } from '@/api/generated'
import { useHolds } from '@/api/holds'
import { useConfirm, useToast } from '@/components'
import { useFormatters } from '@/formatting/useFormatters'

import { findFreeRank, listCompetingHolds, listPromotions, type Promotion } from './holdRules'
import { describeRank } from './holdText'

function describePromotion({ hold, rank }: Promotion): string {
  return `${hold.client.name} moves up to ${describeRank(rank).toLowerCase()}.`
}

/** Each action is a series of queued booking edits, so it works offline. */
export function useHoldActions() {
  const holds = useHolds()
  const edits = useBookingEdits()
  const confirm = useConfirm()
  const showToast = useToast()
  const format = useFormatters()

  // A new rank adds no overlap, so one that the artist accepted earlier must not refuse it.
  function saveRank(hold: Booking, rank: number | null) {
    edits.updateBooking(hold, { hold_rank: rank, allow_conflict: true })
  }

  function saveRelease(releasedHolds: Booking[], otherHolds: Booking[]) {
    releasedHolds.forEach((hold) => edits.transitionBooking(hold, 'cancel'))
    listPromotions(releasedHolds, otherHolds).forEach(({ hold, rank }) => saveRank(hold, rank))
  }

  return {
    async releaseHold(hold: Booking) {
      const isConfirmed = await confirm({
        title: 'Release this hold?',
        message: [
          `${hold.client.name} gives up ${format.formatDate(hold.start_at, 'long')}.`,
          ...listPromotions([hold], holds).map(describePromotion),
          'Nobody is emailed.',
        ].join(' '),
        confirmLabel: 'Release hold',
        cancelLabel: 'Keep it',
        destructive: true,
      })
      if (!isConfirmed) return
      saveRelease([hold], holds)
      showToast({ message: 'Hold released' })
    },

    confirmAndReleaseOthers(hold: Booking) {
      const competingHolds = listCompetingHolds(hold, holds)
      edits.transitionBooking(hold, 'confirm')
      saveRelease(
        competingHolds,
        holds.filter(({ id }) => id !== hold.id),
      )
      showToast({ message: 'Day confirmed' })
    },

    /** A competing hold that has `rank` takes this one's previous rank, or else a free one. */
    changeRank(booking: Booking, rank: number | null) {
      const displaced = listCompetingHolds(booking, holds).find((other) => other.hold_rank === rank)
      saveRank(booking, rank)
      if (displaced) saveRank(displaced, booking.hold_rank ?? findFreeRank(booking, holds) ?? rank)
    },

    /** Restores a released hold behind those that remain, without its old deadlines. */
    restoreHold(hold: Booking) {
      const rank = findFreeRank(hold, holds)
      if (rank === null) {
        showToast({ tone: 'danger', message: 'That day already has three holds.' })
        return
      }
      edits.updateBooking(hold, {
        hold_rank: rank,
        hold_expires_at: null,
        challenge_deadline_at: null,
      })
      edits.undoTransition(hold)
      showToast({ message: `Back as ${describeRank(rank).toLowerCase()}` })
    },
  }
}
