import { FormikProvider, useFormik } from 'formik'

import { useClientEdits } from '@/api/clients'
import {
  BottomSheet,
  Button,
  createValidator,
  FormTextField,
  useConfirmDiscard,
} from '@/components'
import { clientFormSchema } from '@/features/clients/editor/clientForm'
import { useClientLimit } from '@/features/clients/useClientLimit'
import { UpgradeButton } from '@/features/plan/UpgradeButton'

const newClientSchema = clientFormSchema.pick({ name: true, phone: true, email: true })

type Props = { initialName: string; onCreated: (clientId: string) => void; onClose: () => void }

export function NewClientSheet(props: Props) {
  const { isReached, limit } = useClientLimit()

  if (!isReached) return <NewClientForm {...props} />
  return (
    <BottomSheet
      visible
      onClose={props.onClose}
      icon="people-outline"
      title="Your client list is full"
      message={`The free plan holds ${limit} active clients. Archive one you no longer see to make room.`}
      footer={
        <>
          <UpgradeButton onBeforeOpen={props.onClose} />
          <Button variant="outline" label="Choose an existing client" onPress={props.onClose} />
        </>
      }
    />
  )
}

function NewClientForm({ initialName, onCreated, onClose }: Props) {
  const { createClient } = useClientEdits()
  const confirmDiscard = useConfirmDiscard()
  const formik = useFormik({
    initialValues: { name: initialName, phone: '', email: '' },
    validate: createValidator(newClientSchema),
    onSubmit: (values) => onCreated(createClient(newClientSchema.parse(values))),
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
