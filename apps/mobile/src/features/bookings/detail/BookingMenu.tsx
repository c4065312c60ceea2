import { useState } from 'react'

import type { Booking } from '@/api/generated'
import { ActionSheet, IconButton, type SheetAction } from '@/components'
import { RebookSheet } from '@/features/series/RebookSheet'

import { useBookingMenuActions } from './useBookingMenuActions'

type Props = { booking: Booking; leadingActions?: SheetAction[] }

export function BookingMenu({ booking, leadingActions = [] }: Props) {
  const [isOpen, setIsOpen] = useState(false)
  const [isRebooking, setIsRebooking] = useState(false)
  const actions = useBookingMenuActions(booking, () => setIsRebooking(true))

  return (
    <>
      <IconButton
        variant="inverse"
        icon="ellipsis-horizontal"
        label="More actions"
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={booking.client.name}
        actions={[...leadingActions, ...actions]}
      />
      <RebookSheet booking={booking} visible={isRebooking} onClose={() => setIsRebooking(false)} />
    </>
  )
}
