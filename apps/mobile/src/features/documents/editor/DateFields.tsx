import { useFormikContext } from 'formik'

import type { DocumentType } from '@/api/documents'
import { FormDateField, FormSelect, SectionHeader } from '@/components'
import { addDaysToDate } from '@/formatting/time'
import { useFormatters } from '@/formatting/useFormatters'

import { listTermOptions } from '../netTerms'
import { CUSTOM_DUE_DATE, type DocumentFormValues } from './documentFormValues'

type Props = { type: DocumentType; isDraft: boolean }

export function DateFields({ type, isDraft }: Props) {
  const format = useFormatters()
  const { terms, issue_date } = useFormikContext<DocumentFormValues>().values

  function describeDueDate(): string | undefined {
    if (type === 'quote' || terms === CUSTOM_DUE_DATE) return undefined
    const dueDate = format.formatDate(addDaysToDate(issue_date ?? format.getToday(), terms))
    return issue_date ? `Due ${dueDate}` : `Due ${dueDate} if you send it today`
  }

  return (
    <>
      <SectionHeader title="Dates" />
      {type === 'quote' ? (
        <FormDateField
          name="expiry_date"
          label="Valid until"
          placeholder="No end date"
          minDate={format.getToday()}
          clearable
        />
      ) : (
        <FormDateField
          name="issue_date"
          label="Issue date"
          placeholder="The day you send it"
          clearable={isDraft}
        />
      )}
      <FormSelect
        name="terms"
        label="Payment terms"
        hint={describeDueDate()}
        options={[...listTermOptions(terms), { value: CUSTOM_DUE_DATE, label: 'On a set date' }]}
      />
      {terms === CUSTOM_DUE_DATE && <FormDateField name="due_date" label="Due date" />}
    </>
  )
}
