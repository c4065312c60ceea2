import { router } from 'expo-router'

import { Button, EmptyState, ListCard, ListItem, ScreenLayout } from '@/components'
import { UpgradeButton } from '@/features/plan/UpgradeButton'

import { FREE_PORTFOLIO_LIMIT } from './useAddToPortfolio'

export function PortfolioLimitScreen() {
  return (
    <ScreenLayout
      navigation="close"
      navigationTitle="Portfolio limit"
      footer={
        <>
          <UpgradeButton />
          <Button
            variant="outline"
            label="Review my portfolio"
            onPress={() => router.dismissTo('/portfolio')}
          />
        </>
      }
    >
      <EmptyState
        motif="photos"
        title="Your portfolio is full"
        message={`The free plan holds ${FREE_PORTFOLIO_LIMIT} items.`}
      />
      <ListCard>
        <ListItem
          icon="trash-outline"
          title="Delete a look to make room"
          subtitle="A client’s photo stays in their history."
        />
        <ListItem
          icon="camera-outline"
          title="Keep taking client photos"
          subtitle="They don’t count towards the limit."
        />
      </ListCard>
    </ScreenLayout>
  )
}
