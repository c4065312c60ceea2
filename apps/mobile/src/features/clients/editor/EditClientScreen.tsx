import { useLocalSearchParams } from 'expo-router'
import { FormikProvider, useFormik } from 'formik'
import { useState } from 'react'

import { useBusiness } from '@/api/business'
import { useClientEdits } from '@/api/clients'
import type { Client } from '@/api/generated'
import { Button, createValidator, ScreenLayout, useUnsavedChangesGuard } from '@/components'

import { ClientBoundary } from '../ClientBoundary'
import { clientFormSchema, pickEditedFields, toFormValues } from './clientForm'
import { ClientFormFields, EDITOR_SECTIONS, type EditorSection } from './ClientFormFields'

export function EditClientScreen() {
  const params = useLocalSearchParams<{ id: string; section?: string }>()
  const section = EDITOR_SECTIONS.find((candidate) => candidate === params.section)

  return (
    <ClientBoundary clientId={params.id} navigationTitle="Edit client">
      {(client) => <EditClientForm client={client} section={section} />}
    </ClientBoundary>
  )
}

type Props = { client: Client; section?: EditorSection }

function EditClientForm({ client, section }: Props) {
  const { country } = useBusiness()
  const { updateClient } = useClientEdits()
  // Fixed at opening: a field that another device changes meanwhile must not count as edited here.
  const [initialValues] = useState(() => toFormValues(client, country))
  const formik = useFormik({
    initialValues,
    validate: createValidator(clientFormSchema),
    onSubmit(values) {
      updateClient(client, pickEditedFields(initialValues, values))
      leaveScreen()
    },
  })
  const { leaveScreen } = useUnsavedChangesGuard(formik.dirty)

  return (
    <FormikProvider value={formik}>
      <ScreenLayout
        navigation="close"
        navigationTitle={section ? client.name : 'Edit client'}
        footer={
          <Button label="Save" disabled={formik.isSubmitting} onPress={formik.handleSubmit} />
        }
      >
        <ClientFormFields section={section} />
      </ScreenLayout>
    </FormikProvider>
  )
}
