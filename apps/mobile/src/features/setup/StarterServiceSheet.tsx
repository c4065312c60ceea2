import { useFormik } from 'formik'
import { View } from 'react-native'
import { z } from 'zod'

import {
  createValidator,
  FormMoneyField,
  FormNumberField,
  FormSheet,
  FormTextField,
  Text,
} from '@/components'
import {
  durationSchema,
  priceSchema,
  serviceNameSchema,
} from '@/features/services/serviceFormValues'
import type { MoneyFormat } from '@/formatting/money'

import type { StarterChoice } from './useStarters'

const formSchema = z.object({
  name: serviceNameSchema,
  duration_min: durationSchema,
  price_cents: priceSchema,
})

type Props = {
  service: StarterChoice
  moneyFormat: MoneyFormat
  visible: boolean
  onSave: (service: StarterChoice) => void
  onClose: () => void
}

export function StarterServiceSheet({ service, moneyFormat, visible, onSave, onClose }: Props) {
  const formik = useFormik({
    initialValues: service,
    validate: createValidator(formSchema),
    onSubmit(values) {
      onSave({ ...service, ...formSchema.parse(values), isIncluded: true })
      onClose()
    },
  })

  return (
    <FormSheet title="Edit service" formik={formik} visible={visible} onClose={onClose}>
      <FormTextField name="name" label="Name" maxLength={200} />
      <View className="flex-row gap-3">
        <FormNumberField name="duration_min" label="Duration" suffix="min" className="flex-1" />
        <FormMoneyField
          name="price_cents"
          label="Price"
          moneyFormat={moneyFormat}
          className="flex-1"
        />
      </View>
      <Text variant="small" color="textSecondary">
        Leave the price empty to quote for each job.
      </Text>
    </FormSheet>
  )
}
