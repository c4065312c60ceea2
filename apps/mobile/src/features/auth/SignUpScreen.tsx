import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import { FormikProvider, useFormik } from 'formik'
import { useRef } from 'react'
import type { TextInput } from 'react-native'
import { z } from 'zod'

import { signUp, type SignUpRequest } from '@/api/generated'
import { Button, createValidator } from '@/components'
import { LegalLinks } from '@/features/account/LegalLinks'

import { AuthLayout } from './AuthLayout'
import { EmailField, emailSchema, NewPasswordField, newPasswordSchema } from './credentialFields'
import { ErrorAlert } from './ErrorAlert'
import { openCheckMail } from './mailedLinks'
import { PromptLink } from './PromptLink'

const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema })

export function SignUpScreen() {
  const passwordRef = useRef<TextInput>(null)
  const registration = useMutation({
    mutationFn: (body: SignUpRequest) => signUp({ body }),
    onSuccess: (_response, { email }) => openCheckMail(email, 'sign-up'),
  })
  const formik = useFormik({
    initialValues: { email: '', password: '' },
    validate: createValidator(signUpSchema),
    onSubmit: (values) => registration.mutate(signUpSchema.parse(values)),
  })

  return (
    <FormikProvider value={formik}>
      <AuthLayout title="Create your account">
        <EmailField
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordRef.current?.focus()}
        />
        <NewPasswordField
          ref={passwordRef}
          label="Password"
          onSubmitEditing={() => formik.handleSubmit()}
        />
        <ErrorAlert error={registration.error} />
        <Button
          label="Create account"
          className="mt-1"
          loading={registration.isPending}
          onPress={formik.handleSubmit}
        />
        <PromptLink
          prompt="Already have an account?"
          label="Sign in"
          onPress={() => router.dismissTo('/sign-in')}
        />
        <LegalLinks />
      </AuthLayout>
    </FormikProvider>
  )
}
