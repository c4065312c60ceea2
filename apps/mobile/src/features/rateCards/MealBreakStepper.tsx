import { FormStepper } from '@/components'
import { formatDuration } from '@/formatting/time'

export function MealBreakStepper() {
  return (
    <FormStepper
      name="meal_break_min"
      label="Unpaid meal break"
      min={0}
      max={240}
      step={15}
      formatValue={(minuteCount) => (minuteCount === 0 ? 'None' : formatDuration(minuteCount))}
    />
  )
}
