import { useMutation } from '@tanstack/react-query'
import { FormikProvider, useFormik } from 'formik'
import { useState } from 'react'
import { z } from 'zod'

import { requestEmailChange, type Account, type EmailChangeRequest } from '@/api/generated'
import { Button, createValidator, ScreenLayout, Text } from '@/components'
import {
  CurrentPasswordField,
  currentPasswordSchema,
  EmailField,
  emailSchema,
} from '@/features/auth/credentialFields'
import { ErrorAlert } from '@/features/auth/ErrorAlert'
import { MailedLinkPrompt } from '@/features/auth/MailedLinkPrompt'

import { AccountBoundary } from './AccountBoundary'

const TITLE = 'Change email'

export function ChangeEmailScreen() {
  const [sentRequest, setSentRequest] = useState<EmailChangeRequest | null>(null)
  const resending = useEmailChangeRequest()

  if (!sentRequest) {
    return (
      <AccountBoundary navigationTitle={TITLE}>
        {(account) => <ChangeEmailForm account={account} onSent={setSentRequest} />}
      </AccountBoundary>
    )
  }
  return (
    <ScreenLayout navigation="close" navigationTitle={TITLE}>
      <MailedLinkPrompt
        email={sentRequest.email}
        goal="confirm your new email"
        path="confirm-email"
        resendState={resending}
        onResend={() => resending.mutate(sentRequest)}
      />
    </ScreenLayout>
  )
}

function useEmailChangeRequest() {
  return useMutation({ mutationFn: (body: EmailChangeRequest) => requestEmailChange({ body }) })
}

type Props = { account: Account; onSent: (request: EmailChangeRequest) => void }

function ChangeEmailForm({ account, onSent }: Props) {
  const sending = useEmailChangeRequest()
  const formSchema = z.object({
    email: emailSchema.refine((email) => email.toLowerCase() !== account.email, {
      error: 'That’s already your email',
    }),
    password: account.has_password ? currentPasswordSchema : z.string(),
  })
  const formik = useFormik({
    initialValues: { email: '', password: '' },
    validate: createValidator(formSchema),
    onSubmit(values) {
      const request = formSchema.parse(values)
      sending.mutate(request, { onSuccess: () => onSent(request) })
    },
  })

  return (
    <FormikProvider value={formik}>
      <ScreenLayout
        navigation="close"
        navigationTitle={TITLE}
        footer={
          <Button
            label="Email me a link"
            loading={sending.isPending}
            onPress={formik.handleSubmit}
          />
        }
      >
        <Text color="textSecondary">
          We’ll send a link to the new address. Until you open it, you still sign in with{' '}
          {account.email}.
        </Text>
        <EmailField label="New email" />
        {account.has_password && (
          <CurrentPasswordField
            label="Current password"
            onSubmitEditing={() => formik.handleSubmit()}
          />
        )}
        <ErrorAlert error={sending.error} />
      </ScreenLayout>
    </FormikProvider>
  )
}
