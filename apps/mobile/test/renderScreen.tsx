import { act, render, screen, waitFor } from '@testing-library/react-native'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { AdaptersProvider } from '@/adapters'
import { BusinessContext, useBusinessQuery } from '@/api/business'
import { getErrorMessage } from '@/api/errorMessages'
import { UiProvider } from '@/components'
import { ConflictProvider } from '@/features/bookings/conflicts/ConflictProvider'
import { SyncBannerProvider } from '@/features/sync/SyncBanner'
import type { AccountData } from '@/offline/accountData'
import type { SessionManager } from '@/session/SessionManager'
import { SessionProvider, useSession, useSessionManager } from '@/session/SessionProvider'

import { resetMockRouter, type RouteParams } from './mockRouter'
import { createTestDevice, type DeviceOptions, type TestDevice } from './testDevice'

export { mockRouter } from './mockRouter'

export type RenderOptions = DeviceOptions & {
  /** What useLocalSearchParams returns. */
  params?: RouteParams
  /** The result of an earlier render, to start the app again with what it stored. */
  device?: TestDevice
}

type Props = { children: ReactNode }

function SignedInProviders({ children }: Props) {
  const business = useBusinessQuery().data
  if (business === undefined) return null
  return (
    <BusinessContext value={business}>
      <SyncBannerProvider>
        <ConflictProvider>{children}</ConflictProvider>
      </SyncBannerProvider>
    </BusinessContext>
  )
}

function AccountProviders({ children }: Props) {
  return useSession().account ? <SignedInProviders>{children}</SignedInProviders> : children
}

/** Renders one screen inside the app's providers, with a fake server and a mock router. */
export async function renderScreen(element: ReactElement, options: RenderOptions = {}) {
  const device = options.device ?? (await createTestDevice(options))
  resetMockRouter(options.params ?? {})

  const onSession = jest.fn<undefined, [SessionManager]>()
  function SessionProbe() {
    onSession(useSessionManager())
    return <View testID="screen-root">{element}</View>
  }

  render(
    <AdaptersProvider adapters={device.adapters}>
      <UiProvider getErrorMessage={getErrorMessage}>
        <SessionProvider>
          <AccountProviders>
            <SessionProbe />
          </AccountProviders>
        </SessionProvider>
      </UiProvider>
    </AdaptersProvider>,
  )
  await screen.findByTestId('screen-root', { includeHiddenElements: true }, { interval: 5 })
  const [session] = onSession.mock.calls[0] as [SessionManager]
  const getAccountData = () => session.store.getState().accountData as AccountData

  return {
    ...device,
    session,
    getAccountData,
    setOnline: (isOnline: boolean) => act(async () => device.network.setOnline(isOnline)),
    /** Waits until the queue has sent what it can and no query is fetching. */
    waitForSync: async () => {
      await act(() => getAccountData().queue.flush())
      await waitFor(() => expect(getAccountData().queryClient.isFetching()).toBe(0))
    },
  }
}

/** Like renderScreen, for a hook. `result.current` is its latest return value. */
export async function renderDataHook<Result>(useHook: () => Result, options?: RenderOptions) {
  const results: Result[] = []
  function HookProbe() {
    results.push(useHook())
    return null
  }
  const rendered = await renderScreen(<HookProbe />, options)
  const result = {
    /** One entry per render. */
    all: results,
    get current() {
      return results.at(-1) as Result
    },
  }
  return { ...rendered, result }
}
