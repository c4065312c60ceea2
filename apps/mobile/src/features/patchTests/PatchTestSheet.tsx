import { useFormik } from 'formik'
import { useState } from 'react'
import { z } from 'zod'

import { useBusiness, useBusinessEdits } from '@/api/business'
import type { PatchTest } from '@/api/generated'
import { usePatchTestEdits } from '@/api/patchTests'
import {
  Button,
  createValidator,
  Field,
  FormDateField,
  FormSheet,
  FormStepper,
  FormSwitch,
  FormTextField,
  SegmentedControl,
  useConfirm,
} from '@/components'
import { lineSchema, notesSchema } from '@/features/looks/editor/lookFormValues'
import type { PersonKey } from '@/features/looks/people'
import { formatCount } from '@/formatting/text'
import { useFormatters } from '@/formatting/useFormatters'
import { diffValues } from '@/offline/patches'

const MAX_VALIDITY_MONTHS = 60
const RESULT_OPTIONS = [
  { value: 'pending', label: 'Waiting' },
  { value: 'passed', label: 'Passed' },
  { value: 'failed', label: 'Failed' },
] as const

const patchTestSchema = z.object({
  product: lineSchema.trim().min(1, 'Name the product you tested'),
  site: lineSchema,
  notes: notesSchema,
})

type Props = { visible: boolean; person: PersonKey; test?: PatchTest; onClose: () => void }

export function PatchTestSheet({ visible, person, test, onClose }: Props) {
  const format = useFormatters()
  const confirm = useConfirm()
  const defaultMonths = useBusiness().patch_test_validity_months
  const { updateBusiness } = useBusinessEdits()
  const { createPatchTest, updatePatchTest, deletePatchTest } = usePatchTestEdits()
  const [initialFields] = useState(() => ({
    product: test?.product ?? '',
    site: test?.site ?? 'Inner forearm',
    tested_on: test?.tested_on ?? format.getToday(),
    result: test?.result ?? 'pending',
    validity_months: test?.validity_months ?? defaultMonths,
    notes: test?.notes ?? '',
  }))
  const formik = useFormik({
    initialValues: { ...initialFields, isNewDefault: false },
    validate: createValidator(patchTestSchema),
    onSubmit({ isNewDefault, ...fields }) {
      const { client_id, member_name } = person
      if (test) updatePatchTest(test, diffValues(initialFields, fields))
      else createPatchTest({ ...fields, client_id, member_name })
      if (isNewDefault) updateBusiness({ patch_test_validity_months: fields.validity_months })
      onClose()
    },
  })
  const { values } = formik

  async function confirmDeletion(savedTest: PatchTest) {
    const isConfirmed = await confirm({
      title: 'Delete this patch test?',
      message: 'This can’t be undone.',
      confirmLabel: 'Delete test',
      destructive: true,
    })
    if (!isConfirmed) return
    deletePatchTest(savedTest)
    onClose()
  }

  return (
    <FormSheet
      title="Patch test"
      formik={formik}
      visible={visible}
      onClose={onClose}
      secondaryAction={
        test && (
          <Button variant="destructive" label="Delete" onPress={() => void confirmDeletion(test)} />
        )
      }
    >
      <FormTextField name="product" label="Product" placeholder="Prosthetic adhesive" />
      <FormTextField name="site" label="Site" />
      <FormDateField name="tested_on" label="Applied on" maxDate={format.getToday()} />
      <Field label="Result">
        <SegmentedControl
          options={RESULT_OPTIONS}
          value={values.result}
          onChange={(result) => void formik.setFieldValue('result', result)}
        />
      </Field>
      <FormStepper
        name="validity_months"
        label="Valid for"
        min={1}
        max={MAX_VALIDITY_MONTHS}
        formatValue={(count) => formatCount(count, 'month')}
      />
      {values.validity_months !== defaultMonths && (
        <FormSwitch name="isNewDefault" label="Use this for new tests" />
      )}
      <FormTextField name="notes" label="Notes" hint="Only you see patch tests." multiline />
    </FormSheet>
  )
}
