import type { Booking } from '@/api/generated'
import { BottomSheet } from '@/components'

import { RebookForm } from './RebookForm'

type Props = { booking: Booking; visible: boolean; onClose: () => void }

export function RebookSheet({ booking, visible, onClose }: Props) {
  return (
    <BottomSheet visible={visible} onClose={onClose} title={`Rebook ${booking.client.name}`}>
      <RebookForm booking={booking} onBooked={onClose} onLeave={onClose} />
    </BottomSheet>
  )
}
