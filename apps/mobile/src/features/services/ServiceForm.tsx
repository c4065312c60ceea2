import { FormikProvider, useFormik } from 'formik'
import { useState } from 'react'

import type { Service } from '@/api/generated'
import {
  Button,
  createValidator,
  ScreenLayout,
  useConfirm,
  useUnsavedChangesGuard,
} from '@/components'
import { PatchTestRequirementField } from '@/features/patchTests/PatchTestRequirementField'
import { IntakeFormField } from '@/features/templates/IntakeFormField'

import { DescriptionSection, PageSection, TimeSection } from './basicSections'
import { PriceSection } from './PriceSection'
import {
  serviceFormSchema,
  toServiceBody,
  toServiceFormValues,
  type ServiceBody,
} from './serviceFormValues'

type Props = {
  title: string
  service: Service
  onSave: (body: ServiceBody, initialBody: ServiceBody) => void
  onDelete?: () => void
}

export function ServiceForm({ title, service, onSave, onDelete }: Props) {
  const confirm = useConfirm()
  // Fixed at opening: a field that another device changes meanwhile must not count as edited here.
  const [initialValues] = useState(() => toServiceFormValues(service))
  const formik = useFormik({
    initialValues,
    validate: createValidator(serviceFormSchema),
    onSubmit(values) {
      onSave(toServiceBody(values), toServiceBody(initialValues))
      leaveScreen()
    },
  })
  const { leaveScreen } = useUnsavedChangesGuard(formik.dirty)

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: `Delete ${service.name}?`,
      message: 'It leaves your menu and your page. Bookings that include it stay as they are.',
      confirmLabel: 'Delete service',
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
            label="Save service"
            disabled={formik.isSubmitting}
            onPress={formik.handleSubmit}
          />
        }
      >
        <DescriptionSection />
        <TimeSection />
        <PriceSection />
        <PageSection />
        <IntakeFormField />
        <PatchTestRequirementField />
        {onDelete && (
          <Button
            variant="destructive"
            icon="trash-outline"
            label="Delete service"
            className="mt-4"
            onPress={() => void confirmDeletion()}
          />
        )}
      </ScreenLayout>
    </FormikProvider>
  )
}
