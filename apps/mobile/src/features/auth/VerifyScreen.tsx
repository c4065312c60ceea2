import { useEffect } from 'react'
import { ActivityIndicator, View } from 'react-native'

import { hasErrorCode } from '@/api/ApiError'
import { getErrorMessage } from '@/api/errorMessages'
import { verifyCode } from '@/api/generated'
import { Button, EmptyState, ScreenLayout, Text } from '@/components'
import { useSession } from '@/session/SessionProvider'
import { colors } from '@/theme'

import { ExpiredLink } from './ExpiredLink'
import { UnsentEditsAlert } from './UnsentEditsAlert'
import { useCodeSignIn } from './useCodeSignIn'

export function VerifyScreen() {
  const { account } = useSession()
  const { code, signIn, isFinished, leave } = useCodeSignIn((code) =>
    verifyCode({ body: { code } }),
  )
  const { mutate, error } = signIn
  // A link must not switch a signed-in phone to another account without a question.
  const shouldStart = !account && !isFinished

  useEffect(() => {
    if (shouldStart) mutate()
  }, [code, shouldStart, mutate])

  function renderContent() {
    if (hasErrorCode(error, 'code_invalid')) return <ExpiredLink onLeave={leave} />
    if (error) {
      return (
        <EmptyState
          motif="offline"
          title="We couldn’t sign you in"
          message={getErrorMessage(error)}
          action={{ label: 'Try again', icon: 'refresh', onPress: () => mutate() }}
        />
      )
    }
    if (account && signIn.isIdle && !isFinished) {
      return (
        <EmptyState
          motif="done"
          title="You’re already signed in"
          message={`This phone is signed in as ${account.email}.`}
          action={{ label: 'Stay signed in', onPress: leave }}
        >
          <Button variant="ghost" label="Sign in with this link" onPress={() => mutate()} />
          <UnsentEditsAlert />
        </EmptyState>
      )
    }
    return (
      <View className="grow items-center justify-center gap-4">
        <ActivityIndicator aria-hidden size="large" color={colors.primary} />
        <Text variant="title3">Signing you in…</Text>
      </View>
    )
  }

  return (
    <ScreenLayout navigation="close" navigationTitle="Sign in" onNavigateBack={leave}>
      {renderContent()}
    </ScreenLayout>
  )
}
