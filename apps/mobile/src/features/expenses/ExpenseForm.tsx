import { FormikProvider, useFormik } from 'formik'
import { useState, type ReactNode } from 'react'

import type { Expense } from '@/api/generated'
import {
  Button,
  createValidator,
  FormDateField,
  FormTextField,
  ScreenLayout,
  useConfirm,
  useToast,
  useUnsavedChangesGuard,
} from '@/components'

import { BillingFields, CostFields, ExpenseTotals, KindField } from './ExpenseFields'
import { expenseFormSchema, type ExpenseBody, type ExpenseFormValues } from './expenseFormValues'
import { ReceiptField } from './ReceiptField'

type Props = {
  title: string
  values: ExpenseFormValues
  distanceUnit: Expense['distance_unit']
  /** Only the expense of a booking or project can be billed. */
  hasJob: boolean
  header?: ReactNode
  onSave: (body: ExpenseBody, initialValues: ExpenseFormValues) => void
  onDelete?: () => void
}

export function ExpenseForm(props: Props) {
  const { title, values, distanceUnit, hasJob, header, onSave, onDelete } = props
  const confirm = useConfirm()
  const showToast = useToast()
  // Fixed at opening: a field that another device changes meanwhile must not count as edited here.
  const [initialValues] = useState(values)
  const formik = useFormik({
    initialValues,
    validate: createValidator(expenseFormSchema),
    onSubmit(editedValues) {
      onSave(expenseFormSchema.parse(editedValues), initialValues)
      showToast({ message: 'Expense saved' })
      leaveScreen()
    },
  })
  const { leaveScreen } = useUnsavedChangesGuard(formik.dirty)

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: 'Delete this expense?',
      message: 'Its receipt is deleted too.',
      confirmLabel: 'Delete expense',
      destructive: true,
    })
    if (!isConfirmed) return
    leaveScreen()
    onDelete?.()
  }

  return (
    <FormikProvider value={formik}>
      <ScreenLayout
        navigation="close"
        navigationTitle={title}
        footer={
          <Button
            label="Save expense"
            disabled={formik.isSubmitting}
            onPress={formik.handleSubmit}
          />
        }
      >
        {header}
        <KindField />
        <CostFields distanceUnit={distanceUnit} />
        <FormTextField
          name="description"
          label="Description"
          placeholder={formik.values.kind === 'mileage' ? 'There and back' : 'What it was for'}
        />
        <FormDateField name="date" label="Date" />
        {hasJob && <BillingFields />}
        <ReceiptField />
        <ExpenseTotals />
        {onDelete && (
          <Button
            variant="destructive"
            icon="trash-outline"
            label="Delete expense"
            className="mt-4"
            onPress={() => void confirmDeletion()}
          />
        )}
      </ScreenLayout>
    </FormikProvider>
  )
}
