import { FormikProvider, useFormik } from 'formik'
import { useState } from 'react'
import { View } from 'react-native'
import { z } from 'zod'

import type { InvoiceSettings } from '@/api/generated'
import { useInvoiceSettingsEdits, useInvoiceSettingsQuery } from '@/api/invoiceSettings'
import {
  Button,
  createValidator,
  FormNumberField,
  FormSelect,
  FormSkeleton,
  FormTextField,
  QueryBoundary,
  ScreenLayout,
  SectionHeader,
  useToast,
  useUnsavedChangesGuard,
} from '@/components'
import { diffValues } from '@/offline/patches'

import { addressSchema, notesSchema, shortTextSchema } from '../editor/documentFormValues'
import { listTermOptions } from '../netTerms'

const TITLE = 'Invoice settings'
const MAX_NUMBER = 999_999_999

function createNextNumberSchema(lastNumber: number) {
  return z
    .number('Enter a number')
    .min(lastNumber + 1, `Use ${lastNumber + 1} or higher`)
    .max(MAX_NUMBER, 'Use 9 digits or fewer')
}

function createSettingsSchema(settings: InvoiceSettings) {
  return z.object({
    address: addressSchema,
    tax_number: shortTextSchema,
    payment_instructions: notesSchema,
    default_net_days: z.number(),
    default_notes: notesSchema,
    next_invoice_number: createNextNumberSchema(settings.last_invoice_number),
    next_quote_number: createNextNumberSchema(settings.last_quote_number),
  })
}

export function InvoiceSettingsScreen() {
  const query = useInvoiceSettingsQuery()
  if (query.data) return <SettingsForm settings={query.data} />

  return (
    <ScreenLayout navigation="back" navigationTitle={TITLE}>
      <QueryBoundary query={query} skeleton={<FormSkeleton />}>
        {() => null}
      </QueryBoundary>
    </ScreenLayout>
  )
}

function SettingsForm({ settings }: { settings: InvoiceSettings }) {
  const showToast = useToast()
  const { updateInvoiceSettings } = useInvoiceSettingsEdits()
  const [initialValues] = useState(settings)
  const formik = useFormik({
    initialValues,
    validate: createValidator(createSettingsSchema(initialValues)),
    onSubmit: saveSettings,
  })
  const { leaveScreen } = useUnsavedChangesGuard(formik.dirty)

  function saveSettings(values: InvoiceSettings) {
    updateInvoiceSettings(settings, diffValues(initialValues, values))
    showToast({ message: 'Invoice settings saved' })
    leaveScreen()
  }

  return (
    <FormikProvider value={formik}>
      <ScreenLayout
        navigation="back"
        navigationTitle={TITLE}
        footer={<Button label="Save" onPress={() => void formik.submitForm()} />}
      >
        <FormTextField
          name="payment_instructions"
          label="How clients pay you"
          placeholder="Bank details, PayPal address or payment app"
          hint="Shown wherever a client has something to pay."
          multiline
        />
        <FormSelect
          name="default_net_days"
          label="Usual payment terms"
          options={listTermOptions(formik.values.default_net_days)}
        />
        <SectionHeader title="Printed on each one" />
        <FormTextField
          name="address"
          label="Business address"
          hint="What you have already sent keeps the old details."
          multiline
        />
        <FormTextField
          name="tax_number"
          label="Tax number"
          placeholder="VAT, GST, ABN or EIN"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormTextField name="default_notes" label="Standard notes" multiline />
        <SectionHeader title="Next numbers" />
        <View className="flex-row gap-3">
          <FormNumberField
            name="next_invoice_number"
            label="Next invoice"
            prefix="INV-"
            className="flex-1"
          />
          <FormNumberField
            name="next_quote_number"
            label="Next quote"
            prefix="QUO-"
            className="flex-1"
          />
        </View>
      </ScreenLayout>
    </FormikProvider>
  )
}
