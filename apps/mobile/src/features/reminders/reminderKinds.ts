import type { ReminderSettings } from '@/api/generated'
import type { ReminderKind } from '@/api/reminders'
import type { IconName, Option } from '@/components'
import { formatCount } from '@/formatting/text'
import type { Formatters } from '@/formatting/useFormatters'

const FIRST_SENDING_HOUR = 8
const LAST_SENDING_HOUR = 20

export const SENDING_HOURS = Array.from(
  { length: LAST_SENDING_HOUR - FIRST_SENDING_HOUR + 1 },
  (_, index) => FIRST_SENDING_HOUR + index,
)

type KindDefinition = {
  icon: IconName
  title: string
  rules: string
  timingField: keyof ReminderSettings & `${ReminderKind}_${'days' | 'hour'}`
  timingValues: readonly number[]
  describeTiming: (value: number, format: Formatters) => string
}

const formatDays = (dayCount: number) =>
  dayCount % 7 === 0 ? formatCount(dayCount / 7, 'week') : formatCount(dayCount, 'day')

export const REMINDER_KINDS: Record<ReminderKind, KindDefinition> = {
  appointment: {
    icon: 'calendar-outline',
    title: 'Appointment',
    rules:
      'Goes once for each confirmed booking, except production days. It follows a move, and cancelling stops it.',
    timingField: 'appointment_days',
    timingValues: [1, 2, 3, 7],
    describeTiming: (dayCount) =>
      dayCount === 1 ? 'The day before' : `${formatDays(dayCount)} before`,
  },
  paperwork: {
    icon: 'document-text-outline',
    title: 'Contract or form',
    rules:
      'Goes once if it isn’t signed or filled in, or on the day before the booking if that comes first.',
    timingField: 'paperwork_days',
    timingValues: [1, 2, 3, 5, 7],
    describeTiming: (dayCount) => `${formatDays(dayCount)} after you send it`,
  },
  payment: {
    icon: 'wallet-outline',
    title: 'Deposit or balance due',
    rules:
      'Goes once for a deposit and once for a balance, with what is left to pay. Paying stops it.',
    timingField: 'payment_days',
    timingValues: [0, 1, 2, 3, 7, 14],
    describeTiming: (dayCount) =>
      dayCount === 0 ? 'On the due date' : `${formatDays(dayCount)} before it’s due`,
  },
  overdue: {
    icon: 'alert-circle-outline',
    title: 'Overdue invoice',
    rules: 'Goes once for each unpaid invoice. Paying or voiding it stops the reminder.',
    timingField: 'overdue_days',
    timingValues: [1, 3, 7, 14],
    describeTiming: (dayCount) => `${formatDays(dayCount)} after it’s due`,
  },
  summary: {
    icon: 'moon-outline',
    title: 'Summary of tomorrow',
    rules: 'Goes to you, only when you have a booking the next day. It has no allergies or notes.',
    timingField: 'summary_hour',
    timingValues: SENDING_HOURS,
    describeTiming: (hour, format) => `At ${format.formatMinuteOfDay(hour * 60)} the day before`,
  },
}

export function isReminderKind(value: string): value is ReminderKind {
  return Object.keys(REMINDER_KINDS).includes(value)
}

export function listTimingOptions(kind: ReminderKind, format: Formatters): Option<number>[] {
  const { timingValues, describeTiming } = REMINDER_KINDS[kind]
  return timingValues.map((value) => ({ value, label: describeTiming(value, format) }))
}
