import { Stack } from 'expo-router'

import { BusinessContext, useBusinessQuery } from '@/api/business'
import { Button, QueryBoundary, ScreenLayout } from '@/components'
import { useSession } from '@/session/SessionProvider'

import { useSplashScreenDismissal } from './useSplashScreenDismissal'

type Props = { access: 'auth' | 'setup' | 'app' }

function GuardedStack({ access }: Props) {
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={access === 'app'}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={access === 'setup'}>
        <Stack.Screen name="setup" />
      </Stack.Protected>
      <Stack.Protected guard={access === 'auth'}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </Stack>
  )
}

function SignedInNavigator() {
  const businessQuery = useBusinessQuery()
  const { signOut } = useSession()
  const business = businessQuery.data

  // The navigator mounts only once the guards are known, so a deep link is not redirected early.
  if (business === undefined) {
    const signOutButton = <Button variant="ghost" label="Sign out" onPress={() => void signOut()} />
    return (
      <ScreenLayout
        title="Brushbook"

        footer={businessQuery.isFetching ? undefined : signOutButton}
      >
        <QueryBoundary query={businessQuery}>{() => null}</QueryBoundary>
      </ScreenLayout>
    )
  }
  return (
    <BusinessContext value={business}>
      <GuardedStack access={business ? 'app' : 'setup'} />
    </BusinessContext>
  )
}

export function RootNavigator() {
  const { account } = useSession()
  useSplashScreenDismissal()
  return account ? <SignedInNavigator /> : <GuardedStack access="auth" />
}
