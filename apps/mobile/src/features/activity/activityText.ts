import type { Activity } from '@/api/generated'
import type { IconName } from '@/components'
import { addDaysToDate } from '@/formatting/time'
import type { Formatters } from '@/formatting/useFormatters'
import type { Tone } from '@/theme'

type Presentation = { icon: IconName; tone: Tone; getTitle: (activity: Activity) => string }

export const PRESENTATIONS: Record<Activity['kind'], Presentation> = {
  requested: {
    icon: 'calendar-outline',
    tone: 'warning',
    getTitle: ({ name }) => `${name} requested a booking`,
  },
  booked: { icon: 'calendar-outline', tone: 'success', getTitle: ({ name }) => `${name} booked` },
  moved: {
    icon: 'swap-horizontal',
    tone: 'info',
    getTitle: ({ name }) => `${name} moved their booking`,
  },
  cancelled: { icon: 'close', tone: 'danger', getTitle: ({ name }) => `${name} cancelled` },
  viewed: { icon: 'eye-outline', tone: 'info', getTitle: ({ name }) => `${name} opened your link` },
  signed: { icon: 'create-outline', tone: 'success', getTitle: ({ name }) => `${name} signed` },
  submitted: {
    icon: 'clipboard-outline',
    tone: 'success',
    getTitle: ({ name }) => `${name} filled in a form`,
  },
  accepted: {
    icon: 'checkmark',
    tone: 'success',
    getTitle: ({ name }) => `${name} accepted your quote`,
  },
  declined: {
    icon: 'close',
    tone: 'neutral',
    getTitle: ({ name }) => `${name} declined your quote`,
  },
  paid: { icon: 'wallet-outline', tone: 'success', getTitle: ({ name }) => `${name} paid` },
  inquired: {
    icon: 'chatbubble-outline',
    tone: 'accent',
    getTitle: ({ name }) => `${name} asked about a date`,
  },
  undeliverable: {
    icon: 'mail-unread-outline',
    tone: 'danger',
    getTitle: () => 'An email wasn’t delivered',
  },
}

export function describeActivity(activity: Activity, format: Formatters): string {
  const { kind, name, subject, start_at, amount_cents } = activity
  const parts = [
    kind === 'undeliverable' && `To ${name}`,
    amount_cents !== null && format.formatMoney(amount_cents),
    subject,
    start_at !== null && format.formatDateTime(start_at),
  ]
  return parts.filter(Boolean).join(' · ')
}

/** The time for today's rows, and the day for older ones. */
export function describeAge({ created_at }: Activity, format: Formatters): string {
  const { date } = format.toWallClock(created_at)
  const today = format.getToday()
  if (date === today) return format.formatTime(created_at)
  return date === addDaysToDate(today, -1) ? 'Yesterday' : format.formatDate(date, 'short')
}
