import { applyBookingPatch } from '@/api/bookingChanges'
import { useRelatedRecords } from '@/api/bookings'
import type { Booking, BookingUpdate } from '@/api/generated'
import { useTimelineEdits, useTimelineQuery } from '@/api/timelines'
import { useSaveBookingPatch } from '@/features/bookings/editor/useSaveBookingPatch'
import { useFormatters } from '@/formatting/useFormatters'

import { getSpanPatch, planBooking, toDraft, toTimelineValues, type TimelineDraft } from './draft'

/** Both functions move the booking's span, and resolve to false if a conflict is left open. */
export function useSaveTimeline(booking: Booking) {
  const { timeZone } = useFormatters()
  const related = useRelatedRecords()
  const timeline = useTimelineQuery(booking).data
  const { createTimeline, updateTimeline } = useTimelineEdits()
  const savePatch = useSaveBookingPatch()

  async function saveDraft(draft: TimelineDraft, partyPatch: BookingUpdate = {}) {
    const edited = applyBookingPatch(booking, partyPatch, related)
    const plan = planBooking(edited, draft, timeZone)
    const isSaved = await savePatch(booking, {
      ...partyPatch,
      ...getSpanPatch(edited, draft, plan),
    })
    if (!isSaved) return false

    const values = toTimelineValues(draft, plan)
    if (timeline) updateTimeline(timeline, values)
    else createTimeline({ booking_id: booking.id, ...values })
    return true
  }

  /** Saves a change of members or services, and replans the timeline if there is one. */
  function savePartyPatch(patch: BookingUpdate) {
    return timeline ? saveDraft(toDraft(booking, timeline), patch) : savePatch(booking, patch)
  }

  return { saveDraft, savePartyPatch }
}
