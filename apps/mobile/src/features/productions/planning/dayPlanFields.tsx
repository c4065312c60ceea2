import { useFormikContext } from 'formik'
import { View } from 'react-native'

import { isBlockingStatus } from '@/api/bookingRules'
import type { RateCard, Rates } from '@/api/generated'
import { usePrefetchedBookingsQuery } from '@/api/prefetch'
import {
  Card,
  Field,
  FormSelect,
  FormTextField,
  FormTimeField,
  MultipleDatePicker,
  SegmentedControl,
  useFormField,
  type Option,
} from '@/components'
import { ClientPicker } from '@/features/bookings/pickers/ClientPicker'
import { HoldExpiryField } from '@/features/holds/HoldExpiryField'
import { describeDayRate } from '@/features/rateCards/rateText'
import { useFormatters } from '@/formatting/useFormatters'

import { getIncludedMin, type DayType } from '../dayPrice'
import { DAY_TYPE_OPTIONS } from '../dayText'
import type { DayPlanValues } from './dayPlan'

const MINUTES_PER_DAY = 24 * 60

const STATUS_OPTIONS: Option<DayPlanValues['status']>[] = [
  { value: 'requested', label: 'On hold' },
  { value: 'confirmed', label: 'Confirmed' },
]

export function JobFields({ cards }: { cards: RateCard[] }) {
  const format = useFormatters()
  const client = useFormField<string>('client_id')
  const cardId = useFormField<string | null>('rate_card_id').value
  const card = cards.find(({ id }) => id === cardId)

  return (
    <>
      <FormTextField name="title" label="Job" placeholder="Campaign, film or story" />
      <ClientPicker
        label="Client"
        value={client.value || null}
        error={client.error}
        onChange={client.setValue}
      />
      {cards.length > 0 && (
        <FormSelect
          clearable
          name="rate_card_id"
          label="Rate card"
          placeholder="Set rates later"
          hint={card && describeDayRate(card.rates, format)}
          options={cards.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
    </>
  )
}

export function DatesField() {
  const format = useFormatters()
  const { value, error, setValue } = useFormField<string[]>('dates')
  const bookedDates = (usePrefetchedBookingsQuery().data ?? [])
    .filter(({ status }) => isBlockingStatus(status))
    .map(({ start_at }) => format.toWallClock(start_at).date)

  return (
    <Field label="Dates" hint="Tap each date. Shaded ones already have bookings." error={error}>
      <Card className="px-2 py-2">
        <MultipleDatePicker
          today={format.getToday()}
          highlightedDates={bookedDates}
          value={value}
          onChange={setValue}
        />
      </Card>
    </Field>
  )
}

export function HoursFields({ rates }: { rates: Rates | null }) {
  const { values, setValues } = useFormikContext<DayPlanValues>()
  const { day_type, call_min, wrap_min } = values

  /** The wrap follows the hours that the new type's rate covers. */
  function changeDayType(dayType: DayType) {
    const includedMin = rates && getIncludedMin(dayType, rates)
    const wrapMin = includedMin ? (call_min + includedMin) % MINUTES_PER_DAY : wrap_min
    void setValues({ ...values, day_type: dayType, wrap_min: wrapMin })
  }

  return (
    <>
      <Field label="Type of day">
        <SegmentedControl
          accessibilityLabel="Type of day"
          options={DAY_TYPE_OPTIONS}
          value={day_type}
          onChange={changeDayType}
        />
      </Field>
      <View className="flex-row gap-3">
        <FormTimeField name="call_min" label="Call" className="flex-1" />
        <FormTimeField
          name="wrap_min"
          label="Wrap"
          hint={wrap_min <= call_min ? 'The next day' : undefined}
          className="flex-1"
        />
      </View>
    </>
  )
}

export function StatusFields() {
  const { value, setValue } = useFormField<DayPlanValues['status']>('status')

  return (
    <>
      <Field label="Status">
        <SegmentedControl
          accessibilityLabel="Status"
          options={STATUS_OPTIONS}
          value={value}
          onChange={setValue}
        />
      </Field>
      {value === 'requested' && <HoldExpiryField />}
    </>
  )
}
