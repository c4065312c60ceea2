import { ListCard, RadioGroup, Stepper, type Option } from '@/components'
import { formatCount } from '@/formatting/text'
import { useFormatters } from '@/formatting/useFormatters'

import { getWeekName, type Rule } from './recurrence'

const MAX_INTERVAL = 12

type Props = { anchorDate: string; rule: Rule; onChange: (rule: Rule) => void }

export function RuleFields({ anchorDate, rule, onChange }: Props) {
  const weekday = useFormatters().formatDate(anchorDate, 'weekdayLong')
  const options: Option<Rule['frequency']>[] = [
    { value: 'weekly', label: `Weekly, on ${weekday}` },
    { value: 'monthly_by_weekday', label: `Monthly, on the ${getWeekName(anchorDate)} ${weekday}` },
    { value: 'monthly_by_date', label: `Monthly, on day ${Number(anchorDate.slice(8))}` },
  ]

  return (
    <>
      <RadioGroup
        label="Repeats"
        options={options}
        value={rule.frequency}
        onChange={(frequency) => onChange({ frequency, interval: 1 })}
      />
      <ListCard>
        <Stepper
          label="Every"
          value={rule.interval}
          min={1}
          max={MAX_INTERVAL}
          formatValue={(count) =>
            formatCount(count, rule.frequency === 'weekly' ? 'week' : 'month')
          }
          onChange={(interval) => onChange({ ...rule, interval })}
        />
      </ListCard>
    </>
  )
}
