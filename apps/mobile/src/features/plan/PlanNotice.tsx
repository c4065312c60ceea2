import type { ComponentProps } from 'react'
import { Linking } from 'react-native'

import type { PlanSummary } from '@/api/generated'
import type { PurchaseOutcome } from '@/api/plan'
import { Banner, ListCard, ListItem } from '@/components'
import { useFormatters } from '@/formatting/useFormatters'

type Notice = ComponentProps<typeof Banner>

const NOTICES = {
  purchased: {
    tone: 'success',
    icon: 'checkmark-circle-outline',
    title: 'Welcome to Pro',
    message: 'Your limits are gone.',
  },
  restored: {
    tone: 'success',
    icon: 'checkmark-circle-outline',
    title: 'Pro is restored',
    message: 'We found your subscription.',
  },
  pending: {
    tone: 'warning',
    icon: 'time-outline',
    title: 'Waiting for the store',
    message: 'Pro starts by itself as soon as your payment is approved.',
  },
  cancelled: {
    tone: 'neutral',
    icon: 'close-circle-outline',
    title: 'Purchase cancelled',
    message: 'You haven’t been charged.',
  },
  failed: {
    tone: 'danger',
    icon: 'alert-circle-outline',
    title: 'The purchase didn’t go through',
    message: 'Check your payment method in the store, then try again.',
  },
  nothing_to_restore: {
    tone: 'neutral',
    icon: 'search-outline',
    title: 'No subscription to restore',
    message: 'Check that you’re using the store account that bought Pro.',
  },
  expired: {
    tone: 'warning',
    icon: 'hourglass-outline',
    title: 'Your Pro plan has ended',
    message: 'All your clients and photos are still here. The free limits apply to new ones.',
  },
  refunded: {
    tone: 'neutral',
    icon: 'return-down-back-outline',
    title: 'Pro was refunded',
    message: 'All your clients and photos are still here. The free limits apply to new ones.',
  },
} satisfies Record<string, Notice>

const STORES = {
  app_store: { name: 'the App Store', url: 'https://apps.apple.com/account/subscriptions' },
  google_play: { name: 'Google Play', url: 'https://play.google.com/store/account/subscriptions' },
}

type Props = { summary: PlanSummary; outcome: PurchaseOutcome | undefined }

/** The outcome of the last attempt, or else the state of the subscription. */
export function PlanNotice({ summary, outcome }: Props) {
  const format = useFormatters()
  const { status, expires_at } = summary

  if (status !== 'active') {
    const noticeName = outcome ?? status
    return noticeName === 'never_purchased' ? null : <Banner {...NOTICES[noticeName]} />
  }

  const store = summary.store && summary.store !== 'operator' ? STORES[summary.store] : null
  return (
    <>
      {(outcome === 'purchased' || outcome === 'restored') && <Banner {...NOTICES[outcome]} />}
      <ListCard>
        <ListItem
          icon="sparkles-outline"
          title={
            expires_at
              ? `Pro until ${format.formatDate(expires_at, 'full')}`
              : 'Pro, with no end date'
          }
          subtitle={
            store ? `Renew, change or cancel in ${store.name}` : 'Given to you by Brushbook'
          }
          onPress={store ? () => void Linking.openURL(store.url) : undefined}
        />
      </ListCard>
    </>
  )
}
