import { useState } from 'react'

import { useBusiness } from '@/api/business'
import { getErrorMessage } from '@/api/errorMessages'
import {
  useOfferQuery,
  usePlanQuery,
  usePurchasePro,
  useRestorePro,
  type PurchaseOutcome,
} from '@/api/plan'
import {
  Alert,
  Badge,
  Button,
  CardSkeleton,
  ListCard,
  ListItem,
  QueryBoundary,
  ScreenLayout,
  ScrollTarget,
  SectionHeader,
  Text,
} from '@/components'
import { LegalLinks } from '@/features/account/LegalLinks'
import { useIsOnline } from '@/offline/useIsOnline'

import { PlanNotice } from './PlanNotice'
import { ProOffer } from './ProOffer'
import { UsageCard } from './UsageCard'

export function PlanScreen() {
  const isPro = useBusiness().plan === 'pro'
  const isOnline = useIsOnline()
  const planQuery = usePlanQuery()
  const offerQuery = useOfferQuery()
  const purchase = usePurchasePro()
  const restore = useRestorePro()
  const [result, setResult] = useState<{ outcome?: PurchaseOutcome; error?: Error }>({})

  const offer = isPro ? null : offerQuery.data
  const isDisabled = !isOnline || purchase.isPending || restore.isPending

  function runAction(action: typeof purchase) {
    setResult({})
    action.mutate(undefined, {
      onSuccess: (outcome) => setResult({ outcome }),
      onError: (error) => setResult({ error }),
    })
  }

  return (
    <ScreenLayout
      navigation="back"
      navigationTitle="Your plan"
      overline={isPro ? 'Thank you' : 'Room to grow'}
      title="Brushbook"
      titleItalic="Pro"
      titleTrailing={isPro && <Badge tone="success" icon="checkmark-circle" label="Active" />}
      onRefresh={planQuery.refetch}
      actions={
        offer && (
          <Button
            variant="inverse"
            size="small"
            label="Restore"
            accessibilityLabel="Restore purchase"
            loading={restore.isPending}
            disabled={isDisabled}
            onPress={() => runAction(restore)}
          />
        )
      }
      footer={
        offer && (
          <Button
            label={`Subscribe for ${offer.price} a ${offer.period}`}
            loading={purchase.isPending}
            disabled={isDisabled}
            onPress={() => runAction(purchase)}
          />
        )
      }
    >
      {(result.outcome ?? result.error) && <ScrollTarget />}
      {result.error && <Alert message={getErrorMessage(result.error)} />}
      {planQuery.data && <PlanNotice summary={planQuery.data} outcome={result.outcome} />}
      {!isPro && (
        <QueryBoundary compact query={offerQuery} skeleton={<CardSkeleton />}>
          {(loadedOffer) => <ProOffer offer={loadedOffer} />}
        </QueryBoundary>
      )}

      <SectionHeader title="What you use" detail={isPro ? 'No limits' : 'Free plan'} />
      <QueryBoundary compact query={planQuery} skeleton={<CardSkeleton />}>
        {(summary) => <UsageCard summary={summary} />}
      </QueryBoundary>

      <SectionHeader title="With Pro" />
      <ListCard>
        <ListItem
          icon="people-outline"
          title="Unlimited clients"
          subtitle="Every bride, regular and production."
        />
        <ListItem
          icon="images-outline"
          title="Unlimited portfolio"
          subtitle="Every look and before-and-after."
        />
        <ListItem
          icon="shield-checkmark-outline"
          title="Always yours"
          subtitle="If you stop, nothing is hidden or deleted."
        />
      </ListCard>
      {offer && (
        <Text variant="caption" color="textSecondary" className="text-center">
          Charged to your app store account. It renews every {offer.period} until you cancel it
          there.
        </Text>
      )}
      <LegalLinks />
    </ScreenLayout>
  )
}
