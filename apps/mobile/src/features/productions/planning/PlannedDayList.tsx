import { Badge, ListCard, ListItem } from '@/components'
import { describeRank } from '@/features/holds/holdText'
import { useFormatters } from '@/formatting/useFormatters'

import type { PlannedDay } from './dayPlan'

type Props = { days: PlannedDay[] }

export function PlannedDayList({ days }: Props) {
  const format = useFormatters()
  if (days.length === 0) return null

  return (
    <ListCard testID="planned-days">
      {days.map(({ body: { start_at, hold_rank }, conflicts: [conflict] }) => (
        <ListItem
          key={start_at}
          dense
          title={format.formatDate(start_at, 'weekday')}
          titleColor={conflict ? 'danger' : 'text'}
          subtitle={conflict && `Overlaps ${conflict.client.name}`}
          trailing={
            hold_rank ? <Badge tone="info" icon="bookmark" label={describeRank(hold_rank)} /> : null
          }
        />
      ))}
    </ListCard>
  )
}
