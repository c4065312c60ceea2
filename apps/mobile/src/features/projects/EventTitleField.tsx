import { useFormikContext } from 'formik'

import { FormTextField } from '@/components'
import type { BookingFormValues } from '@/features/bookings/editor/bookingFormValues'

/** Only the bookings of a project have a name of their own. */
export function EventTitleField() {
  const { values } = useFormikContext<BookingFormValues>()
  if (values.project_id === null) return null
  return <FormTextField name="title" label="Event name" hint="Optional" />
}
