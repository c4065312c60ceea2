import { router } from 'expo-router'
import { FormikProvider, useFormik } from 'formik'

import { useBusiness } from '@/api/business'
import { buildClient, useClientEdits } from '@/api/clients'
import { Button, createValidator, ScreenLayout, useUnsavedChangesGuard } from '@/components'

import { ClientLimitScreen } from '../ClientLimitScreen'
import { useClientLimit } from '../useClientLimit'
import { clientFormSchema, toFormValues } from './clientForm'
import { ClientFormFields } from './ClientFormFields'

export function NewClientScreen() {
  const { country } = useBusiness()
  const { createClient } = useClientEdits()
  const { isReached } = useClientLimit()
  const formik = useFormik({
    initialValues: toFormValues(buildClient({ name: '' }), country),
    validate: createValidator(clientFormSchema),
    onSubmit(values) {
      const clientId = createClient(clientFormSchema.parse(values))
      leaveScreen(() => router.replace(`/clients/${clientId}`))
    },
  })
  const { leaveScreen } = useUnsavedChangesGuard(formik.dirty)

  // A form with text stays open; if the limit was reached meanwhile, the sync screen keeps the edit.
  if (isReached && !formik.dirty) return <ClientLimitScreen />

  return (
    <FormikProvider value={formik}>
      <ScreenLayout
        navigation="close"
        navigationTitle="New client"
        footer={
          <Button
            label="Save client"
            disabled={formik.isSubmitting}
            onPress={formik.handleSubmit}
          />
        }
      >
        <ClientFormFields />
      </ScreenLayout>
    </FormikProvider>
  )
}
