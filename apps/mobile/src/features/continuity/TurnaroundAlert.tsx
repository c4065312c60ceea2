import { Alert } from '@/components'
import { formatDuration } from '@/formatting/time'
import { useFormatters } from '@/formatting/useFormatters'

import type { Turnaround } from './applicationSchedule'

type Props = { turnaround: Turnaround; minimumMin: number }

export function TurnaroundAlert({ turnaround, minimumMin }: Props) {
  const format = useFormatters()
  const { restMin, nextCallAt, isNextCallBooked } = turnaround
  if (restMin >= minimumMin) return null
  const nextCall = isNextCallBooked
    ? `your next call at ${format.formatTime(nextCallAt)}`
    : 'the same call the next day'

  return (
    <Alert
      tone="warning"
      icon="moon"
      title="Short turnaround."
      message={`${formatDuration(restMin)} before ${nextCall}. Your minimum is ${formatDuration(minimumMin)}.`}
    />
  )
}
