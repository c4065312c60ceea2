import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import { FormikProvider, useFormik } from 'formik'
import { useRef } from 'react'
import { View, type TextInput } from 'react-native'
import { z } from 'zod'

import { hasErrorCode } from '@/api/ApiError'
import { getErrorMessage } from '@/api/errorMessages'
import { signIn, type SignInRequest } from '@/api/generated'
import { Alert, Button, createValidator, Link } from '@/components'
import { useSession } from '@/session/SessionProvider'

import { AuthLayout } from './AuthLayout'
import {
  CurrentPasswordField,
  currentPasswordSchema,
  EmailField,
  emailSchema,
} from './credentialFields'
import { ErrorAlert } from './ErrorAlert'
import { openCheckMail, useSendLink } from './mailedLinks'
import { PromptLink } from './PromptLink'

const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema })

export function SignInScreen() {
  const { expiredEmail, startSession } = useSession()
  const passwordRef = useRef<TextInput>(null)
  const magicLink = useSendLink('sign-in')
  const verificationLink = useSendLink('sign-up')
  const passwordSignIn = useMutation({
    mutationFn: async (body: SignInRequest) => startSession((await signIn({ body })).data),
  })
  const formik = useFormik({
    initialValues: { email: expiredEmail ?? '', password: '' },
    validate: createValidator(signInSchema),
    onSubmit(values) {
      clearErrors()
      passwordSignIn.mutate(signInSchema.parse(values))
    },
  })
  const email = formik.values.email.trim()

  function clearErrors() {
    for (const mutation of [passwordSignIn, magicLink, verificationLink]) mutation.reset()
  }

  function requestMagicLink() {
    clearErrors()
    void formik.setTouched({ email: true })
    if (!emailSchema.safeParse(email).success) return
    magicLink.mutate(email, { onSuccess: () => openCheckMail(email, 'sign-in') })
  }

  function resendVerification() {
    verificationLink.mutate(email, { onSuccess: () => openCheckMail(email, 'sign-up') })
  }

  return (
    <FormikProvider value={formik}>
      <AuthLayout title="Welcome back">
        {expiredEmail ? (
          <Alert
            tone="info"
            title="You’ve been signed out."
            message="Sign in again, and any edits on this phone will sync."
          />
        ) : null}
        <EmailField
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordRef.current?.focus()}
        />
        <CurrentPasswordField ref={passwordRef} onSubmitEditing={() => formik.handleSubmit()} />
        <Link
          label="Forgot password?"
          className="-my-2.5 self-end"
          onPress={() => router.push({ pathname: '/forgot-password', params: { email } })}
        />
        {hasErrorCode(passwordSignIn.error, 'email_unverified') ? (
          <Alert
            message={getErrorMessage(passwordSignIn.error)}
            action={{ label: 'Resend', onPress: resendVerification }}
          />
        ) : (
          <ErrorAlert error={passwordSignIn.error} />
        )}
        <ErrorAlert error={magicLink.error ?? verificationLink.error} />
        <Button label="Sign in" loading={passwordSignIn.isPending} onPress={formik.handleSubmit} />
        <View>
          <Button
            variant="outline"
            icon="mail-outline"
            label="Email me a sign-in link"
            loading={magicLink.isPending}
            onPress={requestMagicLink}
          />
          <PromptLink
            prompt="New to Brushbook?"
            label="Create an account"
            onPress={() => router.push('/sign-up')}
          />
        </View>
      </AuthLayout>
    </FormikProvider>
  )
}
