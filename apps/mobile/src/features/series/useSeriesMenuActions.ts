import { router } from 'expo-router'

import { isTransitionAllowed } from '@/api/bookingRules'
import { useBookingEdits } from '@/api/bookings'
import type { Booking } from '@/api/generated'
import { useSeriesEdits } from '@/api/series'
import { useConfirm, useToast, type SheetAction } from '@/components'
import { formatCount } from '@/formatting/text'
import { useFormatters } from '@/formatting/useFormatters'

import { useSeries } from './useSeries'

/** Each action is false where it does not apply. */
export function useSeriesMenuActions(booking: Booking) {
  const format = useFormatters()
  const confirm = useConfirm()
  const showToast = useToast()
  const { transitionBooking } = useBookingEdits()
  const { notifyClient } = useSeriesEdits()
  const { series, followingBookings } = useSeries(booking)
  const { id, client, start_at } = booking

  async function cancelFollowing(seriesId: string) {
    const bookings = [booking, ...followingBookings]
    const countText = formatCount(bookings.length, 'visit')
    const mailNote = client.email ? ` ${client.name} will get one email.` : ''
    const isConfirmed = await confirm({
      title: `Cancel ${countText}?`,
      message: `This ends the series from ${format.formatDate(start_at, 'long')}.${mailNote}`,
      confirmLabel: `Cancel ${countText}`,
      cancelLabel: 'Keep them',
      destructive: true,
    })
    if (!isConfirmed) return
    for (const each of bookings) transitionBooking(each, 'cancel', { notify_client: false })
    notifyClient(seriesId, { event: 'cancelled', start_at })
    showToast({ message: `${countText} cancelled` })
  }

  const canRepeat = booking.kind === 'single' && booking.status !== 'requested' && !series
  const repeatAction: SheetAction | false = canRepeat && {
    label: 'Repeat weekly or monthly',
    icon: 'sync-outline',
    onPress: () => router.push(`/bookings/${id}/repeat`),
  }
  const cancelFollowingAction: SheetAction | false = series !== undefined &&
    followingBookings.length > 0 &&
    isTransitionAllowed(booking.status, 'cancelled') && {
      label: 'Cancel this and all following',
      icon: 'close-circle-outline',
      destructive: true,
      onPress: () => void cancelFollowing(series.id),
    }
  return { repeatAction, cancelFollowingAction }
}
