import { useState } from 'react'

import type { Booking } from '@/api/generated'
import { ActionSheet, IconButton } from '@/components'
import { RebookSheet } from '@/features/series/RebookSheet'

import { useBookingMenuActions } from './useBookingMenuActions'

type Props = { booking: Booking }

export function BookingMenu({ booking }: Props) {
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
        actions={actions}
      />
      <RebookSheet booking={booking} visible={isRebooking} onClose={() => setIsRebooking(false)} />
    </>
  )
}
