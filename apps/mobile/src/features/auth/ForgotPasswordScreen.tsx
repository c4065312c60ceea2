import { useLocalSearchParams } from 'expo-router'
import { FormikProvider, useFormik } from 'formik'
import { z } from 'zod'

import { Button, createValidator, ScreenLayout, Text } from '@/components'

import { EmailField, emailSchema } from './credentialFields'
import { ErrorAlert } from './ErrorAlert'
import { openCheckMail, useSendLink } from './mailedLinks'

const formSchema = z.object({ email: emailSchema })

export function ForgotPasswordScreen() {
  const params = useLocalSearchParams<{ email?: string }>()
  const resetLink = useSendLink('reset-password')
  const formik = useFormik({
    initialValues: { email: params.email ?? '' },
    validate: createValidator(formSchema),
    onSubmit(values) {
      const { email } = formSchema.parse(values)
      resetLink.mutate(email, { onSuccess: () => openCheckMail(email, 'reset-password') })
    },
  })

  return (
    <FormikProvider value={formik}>
      <ScreenLayout
        navigation="back"
        title="Forgot your"
        titleItalic="password?"
        footer={
          <Button
            label="Email me a reset link"
            loading={resetLink.isPending}
            onPress={formik.handleSubmit}
          />
        }
      >
        <Text color="textSecondary">
          Enter the email you sign in with, and we’ll send a link to choose a new one.
        </Text>
        <EmailField returnKeyType="send" onSubmitEditing={() => formik.handleSubmit()} />
        <ErrorAlert error={resetLink.error} />
      </ScreenLayout>
    </FormikProvider>
  )
}
