import { useFormikContext } from 'formik'
import { View } from 'react-native'

import { FormMoneyField, FormNumberField, FormStepper, ListCard, SectionHeader } from '@/components'
import { formatDuration } from '@/formatting/time'
import { useFormatters } from '@/formatting/useFormatters'

import { MealBreakStepper } from './MealBreakStepper'
import { OvertimeFields } from './OvertimeFields'
import { calculateDefaultRate, type DerivedRateName, type RatesFormValues } from './ratesForm'

const HOURS_STEPPER_PROPS = { min: 60, max: 24 * 60, step: 30, formatValue: formatDuration }

export function RatesFields() {
  const format = useFormatters()
  const { moneyFormat } = format
  const { values } = useFormikContext<RatesFormValues>()

  function renderDerivedRate(name: DerivedRateName, label: string) {
    const defaultCents = calculateDefaultRate(name, values.day_rate_cents ?? 0)
    return (
      <FormMoneyField
        name={name}
        label={label}
        placeholder={format.formatMoneyInput(defaultCents)}
        moneyFormat={moneyFormat}
        className="flex-1"
      />
    )
  }

  return (
    <>
      <SectionHeader title="Days" />
      <View className="flex-row gap-3">
        <FormMoneyField
          name="day_rate_cents"
          label="Day rate"
          moneyFormat={moneyFormat}
          className="flex-1"
        />
        {renderDerivedRate('half_day_rate_cents', 'Half day')}
      </View>
      <View className="flex-row gap-3">
        {renderDerivedRate('prep_day_rate_cents', 'Prep day')}
        {renderDerivedRate('travel_day_rate_cents', 'Travel day')}
      </View>
      <ListCard>
        <FormStepper name="day_min" label="Hours in a day" {...HOURS_STEPPER_PROPS} />
        <FormStepper name="half_day_min" label="Hours in a half day" {...HOURS_STEPPER_PROPS} />
        <MealBreakStepper />
      </ListCard>

      <OvertimeFields />

      <SectionHeader title="Fees" />
      <View className="flex-row gap-3">
        <FormMoneyField
          name="kit_fee_cents"
          label="Kit fee"
          hint="Per working day"
          placeholder={format.formatMoneyInput(0)}
          moneyFormat={moneyFormat}
          className="flex-1"
        />
        <FormNumberField
          name="agency_percent"
          label="Agency fee"
          hint="On rates and overtime"
          placeholder="0"
          suffix="%"
          maxDecimals={2}
          className="flex-1"
        />
      </View>
      <FormNumberField
        name="cancellation_fee_percent"
        label="Cancellation fee"
        hint="Of the rate of a confirmed day. Releasing a hold is free."
        placeholder="0"
        suffix="%"
      />
      <ListCard>
        <FormStepper
          name="cancellation_notice_h"
          label="Notice to avoid it"
          min={12}
          max={30 * 24}
          step={12}
          formatValue={(hourCount) => `${hourCount} h`}
        />
      </ListCard>
    </>
  )
}
