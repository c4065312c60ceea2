import { useFormik } from 'formik'
import { z } from 'zod'

import { useBusiness, useBusinessEdits } from '@/api/business'
import { zBusiness } from '@/api/generated/zod.gen'
import { createValidator, FormMoneyField, FormRadioGroup, FormSheet } from '@/components'
import { useFormatters } from '@/formatting/useFormatters'

import { expenseFormSchema } from './expenseFormValues'
import { DISTANCE_UNIT_NAMES } from './expenseText'

const formSchema = z.object({
  distance_unit: zBusiness.shape.distance_unit,
  mileage_rate_cents: expenseFormSchema.shape.unit_cost_cents,
})

const UNIT_OPTIONS = [
  { value: 'mi', label: 'Miles' },
  { value: 'km', label: 'Kilometres' },
]

type Props = { visible: boolean; onClose: () => void }

export function MileageRateSheet({ visible, onClose }: Props) {
  const { distance_unit, mileage_rate_cents } = useBusiness()
  const { updateBusiness } = useBusinessEdits()
  const { moneyFormat } = useFormatters()
  const formik = useFormik({
    initialValues: { distance_unit, mileage_rate_cents },
    validate: createValidator(formSchema),
    onSubmit(values) {
      updateBusiness(values, 'Change mileage rate')
      onClose()
    },
  })

  return (
    <FormSheet title="Mileage rate" formik={formik} visible={visible} onClose={onClose}>
      <FormRadioGroup name="distance_unit" label="Distance in" options={UNIT_OPTIONS} />
      <FormMoneyField
        name="mileage_rate_cents"
        label={`Rate per ${DISTANCE_UNIT_NAMES[formik.values.distance_unit]}`}
        hint="New trips start with this. Earlier ones keep their rate."
        moneyFormat={moneyFormat}
      />
    </FormSheet>
  )
}
