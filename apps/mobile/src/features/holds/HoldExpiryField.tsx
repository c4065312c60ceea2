import { FormDateField } from '@/components'
import { useFormatters, type Formatters } from '@/formatting/useFormatters'

const LAST_MINUTE_OF_DAY = 24 * 60 - 1

/** A hold lasts to the end of its expiry date. */
export function toExpiryInstant(date: string | null, format: Formatters): string | null {
  return date && format.toInstant(date, LAST_MINUTE_OF_DAY)
}

export function HoldExpiryField() {
  return (
    <FormDateField
      clearable
      name="expiry_date"
      label="Hold until"
      placeholder="No expiry"
      hint="Home reminds you. The day stays held until you release it."
      minDate={useFormatters().getToday()}
    />
  )
}
