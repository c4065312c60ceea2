import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query'
import { createContext, useContext, useEffect, useState, type ReactNode } from 'react'
import { AppState } from 'react-native'
import { useStore } from 'zustand'

import { useAdapters } from '@/adapters'
import { client } from '@/api/generated/client.gen'
import { AccountDataContext } from '@/offline/AccountDataContext'
import { startSync } from '@/offline/startSync'

import { SessionManager } from './SessionManager'

const SessionContext = createContext<SessionManager | null>(null)

function createSignedOutQueryClient() {
  return new QueryClient({
    defaultOptions: { queries: { gcTime: 0 }, mutations: { networkMode: 'always', gcTime: 0 } },
  })
}

type Props = { children: ReactNode }

/** Renders `children` once the stored session is loaded, and remounts them at each sign-in or out. */
export function SessionProvider({ children }: Props) {
  const adapters = useAdapters()
  const [manager] = useState(() => new SessionManager(adapters))
  const [signedOutQueryClient] = useState(createSignedOutQueryClient)
  const [restoreError, setRestoreError] = useState<Error | null>(null)
  const isRestored = useStore(manager.store, (state) => state.isRestored)
  const accountData = useStore(manager.store, (state) => state.accountData)

  useEffect(() => {
    client.setConfig({ axios: manager.http, baseURL: adapters.apiUrl })
    manager.restore().catch(setRestoreError)

    const appStateSubscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    )
    const unsubscribeFromNetwork = adapters.network.subscribeToConnectivity((isOnline) => {
      onlineManager.setOnline(isOnline)
      if (isOnline) void manager.sendPendingRevocation()
    })
    return () => {
      appStateSubscription.remove()
      unsubscribeFromNetwork()
    }
  }, [adapters, manager])

  useEffect(() => {
    if (accountData) return startSync(accountData, adapters.network, manager)
  }, [accountData, adapters, manager])

  // The route's error boundary offers a retry.
  if (restoreError) throw restoreError
  if (!isRestored) return null

  return (
    <SessionContext value={manager}>
      <QueryClientProvider
        key={accountData?.accountId}
        client={accountData?.queryClient ?? signedOutQueryClient}
      >
        <AccountDataContext value={accountData}>{children}</AccountDataContext>
      </QueryClientProvider>
    </SessionContext>
  )
}

export function useSessionManager(): SessionManager {
  const manager = useContext(SessionContext)
  if (!manager) throw new Error('useSessionManager requires a SessionProvider ancestor')
  return manager
}

export function useSession() {
  const { store, startSession, replaceTokens, replaceEmail, signOut } = useSessionManager()
  const session = useStore(store, (state) => state.session)
  return {
    account: session?.tokens ? session.account : null,
    /** The address of a login that expired. Its unsent edits are sent after it signs in again. */
    expiredEmail: session && !session.tokens ? session.account.email : null,
    startSession,
    replaceTokens,
    replaceEmail,
    signOut,
  }
}
