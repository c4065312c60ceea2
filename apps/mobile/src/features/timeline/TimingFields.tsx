import { FormStepper, FormTimeField, ListCard } from '@/components'
import { formatDuration } from '@/formatting/time'

export const MAX_STEP_MIN = 240

const STEPPER_PROPS = { min: 0, max: MAX_STEP_MIN, step: 5, formatValue: formatDuration }

/** The fields that a timeline and the defaults for new timelines share. */
export function TimingFields() {
  return (
    <>
      <ListCard>
        <FormStepper name="setup_min" label="Set-up" {...STEPPER_PROPS} />
        <FormStepper name="touch_up_min" label="Touch-ups" {...STEPPER_PROPS} />
      </ListCard>
      <FormTimeField
        name="earliest_arrival_min"
        label="Earliest arrival"
        hint="A plan that needs you sooner says so."
      />
    </>
  )
}
