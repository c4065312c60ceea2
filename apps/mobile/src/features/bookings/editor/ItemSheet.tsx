import { FormikProvider, useFormik } from 'formik'
import { View } from 'react-native'

import {
  BottomSheet,
  Button,
  createValidator,
  FormMoneyField,
  FormNumberField,
  FormTextField,
  useConfirmDiscard,
} from '@/components'
import { useFormatters } from '@/formatting/useFormatters'

import { itemSchema, type ItemValues } from './bookingFormValues'

type Props = { item: ItemValues; onSave: (item: ItemValues) => void; onClose: () => void }

export function ItemSheet({ item, onSave, onClose }: Props) {
  const { moneyFormat } = useFormatters()
  const confirmDiscard = useConfirmDiscard()
  const formik = useFormik({
    initialValues: item,
    validate: createValidator(itemSchema),
    onSubmit: (values) => onSave({ ...values, name: values.name.trim() }),
  })

  async function requestClose() {
    if (!formik.dirty || (await confirmDiscard())) onClose()
  }

  return (
    <BottomSheet
      visible
      onClose={() => void requestClose()}
      title={item.name || 'One-off service'}
      message="This applies to this booking only."
      footer={<Button label="Done" onPress={() => void formik.submitForm()} />}
    >
      <FormikProvider value={formik}>
        <FormTextField name="name" label="Service name" />
        <View className="flex-row gap-3">
          <FormNumberField name="duration_min" label="Duration" suffix="min" className="flex-1" />
          <FormNumberField name="buffer_min" label="Buffer after" suffix="min" className="flex-1" />
        </View>
        <FormMoneyField
          name="price_cents"
          label="Price"
          hint="Leave empty to quote later."
          moneyFormat={moneyFormat}
        />
      </FormikProvider>
    </BottomSheet>
  )
}
