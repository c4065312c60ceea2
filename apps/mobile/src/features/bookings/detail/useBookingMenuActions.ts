import { router } from 'expo-router'

import { isTransitionAllowed } from '@/api/bookingRules'
import type { Booking } from '@/api/generated'
import type { SheetAction } from '@/components'

import { useBookingTransitions } from '../useBookingTransitions'

const UNDO_LABELS: Record<Booking['status'], string> = {
  requested: 'Undo',
  confirmed: 'Undo confirmation',
  checked_in: 'Undo check-in',
  completed: 'Undo check-out',
  cancelled: 'Undo cancellation',
  no_show: 'Undo no-show',
}

export function useBookingMenuActions(booking: Booking): SheetAction[] {
  const { cancelBooking, markNoShow, undoLastTransition } = useBookingTransitions()
  const { id, status } = booking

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
      onPress: () => router.push(`/bookings/new?client_id=${booking.client_id}`),
    },
    {
      label: booking.project_id ? 'Change project' : 'Add to a wedding or production',
      icon: 'albums-outline',
      onPress: () => router.push(`/bookings/${id}/project`),
    },
    booking.previous_status !== null && {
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
    isTransitionAllowed(status, 'cancelled') && {
      label: status === 'requested' ? 'Decline request' : 'Cancel booking',
      icon: 'close-circle-outline',
      destructive: true,
      onPress: () => void cancelBooking(booking),
    },
  ]
  return actions.filter((action) => action !== false)
}
