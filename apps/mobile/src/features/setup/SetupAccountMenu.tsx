import { router } from 'expo-router'
import { useState } from 'react'

import { ActionSheet } from '@/components'
import { PromptLink } from '@/features/auth/PromptLink'
import { useSession } from '@/session/SessionProvider'

/** Lets someone who stops before setup leave, or remove the account. */
export function SetupAccountMenu() {
  const { account, signOut } = useSession()
  const [isOpen, setIsOpen] = useState(false)

  return (
    <>
      <PromptLink prompt={account?.email ?? ''} label="Account" onPress={() => setIsOpen(true)} />
      <ActionSheet
        visible={isOpen}
        title="Your account"
        onClose={() => setIsOpen(false)}
        actions={[
          { label: 'Sign out', icon: 'log-out-outline', onPress: () => void signOut() },
          {
            label: 'Delete account',
            icon: 'trash-outline',
            destructive: true,
            onPress: () => router.push('/delete-account'),
          },
        ]}
      />
    </>
  )
}
