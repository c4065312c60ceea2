import { useMutation, useQueryClient } from '@tanstack/react-query'
import { FormikProvider, useFormik } from 'formik'
import { useState } from 'react'
import { z } from 'zod'

import { changePassword, type PasswordChangeRequest } from '@/api/generated'
import {
  Button,
  createValidator,
  EmptyState,
  navigateBack,
  ScreenLayout,
  Text,
  useToast,
} from '@/components'
import {
  CurrentPasswordField,
  currentPasswordSchema,
  NewPasswordField,
  newPasswordSchema,
} from '@/features/auth/credentialFields'
import { ErrorAlert } from '@/features/auth/ErrorAlert'
import { MailedLinkPrompt } from '@/features/auth/MailedLinkPrompt'
import { useSendLink } from '@/features/auth/mailedLinks'
import { PromptLink } from '@/features/auth/PromptLink'

import { AccountBoundary } from './AccountBoundary'

const TITLE = 'Password'

const formSchema = z.object({
  current_password: currentPasswordSchema,
  password: newPasswordSchema,
})

export function ChangePasswordScreen() {
  const [isForgotten, setIsForgotten] = useState(false)

  return (
    <AccountBoundary navigationTitle={TITLE}>
      {({ email, has_password }) =>
        has_password && !isForgotten ? (
          <ChangePasswordForm onForgotten={() => setIsForgotten(true)} />
        ) : (
          <PasswordByMail email={email} />
        )
      }
    </AccountBoundary>
  )
}

function ChangePasswordForm({ onForgotten }: { onForgotten: () => void }) {
  const showToast = useToast()
  const queryClient = useQueryClient()
  const saving = useMutation({
    mutationFn: (body: PasswordChangeRequest) => changePassword({ body }),
    onSuccess() {
      void queryClient.invalidateQueries({ queryKey: ['account'] })
      showToast({ message: 'Password changed' })
      navigateBack()
    },
  })
  const formik = useFormik({
    initialValues: { current_password: '', password: '' },
    validate: createValidator(formSchema),
    onSubmit: (values) => saving.mutate(values),
  })

  return (
    <FormikProvider value={formik}>
      <ScreenLayout
        navigation="close"
        navigationTitle={TITLE}
        footer={
          <Button
            label="Change password"
            loading={saving.isPending}
            onPress={formik.handleSubmit}
          />
        }
      >
        <Text color="textSecondary">Changing it signs you out on every other device.</Text>
        <CurrentPasswordField
          name="current_password"
          label="Current password"
          returnKeyType="done"
        />
        <NewPasswordField onSubmitEditing={() => formik.handleSubmit()} />
        <ErrorAlert error={saving.error} />
        <PromptLink prompt="Forgotten it?" label="Reset it by email" onPress={onForgotten} />
      </ScreenLayout>
    </FormikProvider>
  )
}

function PasswordByMail({ email }: { email: string }) {
  const sending = useSendLink('reset-password')
  const resending = useSendLink('reset-password')

  return (
    <ScreenLayout navigation="close" navigationTitle={TITLE}>
      {sending.isSuccess ? (
        <MailedLinkPrompt
          email={email}
          goal="choose a password"
          path="reset-password"
          resendState={resending}
          onResend={() => resending.mutate(email)}
        />
      ) : (
        <EmptyState
          title="Choose a password"
          message={`To make sure it’s you, we’ll send a link to ${email}.`}
          action={{
            label: 'Email me a link',
            icon: 'mail-outline',
            loading: sending.isPending,
            onPress: () => sending.mutate(email),
          }}
        />
      )}
      <ErrorAlert error={sending.error} />
    </ScreenLayout>
  )
}
