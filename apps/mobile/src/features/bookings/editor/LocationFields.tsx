import { useFormikContext } from 'formik'

import { useClientQuery } from '@/api/clients'
import type { Booking } from '@/api/generated'
import {
  FormStepper,
  FormTextField,
  ListCard,
  SectionHeader,
  SegmentedControl,
  type Option,
} from '@/components'
import { TravelFields } from '@/features/travel/TravelFields'
import { applyLocationType } from '@/features/travel/travelFormValues'
import { formatDuration } from '@/formatting/time'

import { LOCATION_LABELS } from '../bookingText'
import { MAX_MINUTES, type BookingFormValues } from './bookingFormValues'

const LOCATION_OPTIONS: Option<Booking['location_type']>[] = [
  { value: 'studio', label: LOCATION_LABELS.studio },
  { value: 'mobile', label: LOCATION_LABELS.mobile },
  { value: 'on_set', label: LOCATION_LABELS.on_set },
]

const TRAVEL_STEPPER_PROPS = {
  step: 15,
  max: MAX_MINUTES,
  formatValue: (minuteCount: number) => (minuteCount === 0 ? 'None' : formatDuration(minuteCount)),
}

export function LocationFields() {
  const { values, setValues } = useFormikContext<BookingFormValues>()
  const client = useClientQuery(values.client_id).data

  return (
    <>
      <SectionHeader title="Where" />
      <SegmentedControl
        accessibilityLabel="Location"
        options={LOCATION_OPTIONS}
        value={values.location_type}
        onChange={(locationType) => void setValues(applyLocationType(values, locationType, client))}
      />
      <FormTextField
        name="address"
        label="Address"
        placeholder={values.location_type === 'studio' ? 'Your studio' : 'Venue, street and town'}
        autoCapitalize="words"
        multiline={values.location_type !== 'studio'}
      />
      <TravelFields client={client} />
      <ListCard>
        <FormStepper name="travel_before_min" label="Travel before" {...TRAVEL_STEPPER_PROPS} />
        <FormStepper name="travel_after_min" label="Travel after" {...TRAVEL_STEPPER_PROPS} />
      </ListCard>
    </>
  )
}
