import { useState } from 'react'

import type { AnswerRow, SentDocument } from '@/api/generated'
import { useReviewForm } from '@/api/sentDocuments'
import { Alert, Button, Checkbox, SectionHeader, useConfirm, useToast } from '@/components'
import { PROFILE_FIELD_LABELS, type ProfileField } from '@/features/templates/templateText'
import { useFormatters } from '@/formatting/useFormatters'

import { AnswerList } from '../AnswerList'
import { ProgressSection } from './ProgressSection'
import { SentDocumentLayout } from './SentDocumentLayout'

/** The server appends an answer to these, and replaces any other profile field. */
const APPENDED_FIELDS: ProfileField[] = ['allergies', 'skin_notes', 'preferences']

type Props = { form: SentDocument }

function describeChange(profileField: ProfileField): string {
  const verb = APPENDED_FIELDS.includes(profileField) ? 'Add to' : 'Update'
  return `${verb} ${PROFILE_FIELD_LABELS[profileField].toLowerCase()}`
}

function listApplicableRows({ answer_rows, allergy_answer, reviewed_at }: SentDocument) {
  if (reviewed_at) return []
  return answer_rows.filter(({ profile_field, text }) =>
    profile_field === 'allergies' ? allergy_answer && text : profile_field && text,
  )
}

export function SubmittedForm({ form }: Props) {
  const format = useFormatters()
  const confirm = useConfirm()
  const showToast = useToast()
  const reviewForm = useReviewForm()
  const [skippedIds, setSkippedIds] = useState<string[]>([])
  const applicableRows = listApplicableRows(form)
  const appliedRows = applicableRows.filter(({ field_id }) => !skippedIds.includes(field_id))

  async function finishReview() {
    const isAllergySkipped = applicableRows.some(
      (row) => row.profile_field === 'allergies' && !appliedRows.includes(row),
    )
    const isConfirmed =
      !isAllergySkipped ||
      (await confirm({
        title: 'Leave the allergy off the profile?',
        message: 'The allergy alert will no longer show this answer.',
        confirmLabel: 'Leave it off',
        destructive: true,
      }))
    if (!isConfirmed) return
    reviewForm(
      form,
      appliedRows.map(({ field_id }) => field_id),
    )
    showToast({ message: appliedRows.length > 0 ? 'Applied to the profile' : 'Marked as reviewed' })
  }

  function renderCheckbox(row: AnswerRow) {
    if (!row.profile_field || !applicableRows.includes(row)) return null
    const otherIds = skippedIds.filter((id) => id !== row.field_id)
    return (
      <Checkbox
        label={describeChange(row.profile_field)}
        checked={appliedRows.includes(row)}
        onChange={(isChecked) => setSkippedIds(isChecked ? otherIds : [...otherIds, row.field_id])}
      />
    )
  }

  return (
    <SentDocumentLayout
      document={form}
      footer={
        !form.reviewed_at && (
          <Button
            icon="checkmark"
            label={appliedRows.length > 0 ? 'Apply to profile' : 'Mark as reviewed'}
            onPress={() => void finishReview()}
          />
        )
      }
    >
      {form.allergy_answer ? <Alert title="Allergy:" message={form.allergy_answer} /> : null}
      <SectionHeader
        title="Answers"
        detail={
          form.reviewed_at ? `Reviewed ${format.formatDateTime(form.reviewed_at)}` : undefined
        }
      />
      <AnswerList rows={form.answer_rows} renderControl={renderCheckbox} />
      <SectionHeader title="Activity" />
      <ProgressSection document={form} />
    </SentDocumentLayout>
  )
}
