import { useMutation } from '@tanstack/react-query'
import { Redirect, router, useLocalSearchParams } from 'expo-router'
import { FormikProvider, useFormik } from 'formik'
import { z } from 'zod'

import { hasErrorCode } from '@/api/ApiError'
import {
  deleteAccount,
  sendDeletionLink,
  type Account,
  type AccountDeletionRequest,
} from '@/api/generated'
import {
  Alert,
  Button,
  createValidator,
  ScreenLayout,
  Text,
  useConfirm,
  useToast,
} from '@/components'
import { CurrentPasswordField, currentPasswordSchema } from '@/features/auth/credentialFields'
import { ErrorAlert } from '@/features/auth/ErrorAlert'
import { MailedLinkPrompt } from '@/features/auth/MailedLinkPrompt'
import { PromptLink } from '@/features/auth/PromptLink'
import { useSession } from '@/session/SessionProvider'

import { AccountBoundary } from './AccountBoundary'
import { DeletionSummary } from './DeletionSummary'

const TITLE = 'Delete account'

const passwordFormSchema = z.object({ password: currentPasswordSchema })

/** The route is outside the guards, because an account can be deleted before or after setup. */
export function DeleteAccountScreen() {
  const { code } = useLocalSearchParams<{ code?: string }>()
  if (!useSession().account) return <Redirect href="/sign-in" />

  return (
    <AccountBoundary navigationTitle={TITLE}>
      {(account) =>
        code ? (
          <DeleteWithCode account={account} code={code} />
        ) : (
          <SignInToDelete account={account} />
        )
      }
    </AccountBoundary>
  )
}

function useAccountDeletion() {
  const { signOut } = useSession()
  const confirm = useConfirm()
  const showToast = useToast()
  const { mutate, isPending, error } = useMutation({
    mutationFn: (body: AccountDeletionRequest) => deleteAccount({ body }),
    async onSuccess() {
      await signOut()
      showToast({ message: 'Your account was deleted' })
    },
  })

  async function confirmDeletion(body: AccountDeletionRequest) {
    const isConfirmed = await confirm({
      title: 'Delete everything?',
      message: 'There is no way to get it back.',
      confirmLabel: 'Delete everything',
      cancelLabel: 'Keep my account',
      destructive: true,
    })
    if (isConfirmed) mutate(body)
  }

  return { confirmDeletion, isPending, error }
}

function DeleteWithCode({ account, code }: { account: Account; code: string }) {
  const { confirmDeletion, isPending, error } = useAccountDeletion()

  return (
    <ScreenLayout
      navigation="close"
      navigationTitle={TITLE}
      footer={
        <Button
          variant="destructive"
          label="Delete my account"
          loading={isPending}
          onPress={() => void confirmDeletion({ code })}
        />
      }
    >
      <DeletionSummary email={account.email} />
      {hasErrorCode(error, 'code_invalid') ? (
        <Alert
          message="That link has expired or was already used."
          action={{ label: 'Start again', onPress: () => router.replace('/delete-account') }}
        />
      ) : (
        <ErrorAlert error={error} />
      )}
    </ScreenLayout>
  )
}

function SignInToDelete({ account }: { account: Account }) {
  const { confirmDeletion, isPending, error } = useAccountDeletion()
  const sending = useMutation({ mutationFn: () => sendDeletionLink() })
  const resending = useMutation({ mutationFn: () => sendDeletionLink() })
  const formik = useFormik({
    initialValues: { password: '' },
    validate: createValidator(passwordFormSchema),
    onSubmit: confirmDeletion,
  })

  if (sending.isSuccess) {
    return (
      <ScreenLayout navigation="close" navigationTitle={TITLE}>
        <MailedLinkPrompt
          email={account.email}
          goal="show that it’s you"
          path="delete-account"
          resendState={resending}
          onResend={() => resending.mutate()}
        />
      </ScreenLayout>
    )
  }
  return (
    <FormikProvider value={formik}>
      <ScreenLayout
        navigation="close"
        navigationTitle={TITLE}
        footer={
          <Button
            variant="destructive"
            label={account.has_password ? 'Delete my account' : 'Email me a link to continue'}
            loading={isPending || sending.isPending}
            onPress={account.has_password ? formik.handleSubmit : () => sending.mutate()}
          />
        }
      >
        <DeletionSummary email={account.email} />
        {account.has_password ? (
          <>
            <CurrentPasswordField label="Enter your password to continue" returnKeyType="done" />
            <ErrorAlert error={error} />
            <PromptLink
              prompt="Forgotten it?"
              label="Email me a link"
              onPress={() => sending.mutate()}
            />
          </>
        ) : (
          <Text color="textSecondary">To make sure it’s you, we’ll email you a link first.</Text>
        )}
        <ErrorAlert error={sending.error} />
      </ScreenLayout>
    </FormikProvider>
  )
}
