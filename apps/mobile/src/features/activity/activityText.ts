import type { Activity } from '@/api/generated'
import type { IconName } from '@/components'
import { addDaysToDate } from '@/formatting/time'
import type { Formatters } from '@/formatting/useFormatters'
import type { Tone } from '@/theme'

type Presentation = { icon: IconName; tone: Tone; label: string }

export const PRESENTATIONS: Record<Activity['kind'], Presentation> = {
  requested: { icon: 'calendar-outline', tone: 'warning', label: 'Requested' },
  booked: { icon: 'calendar-outline', tone: 'success', label: 'Booked' },
  moved: { icon: 'swap-horizontal', tone: 'info', label: 'Moved to' },
  cancelled: { icon: 'close', tone: 'danger', label: 'Cancelled' },
  viewed: { icon: 'eye-outline', tone: 'info', label: 'Viewed' },
  signed: { icon: 'create-outline', tone: 'success', label: 'Signed' },
  submitted: { icon: 'clipboard-outline', tone: 'success', label: 'Filled in' },
  accepted: { icon: 'checkmark', tone: 'success', label: 'Accepted' },
  declined: { icon: 'close', tone: 'neutral', label: 'Declined' },
  paid: { icon: 'wallet-outline', tone: 'success', label: 'Paid' },
  inquired: { icon: 'chatbubble-outline', tone: 'accent', label: 'Asked about' },
  undeliverable: { icon: 'mail-unread-outline', tone: 'danger', label: 'Email not delivered:' },
}

/** The text that follows the kind's label. */
export function describeActivity(activity: Activity, format: Formatters): string {
  const { kind, subject, start_at, amount_cents } = activity
  const time = start_at !== null && format.formatDateTime(start_at)
  const amount = amount_cents !== null && format.formatMoney(amount_cents)
  const parts = kind === 'paid' ? [amount, subject] : [time, subject, amount]
  return parts.filter(Boolean).join(' · ')
}

/** The time for today's rows, and the day for older ones. */
export function describeAge({ created_at }: Activity, format: Formatters): string {
  const { date } = format.toWallClock(created_at)
  const today = format.getToday()
  if (date === today) return format.formatTime(created_at)
  return date === addDaysToDate(today, -1) ? 'Yesterday' : format.formatDate(date, 'short')
}
