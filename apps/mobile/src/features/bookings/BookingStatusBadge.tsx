import type { Booking } from '@/api/generated'
import { Badge, type IconName } from '@/components'
import type { Tone } from '@/theme'

import { STATUS_LABELS } from './bookingText'

const STATUS_STYLES: Record<Booking['status'], { tone: Tone; icon: IconName }> = {
  requested: { tone: 'warning', icon: 'time' },
  confirmed: { tone: 'success', icon: 'checkmark-circle' },
  checked_in: { tone: 'info', icon: 'brush' },
  completed: { tone: 'neutral', icon: 'checkmark-done' },
  cancelled: { tone: 'neutral', icon: 'close-circle' },
  no_show: { tone: 'danger', icon: 'close-circle' },
}

type Props = { booking: Booking }

export function BookingStatusBadge({ booking }: Props) {
  return <Badge label={STATUS_LABELS[booking.status]} {...STATUS_STYLES[booking.status]} />
}
