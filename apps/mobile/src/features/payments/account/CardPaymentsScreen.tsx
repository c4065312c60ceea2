import { openBrowserAsync } from 'expo-web-browser'
import { View } from 'react-native'

import { getErrorMessage } from '@/api/errorMessages'
import type { PaymentAccount } from '@/api/generated'
import { usePaymentAccountQuery } from '@/api/paymentAccount'
import {
  Alert,
  Badge,
  Button,
  Card,
  CardSkeleton,
  IconTile,
  ListCard,
  ListItem,
  QueryBoundary,
  ScreenLayout,
  SectionHeader,
  Text,
} from '@/components'
import { useIsOnline } from '@/offline/useIsOnline'

import { STRIPE_DASHBOARD_URL } from '../paymentText'
import { getAccountText } from './accountText'
import { useOnboarding } from './useOnboarding'

const FEATURES = [
  {
    icon: 'calendar-outline',
    title: 'Deposits',
    subtitle: 'The booking then confirms itself',
  },
  {
    icon: 'receipt-outline',
    title: 'Invoices',
    subtitle: 'From their link, with an optional tip',
  },
  {
    icon: 'qr-code-outline',
    title: 'On the day',
    subtitle: 'They scan a code on your phone',
  },
] as const

export function CardPaymentsScreen() {
  const isOnline = useIsOnline()
  const query = usePaymentAccountQuery()
  const onboarding = useOnboarding(query.data)
  const connectLabel = query.data && getAccountText(query.data).connectLabel

  return (
    <ScreenLayout
      navigation="back"
      title="Card payments"
      onRefresh={query.refetch}
      footer={
        connectLabel && (
          <Button
            label={connectLabel}
            disabled={!isOnline}
            loading={onboarding.isStarting}
            onPress={onboarding.startOnboarding}
          />
        )
      }
    >
      {onboarding.error && <Alert message={getErrorMessage(onboarding.error)} />}
      <QueryBoundary query={query} skeleton={<CardSkeleton />}>
        {(account) => (
          <>
            <StatusCard account={account} />
            {onboarding.isUnfinished && (
              <Button
                variant="outline"
                icon="refresh"
                label="Check status"
                disabled={!isOnline}
                loading={onboarding.isRefreshing}
                onPress={onboarding.refreshAccount}
              />
            )}
            {account.status === 'active' && (
              <Button
                variant="outline"
                trailingIcon="open-outline"
                label="See payouts in Stripe"
                disabled={!isOnline}
                onPress={() => void openBrowserAsync(STRIPE_DASHBOARD_URL)}
              />
            )}
            {['not_connected', 'pending', 'active'].includes(account.status) && (
              <>
                <SectionHeader title="What clients can pay" />
                <ListCard>
                  {FEATURES.map((feature) => (
                    <ListItem key={feature.title} {...feature} />
                  ))}
                </ListCard>
              </>
            )}
            <SectionHeader title="Recorded by hand" />
            <ListCard>
              <ListItem icon="logo-paypal" title="PayPal" subtitle="On the invoice, with its fee" />
              <ListItem
                icon="cash-outline"
                title="Cash, transfers and checks"
                subtitle="They count in your earnings too"
              />
            </ListCard>
          </>
        )}
      </QueryBoundary>
    </ScreenLayout>
  )
}

function StatusCard({ account }: { account: PaymentAccount }) {
  const { badge, title, message } = getAccountText(account)

  return (
    <Card className="gap-2">
      <View className="mb-1 flex-row items-center gap-3">
        <IconTile icon="card-outline" />
        <Text variant="bodyStrong" className="flex-1">
          Stripe
        </Text>
        {account.status !== 'not_connected' && <Badge {...badge} />}
      </View>
      <Text variant="title2" role="heading">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </Card>
  )
}
