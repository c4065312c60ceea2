import { useMutation, useQueryClient } from '@tanstack/react-query'
import { router, useLocalSearchParams } from 'expo-router'
import { useEffect } from 'react'

import { hasErrorCode } from '@/api/ApiError'
import { getErrorMessage } from '@/api/errorMessages'
import { confirmEmailChange } from '@/api/generated'
import { EmptyState, FormSkeleton, ScreenLayout } from '@/components'
import { ExpiredLink } from '@/features/auth/ExpiredLink'
import { useSession } from '@/session/SessionProvider'

function returnToAccount() {
  router.dismissTo('/account')
}

export function ConfirmEmailScreen() {
  const { code = '' } = useLocalSearchParams<{ code?: string }>()
  const { replaceEmail } = useSession()
  const queryClient = useQueryClient()
  const {
    mutate,
    data: account,
    error,
  } = useMutation({
    mutationFn: async (code: string) => (await confirmEmailChange({ body: { code } })).data,
    async onSuccess(changedAccount) {
      queryClient.setQueryData(['account'], changedAccount)
      await replaceEmail(changedAccount.email)
    },
  })

  useEffect(() => mutate(code), [code, mutate])

  function renderContent() {
    if (account) {
      return (
        <EmptyState
          motif="done"
          title="Email changed"
          message={`From now on, sign in with ${account.email}.`}
          action={{ label: 'Done', onPress: returnToAccount }}
        />
      )
    }
    if (hasErrorCode(error, 'code_invalid')) return <ExpiredLink onLeave={returnToAccount} />
    if (!error) return <FormSkeleton />
    return (
      <EmptyState
        motif="error"
        title="Your email hasn’t changed"
        message={getErrorMessage(error)}
        action={{ label: 'Try again', icon: 'refresh', onPress: () => mutate(code) }}
      />
    )
  }

  return (
    <ScreenLayout
      navigation="close"
      navigationTitle="Change email"
      onNavigateBack={returnToAccount}
    >
      {renderContent()}
    </ScreenLayout>
  )
}
