import { useFormikContext } from 'formik'

import type { Booking } from '@/api/generated'
import { Alert, Field, SegmentedControl, useFormField, type Option } from '@/components'

import { STATUS_LABELS } from '../bookingText'
import type { BookingFormValues } from './bookingFormValues'

const KIND_OPTIONS: Option<Booking['kind']>[] = [
  { value: 'single', label: 'Single' },
  { value: 'party', label: 'Bridal party' },
  { value: 'production', label: 'Production' },
]

const STATUS_OPTIONS: Option<Booking['status']>[] = [
  { value: 'confirmed', label: STATUS_LABELS.confirmed },
  { value: 'requested', label: STATUS_LABELS.requested },
]

export function KindField() {
  const { values, setFieldValue } = useFormikContext<BookingFormValues>()

  return (
    <>
      <SegmentedControl
        accessibilityLabel="Booking type"
        options={KIND_OPTIONS}
        value={values.kind}
        onChange={(kind) => void setFieldValue('kind', kind)}
      />
      {values.kind === 'single' && values.party_members.length > 0 && (
        <Alert
          tone="warning"
          message="Saving this as a single booking removes the people you listed, and their services."
        />
      )}
    </>
  )
}

export function StatusField() {
  const { value, setValue } = useFormField<Booking['status']>('status')
  const hint = value === 'requested' ? 'Holds the time until you confirm it.' : undefined

  return (
    <Field label="Status" hint={hint}>
      <SegmentedControl
        accessibilityLabel="Status"
        options={STATUS_OPTIONS}
        value={value}
        onChange={setValue}
      />
    </Field>
  )
}
