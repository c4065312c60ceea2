import { FormikProvider, useFormik } from 'formik'
import { z } from 'zod'

import { useBusiness } from '@/api/business'
import { useClientEdits, useClientsQuery } from '@/api/clients'
import {
  BottomSheet,
  Button,
  createValidator,
  FormTextField,
  useConfirmDiscard,
} from '@/components'

const FREE_CLIENT_LIMIT = 25

const newClientSchema = z.object({
  name: z.string().trim().min(1, 'Enter a name').max(200, 'Use 200 characters or fewer'),
  phone: z.string().trim().max(50, 'Use 50 characters or fewer'),
  email: z
    .string()
    .trim()
    .pipe(z.union([z.literal(''), z.email()], 'Enter an email like name@example.com')),
})

type Props = { initialName: string; onCreated: (clientId: string) => void; onClose: () => void }

export function NewClientSheet(props: Props) {
  const { plan } = useBusiness()
  const clientCount = useClientsQuery().data?.length ?? 0

  if (plan !== 'free' || clientCount < FREE_CLIENT_LIMIT) return <NewClientForm {...props} />
  return (
    <BottomSheet
      visible
      onClose={props.onClose}
      icon="people-outline"
      title="Your client list is full"
      message={`The free plan holds ${FREE_CLIENT_LIMIT} clients. Archive one you no longer see to make room.`}
      footer={<Button label="Choose an existing client" onPress={props.onClose} />}
    />
  )
}

function NewClientForm({ initialName, onCreated, onClose }: Props) {
  const { createClient } = useClientEdits()
  const confirmDiscard = useConfirmDiscard()
  const formik = useFormik({
    initialValues: { name: initialName, phone: '', email: '' },
    validate: createValidator(newClientSchema),
    onSubmit: (values) => {
      const { name, phone, email } = newClientSchema.parse(values)
      onCreated(createClient({ name, phone: phone || null, email: email || null }))
    },
  })

  async function requestClose() {
    if (!formik.dirty || (await confirmDiscard())) onClose()
  }

  return (
    <BottomSheet
      visible
      onClose={() => void requestClose()}
      title="New client"
      footer={
        <Button
          label="Add client"
          disabled={formik.isSubmitting}
          onPress={() => void formik.submitForm()}
        />
      }
    >
      <FormikProvider value={formik}>
        <FormTextField name="name" label="Name" autoCapitalize="words" autoCorrect={false} />
        <FormTextField name="phone" label="Phone" keyboardType="phone-pad" />
        <FormTextField
          name="email"
          label="Email"
          hint="Booking confirmations go here."
          keyboardType="email-address"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </FormikProvider>
    </BottomSheet>
  )
}
