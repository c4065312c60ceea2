import { ListCard, Stepper, Switch, useFormField } from '@/components'

export const DEFAULT_LEAD_H = 48
// A test has a date and no time, so its lead counts in whole days.
const LEAD_STEP_H = 24
const MAX_LEAD_H = 30 * 24

/** Edits the form's `patch_test_lead_h`, which is null when no test is required. */
export function PatchTestRequirementField() {
  const { value, setValue } = useFormField<number | null>('patch_test_lead_h')

  return (
    <ListCard>
      <Switch
        label="Needs a patch test"
        subtitle="The checklist warns without one. Nothing is blocked."
        value={value !== null}
        onChange={(isRequired) => setValue(isRequired ? DEFAULT_LEAD_H : null)}
      />
      {value !== null && (
        <Stepper
          label="Time ahead"
          value={value}
          step={LEAD_STEP_H}
          max={MAX_LEAD_H}
          formatValue={(hours) => `${hours} h`}
          onChange={setValue}
        />
      )}
    </ListCard>
  )
}
