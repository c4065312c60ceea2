import { dismissBrowser, openBrowserAsync } from 'expo-web-browser'
import { useEffect } from 'react'
import { AppState, Linking, Platform } from 'react-native'

import { useBusiness } from '@/api/business'
import type { PaymentAccount } from '@/api/generated'
import { useRefreshPaymentAccount, useRequestOnboardingUrl } from '@/api/paymentAccount'
import { useRegionsQuery } from '@/api/regions'
import { useConfirm } from '@/components'

/** On iOS, the link on the server's return page reaches the app but leaves the browser open. */
async function openBrowserUntilReturn(url: string): Promise<void> {
  const subscription = Linking.addEventListener('url', () => {
    if (Platform.OS === 'ios') void dismissBrowser()
  })
  await openBrowserAsync(url).finally(() => subscription.remove())
}

/** Opens Stripe's onboarding, and reads the account again when the artist returns from it. */
export function useOnboarding(account: PaymentAccount | undefined) {
  const confirm = useConfirm()
  const { country } = useBusiness()
  const countryName = useRegionsQuery().data?.countries.find(({ code }) => code === country)?.name
  const urlRequest = useRequestOnboardingUrl()
  const refresh = useRefreshPaymentAccount()
  const { mutate: refreshAccount } = refresh
  const isUnfinished = account?.status === 'pending' || account?.status === 'restricted'

  // On Android, `openBrowserAsync` resolves as soon as the browser opens.
  useEffect(() => {
    if (!isUnfinished) return
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') refreshAccount()
    })
    return () => subscription.remove()
  }, [isUnfinished, refreshAccount])

  async function confirmCountry(): Promise<boolean> {
    return confirm({
      title: `Is your business in ${countryName ?? country}?`,
      message:
        'Stripe can’t change an account’s country later. If it’s wrong, correct it in your business profile first.',
      confirmLabel: 'Yes, continue',
      cancelLabel: 'Not now',
    })
  }

  async function startOnboarding() {
    if (!isUnfinished && !(await confirmCountry())) return
    refresh.reset()
    urlRequest.mutate(undefined, {
      onSuccess: (url) => void openBrowserUntilReturn(url).then(() => refreshAccount()),
    })
  }

  return {
    startOnboarding: () => void startOnboarding(),
    isStarting: urlRequest.isPending,
    refreshAccount: () => {
      urlRequest.reset()
      refreshAccount()
    },
    isRefreshing: refresh.isPending,
    isUnfinished,
    error: urlRequest.error ?? refresh.error,
  }
}
