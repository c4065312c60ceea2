import { useState } from 'react'

import type { Booking } from '@/api/generated'
import { ActionSheet, IconButton } from '@/components'

import { useBookingMenuActions } from './useBookingMenuActions'

type Props = { booking: Booking }

export function BookingMenu({ booking }: Props) {
  const [isOpen, setIsOpen] = useState(false)
  const actions = useBookingMenuActions(booking)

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
    </>
  )
}
