import { FormikProvider, useFormik } from 'formik'
import { View } from 'react-native'

import { updateDerivedFields } from '@/api/documentChanges'
import type { Client, ClientSummary, Document } from '@/api/generated'
import { omitUndefined } from '@/api/records'
import {
  Alert,
  Button,
  createValidator,
  FormDateField,
  FormNumberField,
  FormTextField,
  ScreenLayout,
  useFormField,
  useToast,
  useUnsavedChangesGuard,
} from '@/components'
import { ClientPicker } from '@/features/bookings/pickers/ClientPicker'
import { useFindRecord } from '@/offline/useRecordEdits'

import { TYPE_LABELS } from '../documentText'
import { TotalsCard } from '../TotalsCard'
import { AcceptedQuoteNotice } from './AcceptedQuoteNotice'
import { AmountOrPercentField } from './AmountOrPercentField'
import { BillingFields } from './BillingFields'
import { DateFields } from './DateFields'
import {
  documentFormSchema,
  toDocumentBody,
  toFormValues,
  type DocumentFormValues,
} from './documentFormValues'
import { LineItemList } from './LineItemList'

type Props = {
  document: Document
  title: string
  onSave: (values: DocumentFormValues, client: ClientSummary) => void
  navigateAfterSave: () => void
}

export function DocumentEditor({ document, title, onSave, navigateAfterSave }: Props) {
  const showToast = useToast()
  const findClient = useFindRecord<Client>('clients')
  const formik = useFormik({
    initialValues: toFormValues(document),
    validate: createValidator(documentFormSchema),
    onSubmit: saveDocument,
  })
  const { leaveScreen } = useUnsavedChangesGuard(formik.dirty)
  const { values } = formik
  const preview = updateDerivedFields({
    ...document,
    ...omitUndefined(toDocumentBody(values)),
  } as Document)
  const isDraft = document.status === 'draft'

  function saveDocument(savedValues: DocumentFormValues) {
    onSave(savedValues, findClient(savedValues.client_id) ?? document.client)
    showToast({ message: `${TYPE_LABELS[document.type]} saved` })
    leaveScreen(navigateAfterSave)
  }

  return (
    <FormikProvider value={formik}>
      <ScreenLayout
        navigation="close"
        navigationTitle={title}
        footer={
          <Button
            label={isDraft ? 'Save draft' : 'Save changes'}
            disabled={formik.isSubmitting && formik.isValid}
            onPress={() => void formik.submitForm()}
          />
        }
      >
        <AcceptedQuoteNotice document={preview} />
        {isDraft ? (
          <ClientField />
        ) : (
          <Alert
            tone="info"
            icon="information-circle"
            message={`${document.client.name} will see your changes on the link they already have.`}
          />
        )}
        <LineItemList />
        <View className="flex-row gap-3">
          <AmountOrPercentField name="discount" label="Discount" maxPercentDecimals={3} />
          <FormNumberField
            name="tax_percent"
            label="Tax"
            placeholder="0"
            suffix="%"
            maxDecimals={3}
            className="flex-1"
          />
        </View>
        <View className="flex-row gap-3">
          <AmountOrPercentField name="deposit" label="Deposit" maxPercentDecimals={0} />
          {preview.deposit_cents > 0 ? (
            <FormDateField
              name="deposit_due_date"
              label="Deposit due"
              clearable
              className="flex-1"
            />
          ) : (
            <View className="flex-1" />
          )}
        </View>
        <TotalsCard document={preview} />
        <DateFields type={document.type} isDraft={isDraft} />
        <FormTextField name="notes" label="Notes" hint="Your client sees these." multiline />
        <BillingFields />
      </ScreenLayout>
    </FormikProvider>
  )
}

function ClientField() {
  const { value, error, setValue } = useFormField<string>('client_id')
  return <ClientPicker autoOpen label="Client" value={value} error={error} onChange={setValue} />
}
