import { useState } from 'react'

import type { Booking } from '@/api/generated'
import { OverflowMenu, type SheetAction } from '@/components'
import { RebookSheet } from '@/features/series/RebookSheet'

import { useBookingMenuActions } from './useBookingMenuActions'

type Props = { booking: Booking; leadingActions?: SheetAction[] }

export function BookingMenu({ booking, leadingActions = [] }: Props) {
  const [isRebooking, setIsRebooking] = useState(false)
  const actions = useBookingMenuActions(booking, () => setIsRebooking(true))

  return (
    <>
      <OverflowMenu title={booking.client.name} actions={[...leadingActions, ...actions]} />
      <RebookSheet booking={booking} visible={isRebooking} onClose={() => setIsRebooking(false)} />
    </>
  )
}
