import { router } from 'expo-router'

import { isHold, isReleasedHold, isTransitionAllowed } from '@/api/bookingRules'
import type { Booking } from '@/api/generated'
import type { SheetAction } from '@/components'
import { openNewExpense } from '@/features/expenses/openNewExpense'
import { useSeriesMenuActions } from '@/features/series/useSeriesMenuActions'

import { useBookingTransitions } from '../useBookingTransitions'

const UNDO_LABELS: Record<Booking['status'], string> = {
  requested: 'Undo',
  confirmed: 'Undo confirmation',
  checked_in: 'Undo check-in',
  completed: 'Undo check-out',
  cancelled: 'Undo cancellation',
  no_show: 'Undo no-show',
}

export function useBookingMenuActions(booking: Booking, onRebook: () => void): SheetAction[] {
  const { cancelBooking, markNoShow, undoLastTransition } = useBookingTransitions()
  const { repeatAction, cancelFollowingAction } = useSeriesMenuActions(booking)
  const { id, status } = booking
  const isProductionDay = booking.kind === 'production'

  const actions: (SheetAction | false)[] = [
    {
      label: 'Edit booking',
      icon: 'create-outline',
      onPress: () => router.push(`/bookings/${id}/edit`),
    },
    (status === 'requested' || status === 'confirmed') && {
      label: 'Reschedule',
      icon: 'calendar-outline',
      onPress: () => router.push(`/bookings/${id}/reschedule`),
    },
    {
      label: 'Book again',
      icon: 'repeat-outline',
      onPress: onRebook,
    },
    repeatAction,
    {
      label: 'Add an expense',
      icon: 'wallet-outline',
      onPress: () => openNewExpense({ booking_id: id }),
    },
    {
      label: booking.project_id ? 'Change project' : 'Add to a wedding or production',
      icon: 'albums-outline',
      onPress: () => router.push(`/bookings/${id}/project`),
    },
    booking.previous_status !== null &&
      !(isProductionDay && isReleasedHold(booking)) && {
        label: UNDO_LABELS[status],
        icon: 'arrow-undo-outline',
        onPress: () => void undoLastTransition(booking),
      },
    isTransitionAllowed(status, 'no_show') && {
      label: 'Mark as no-show',
      icon: 'person-remove-outline',
      destructive: true,
      onPress: () => markNoShow(booking),
    },
    // A production day's footer releases and restores its hold, which also ranks the others.
    isTransitionAllowed(status, 'cancelled') &&
      !(isProductionDay && isHold(booking)) && {
        label: status === 'requested' ? 'Decline request' : 'Cancel booking',
        icon: 'close-circle-outline',
        destructive: true,
        onPress: () => void cancelBooking(booking),
      },
    cancelFollowingAction,
  ]
  return actions.filter((action) => action !== false)
}
