import { router } from 'expo-router'
import { View } from 'react-native'

import type { RateCard } from '@/api/generated'
import { useRateCardsQuery } from '@/api/rateCards'
import { Card, EmptyState, Icon, IconButton, QueryBoundary, ScreenLayout, Text } from '@/components'
import { formatDuration } from '@/formatting/time'
import { useFormatters } from '@/formatting/useFormatters'

import { describeExtras } from './rateText'

function openNewRateCard() {
  router.push('/rate-cards/new')
}

export function RateCardListScreen() {
  const cardsQuery = useRateCardsQuery()

  return (
    <ScreenLayout
      title="Rate cards"
      navigation="back"
      actions={
        <IconButton variant="accent" icon="add" label="New rate card" onPress={openNewRateCard} />
      }
      onRefresh={cardsQuery.refetch}
    >
      <QueryBoundary query={cardsQuery}>
        {(cards) =>
          cards.length === 0 ? (
            <EmptyState
              motif="money"
              title="What’s your day rate?"
              message="Set it once, with overtime and a kit fee. Each production day then adds itself up."
              action={{ label: 'Add a rate card', icon: 'add', onPress: openNewRateCard }}
            />
          ) : (
            <>
              {cards.map((card) => (
                <RateCardSummary key={card.id} card={card} />
              ))}
              <Text variant="small" color="textSecondary" className="text-center">
                Changes here apply to new jobs only.
              </Text>
            </>
          )
        }
      </QueryBoundary>
    </ScreenLayout>
  )
}

function RateCardSummary({ card: { id, name, rates } }: { card: RateCard }) {
  const format = useFormatters()

  return (
    <Card className="flex-row items-center gap-3" onPress={() => router.push(`/rate-cards/${id}`)}>
      <View className="flex-1 gap-1">
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="title1" color="primary">
          {format.formatMoney(rates.day_rate_cents)}
          <Text variant="small" color="textSecondary">
            {` for ${formatDuration(rates.day_min)}`}
          </Text>
        </Text>
        <Text variant="small" color="textSecondary">
          {describeExtras(rates, format)}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Card>
  )
}
