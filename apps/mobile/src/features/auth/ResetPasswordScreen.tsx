import { FormikProvider, useFormik } from 'formik'
import { z } from 'zod'

import { hasErrorCode } from '@/api/ApiError'
import { resetPassword } from '@/api/generated'
import { Button, createValidator, ScreenLayout, Text, useToast } from '@/components'
import { useSession } from '@/session/SessionProvider'

import { NewPasswordField, newPasswordSchema } from './credentialFields'
import { ErrorAlert } from './ErrorAlert'
import { ExpiredLink } from './ExpiredLink'
import { UnsentEditsAlert } from './UnsentEditsAlert'
import { useCodeSignIn } from './useCodeSignIn'

const formSchema = z.object({ password: newPasswordSchema })

export function ResetPasswordScreen() {
  const { account } = useSession()
  const showToast = useToast()
  const { signIn, leave } = useCodeSignIn(async (code, password: string) => {
    const response = await resetPassword({ body: { code, password } })
    showToast({ message: 'Password saved' })
    return response
  })
  const formik = useFormik({
    initialValues: { password: '' },
    validate: createValidator(formSchema),
    onSubmit: ({ password }) => signIn.mutate(password),
  })

  if (hasErrorCode(signIn.error, 'code_invalid')) {
    return (
      <ScreenLayout navigation="close" navigationTitle="New password" onNavigateBack={leave}>
        <ExpiredLink onLeave={leave} />
      </ScreenLayout>
    )
  }
  return (
    <FormikProvider value={formik}>
      <ScreenLayout
        navigation="close"
        title="A new"
        titleItalic="password"
        onNavigateBack={leave}
        footer={
          <Button label="Save password" loading={signIn.isPending} onPress={formik.handleSubmit} />
        }
      >
        <Text color="textSecondary">
          Saving it signs you in on this phone, and out on every other device.
        </Text>
        <NewPasswordField onSubmitEditing={() => formik.handleSubmit()} />
        {account && <UnsentEditsAlert />}
        <ErrorAlert error={signIn.error} />
      </ScreenLayout>
    </FormikProvider>
  )
}
