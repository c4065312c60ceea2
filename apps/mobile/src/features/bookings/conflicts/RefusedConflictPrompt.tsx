import { useState } from 'react'

import { getUndoFields } from '@/api/bookingRules'
import { useBookingEdits, useBookingQuery } from '@/api/bookings'
import type { Booking } from '@/api/generated'
import { isFieldEdit, type QueuedMutation } from '@/offline/mutations'
import { useMutationQueue, useQueueState } from '@/offline/useMutationQueue'

import { ConflictSheet, type ConflictResolution } from './ConflictSheet'
import { useBookingConflicts } from './useBookingConflicts'

/** Opens the conflict sheet when the server refuses a queued booking edit for an overlap. */
export function RefusedConflictPrompt() {
  const queue = useMutationQueue()
  // A refusal from an earlier launch, like a dismissed one, remains on the sync screen.
  const [seenRefusals, setSeenRefusals] = useState(() =>
    queue.mutations.map(({ refusal }) => refusal),
  )
  const mutation = useQueueState(({ mutations }) =>
    mutations.findLast(
      ({ resourceType, refusal }) =>
        resourceType === 'bookings' &&
        refusal?.code === 'booking_conflict' &&
        !seenRefusals.includes(refusal),
    ),
  )
  const booking = useBookingQuery(mutation?.recordId).data

  if (!mutation || !booking) return null
  // The only action that can conflict is an undo, which queries stop applying once it is refused.
  const refusedFields = isFieldEdit(mutation) ? {} : getUndoFields(booking)
  return (
    <RefusedConflictSheet
      mutation={mutation}
      booking={{ ...booking, ...refusedFields }}
      onDismiss={() => setSeenRefusals([...seenRefusals, mutation.refusal])}
    />
  )
}

type Props = { mutation: QueuedMutation; booking: Booking; onDismiss: () => void }

function RefusedConflictSheet({ mutation, booking, onDismiss }: Props) {
  const queue = useMutationQueue()
  const { updateBooking } = useBookingEdits()
  const { conflicts, nextFreeStart } = useBookingConflicts(booking)

  function applyResolution(resolution: ConflictResolution | null) {
    if (!resolution) onDismiss()
    else if (resolution.allow_conflict) queue.retry(mutation.id, resolution)
    else updateBooking(booking, resolution)
  }

  return (
    <ConflictSheet
      visible={conflicts.length > 0}
      booking={booking}
      conflicts={conflicts}
      // The queue merges a new time into a refused create or patch, but not into an action.
      nextFreeStart={isFieldEdit(mutation) ? nextFreeStart : null}
      onResolve={applyResolution}
    />
  )
}
