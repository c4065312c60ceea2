import type { Booking } from '@/api/generated'
import { Badge } from '@/components'
import { useFormatters } from '@/formatting/useFormatters'
import { useNow } from '@/formatting/useNow'

import { getHoldDeadline } from './holdRules'
import { describeDeadline } from './holdText'

type Props = { hold: Booking }

export function DeadlineBadge({ hold }: Props) {
  const format = useFormatters()
  const now = useNow()
  const deadline = getHoldDeadline(hold)
  if (!deadline) return null

  const { title, tone } = describeDeadline(deadline, now, format)
  return <Badge className="mt-1 self-start" icon="hourglass-outline" label={title} tone={tone} />
}
