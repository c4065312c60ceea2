import { Redirect, useLocalSearchParams } from 'expo-router'
import { FormikProvider, useFormik } from 'formik'
import { z } from 'zod'

import { useBusiness, useBusinessEdits } from '@/api/business'
import {
  Button,
  Card,
  createValidator,
  FormTextField,
  ScreenLayout,
  Text,
  useUnsavedChangesGuard,
} from '@/components'

import { POLICIES, type Policy } from './policies'

const formSchema = z.object({ text: z.string().max(20_000, 'Use 20,000 characters or fewer') })

export function PolicyEditorScreen() {
  const params = useLocalSearchParams<{ name?: string }>()
  const policy = POLICIES.find(({ name }) => name === params.name)
  return policy ? <PolicyForm policy={policy} /> : <Redirect href="/availability" />
}

function PolicyForm({ policy }: { policy: Policy }) {
  const business = useBusiness()
  const { updateBusiness } = useBusinessEdits()
  const formik = useFormik({
    initialValues: { text: business[policy.name] },
    validate: createValidator(formSchema),
    onSubmit({ text }) {
      if (formik.dirty) {
        updateBusiness({ [policy.name]: text.trim() }, `Edit ${policy.title.toLowerCase()}`)
      }
      leaveScreen()
    },
  })
  const { leaveScreen } = useUnsavedChangesGuard(formik.dirty)

  return (
    <FormikProvider value={formik}>
      <ScreenLayout
        navigation="close"
        navigationTitle={policy.title}
        footer={
          <Button label="Save" disabled={formik.isSubmitting} onPress={formik.handleSubmit} />
        }
      >
        <FormTextField
          multiline
          name="text"
          label="What clients read"
          placeholder={policy.prompt}
          style={{ minHeight: 200 }}
        />
        {formik.values.text === '' && (
          <Card className="gap-2">
            <Text variant="overline" color="primary">
              A starting point
            </Text>
            <Text color="textSecondary">{policy.example}</Text>
            <Button
              variant="tonal"
              size="small"
              label="Use this wording"
              className="mt-1 self-start"
              onPress={() => void formik.setFieldValue('text', policy.example)}
            />
          </Card>
        )}
      </ScreenLayout>
    </FormikProvider>
  )
}
