import { isHold } from '@/api/bookingRules'
import type { Booking } from '@/api/generated'
import { Badge, type IconName } from '@/components'
import type { Tone } from '@/theme'

import { describeStatus } from './bookingText'

const STATUS_STYLES: Record<Booking['status'], { tone: Tone; icon: IconName }> = {
  requested: { tone: 'warning', icon: 'time' },
  confirmed: { tone: 'success', icon: 'checkmark-circle' },
  checked_in: { tone: 'info', icon: 'brush' },
  completed: { tone: 'neutral', icon: 'checkmark-done' },
  cancelled: { tone: 'neutral', icon: 'close-circle' },
  no_show: { tone: 'danger', icon: 'close-circle' },
}

const HOLD_STYLE = { tone: 'info', icon: 'bookmark' } as const

type Props = { booking: Booking }

export function BookingStatusBadge({ booking }: Props) {
  const style = isHold(booking) ? HOLD_STYLE : STATUS_STYLES[booking.status]
  return <Badge label={describeStatus(booking)} {...style} />
}
