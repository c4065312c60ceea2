import { applyBookingPatch } from '@/api/bookingChanges'
import { useBookingEdits, useRelatedRecords } from '@/api/bookings'
import type { Booking, BookingUpdate } from '@/api/generated'
import { useSeriesEdits } from '@/api/series'
import { useConfirm, useToast } from '@/components'
import { useSaveBookingPatch } from '@/features/bookings/editor/useSaveBookingPatch'
import { formatCount } from '@/formatting/text'
import { useFormatters } from '@/formatting/useFormatters'

import { buildFollowingPatch, canApplyToFollowing, type SeriesEdit } from './followingPatch'
import { ScopeChoice, type Scope } from './ScopeChoice'
import { useConflictFinder } from './useConflictFinder'
import { useSeries } from './useSeries'

const MAILED_FIELD_NAMES = ['start_at', 'items', 'location_type', 'address']

/** Like `useSaveBookingPatch`, but first asks whether the following bookings of a series change. */
export function useSaveSeriesPatch(booking: Booking) {
  const format = useFormatters()
  const related = useRelatedRecords()
  const confirm = useConfirm()
  const showToast = useToast()
  const savePatch = useSaveBookingPatch()
  const { updateBooking } = useBookingEdits()
  const { notifyClient } = useSeriesEdits()
  const { series, followingBookings } = useSeries(booking)
  const { describeConflict, hasOverlap } = useConflictFinder({ enabled: series !== undefined })

  function listChanges(edit: SeriesEdit) {
    const followingChanges = followingBookings.map((original) => {
      const patch = buildFollowingPatch(original, edit, format)
      return { original, patch, edited: applyBookingPatch(original, patch, related) }
    })
    return [edit, ...followingChanges]
  }

  /** Resolves to null if the sheet is dismissed. */
  async function askForScope(editedBookings: Booking[]): Promise<Scope | null> {
    const ids = editedBookings.map(({ id }) => id)
    const conflictTexts = editedBookings.flatMap((edited) => {
      const text = describeConflict(edited, ids)
      return text ? `${format.formatDate(edited.start_at, 'short')}: ${text}` : []
    })
    let scope: Scope = 'one'
    const isConfirmed = await confirm({
      title: 'Change a repeating booking',
      confirmLabel: 'Save changes',
      cancelLabel: 'Keep editing',
      content: (
        <ScopeChoice
          followingCount={followingBookings.length}
          conflictTexts={conflictTexts}
          onChange={(value) => (scope = value)}
        />
      ),
    })
    return isConfirmed ? scope : null
  }

  return async (patch: BookingUpdate): Promise<boolean> => {
    const edited = applyBookingPatch(booking, patch, related)
    const edit = series && { series, original: booking, edited, patch }
    if (!edit || followingBookings.length === 0 || !canApplyToFollowing(edit)) {
      return savePatch(booking, patch)
    }

    const changes = listChanges(edit)
    const scope = await askForScope(changes.map((change) => change.edited))
    if (scope !== 'following') return scope === 'one' && savePatch(booking, patch)

    for (const change of changes) {
      // The overlap may be with a booking of this series that has not moved yet.
      const allow_conflict = hasOverlap(change.edited)
      updateBooking(change.original, { ...change.patch, allow_conflict, notify_client: false })
    }
    if (MAILED_FIELD_NAMES.some((name) => name in patch)) {
      notifyClient(edit.series.id, { event: 'changed', start_at: edited.start_at })
    }
    showToast({ message: `${formatCount(changes.length, 'visit')} saved` })
    return true
  }
}
