import { FormikProvider, useFormik } from 'formik'
import { View } from 'react-native'

import { calculateLineAmount } from '@/api/documentTotals'
import {
  BottomSheet,
  Button,
  createValidator,
  FormDecimalField,
  FormMoneyField,
  FormTextField,
  SummaryRow,
  useConfirmDiscard,
} from '@/components'
import { useFormatters } from '@/formatting/useFormatters'

import { lineSchema, type LineValues } from './documentFormValues'

export type LineDraft = Omit<LineValues, 'unit_cents'> & { unit_cents: number | null }

type Props = {
  line: LineDraft
  onSave: (line: LineValues) => void
  onRemove?: () => void
  onClose: () => void
}

export function LineItemSheet({ line, onSave, onRemove, onClose }: Props) {
  const format = useFormatters()
  const confirmDiscard = useConfirmDiscard()
  const formik = useFormik({
    initialValues: line,
    validate: createValidator(lineSchema),
    onSubmit: (values) => onSave(lineSchema.parse(values)),
  })
  const pricing = lineSchema.pick({ qty: true, unit_cents: true }).safeParse(formik.values).data

  async function requestClose() {
    if (!formik.dirty || (await confirmDiscard())) onClose()
  }

  return (
    <BottomSheet
      visible
      onClose={() => void requestClose()}
      title="Line item"
      footer={
        <View className="flex-row gap-3">
          {onRemove && (
            <Button variant="outline" label="Remove" className="flex-1" onPress={onRemove} />
          )}
          <Button label="Done" className="flex-1" onPress={() => void formik.submitForm()} />
        </View>
      }
    >
      <FormikProvider value={formik}>
        <FormTextField name="description" label="Description" />
        <View className="flex-row gap-3">
          <FormDecimalField name="qty" label="Quantity" className="flex-[2]" />
          <FormMoneyField
            name="unit_cents"
            label="Unit price"
            moneyFormat={format.moneyFormat}
            className="flex-[3]"
          />
        </View>
        <SummaryRow
          variant="total"
          label="Amount"
          value={format.formatMoney(pricing ? calculateLineAmount(pricing) : 0)}
        />
      </FormikProvider>
    </BottomSheet>
  )
}
