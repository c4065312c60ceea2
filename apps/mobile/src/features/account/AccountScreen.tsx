import Constants from 'expo-constants'
import { router } from 'expo-router'

import { useAccountQuery } from '@/api/account'
import { Button, ListCard, ListItem, ScreenLayout, SectionHeader, Text } from '@/components'
import { useConfirmedSignOut } from '@/features/auth/useConfirmedSignOut'
import { useSession } from '@/session/SessionProvider'

import { LegalLinks } from './LegalLinks'
import { OtherDevicesRow } from './OtherDevicesRow'

export function AccountScreen() {
  const session = useSession()
  const { data: account, refetch } = useAccountQuery()
  const signOut = useConfirmedSignOut()

  return (
    <ScreenLayout title="Account" navigation="back" onRefresh={refetch}>
      <SectionHeader title="Signing in" />
      <ListCard>
        <ListItem
          icon="mail-outline"
          title="Email"
          subtitle={(account ?? session.account)?.email}
          onPress={() => router.push('/account/email')}
        />
        <ListItem
          icon="key-outline"
          title="Password"
          subtitle={account?.has_password === false ? 'Not set yet' : 'Change your password'}
          onPress={() => router.push('/account/password')}
        />
        <OtherDevicesRow />
      </ListCard>

      <SectionHeader title="Your data" />
      <ListCard>
        <ListItem
          icon="download-outline"
          title="Export your data"
          subtitle="Records, PDFs and photos in one ZIP"
          onPress={() => router.push('/account/export')}
        />
        <ListItem
          icon="trash-outline"
          title="Delete account"
          titleColor="danger"
          subtitle="Erase everything, for good"
          onPress={() => router.push('/delete-account')}
        />
      </ListCard>

      <Button
        variant="outline"
        icon="log-out-outline"
        label="Sign out"
        className="mt-3"
        onPress={() => void signOut()}
      />
      <LegalLinks />
      <Text variant="caption" color="textSecondary" className="text-center">
        Brushbook {Constants.expoConfig?.version}
      </Text>
    </ScreenLayout>
  )
}
