import { router } from 'expo-router'

import { Button, EmptyState, ScreenLayout } from '@/components'
import { UpgradeButton } from '@/features/plan/UpgradeButton'

import { FREE_PORTFOLIO_LIMIT } from './useAddToPortfolio'

export function PortfolioLimitScreen() {
  return (
    <ScreenLayout
      navigation="close"
      navigationTitle="Portfolio"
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
        message={`The free plan holds ${FREE_PORTFOLIO_LIMIT} items, and Pro has no limit. Delete a look to make room. Client photos don’t count, so keep taking them.`}
      />
    </ScreenLayout>
  )
}
