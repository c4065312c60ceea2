import { useListQuery, useRecordQuery } from '@/offline/queries'
import { useRecordEdits } from '@/offline/useRecordEdits'

import {
  getRateCard,
  listRateCards,
  type RateCard,
  type RateCardCreate,
  type RateCardUpdate,
} from './generated'
import { createRecordFields } from './records'

export function buildRateCard(values: RateCardCreate): RateCard {
  return { ...values, ...createRecordFields(values.id) }
}

export function useRateCardsQuery() {
  return useListQuery({
    resourceType: 'rate_cards',
    fetchPage: (page) => listRateCards({ query: page }),
    compare: (left, right) => left.name.localeCompare(right.name),
  })
}

export function useRateCardQuery(id: string) {
  return useRecordQuery({
    resourceType: 'rate_cards',
    id,
    fetchRecord: (rate_card_id) => getRateCard({ path: { rate_card_id } }),
  })
}

export function useRateCardEdits() {
  const edits = useRecordEdits<RateCard, RateCardCreate, RateCardUpdate>(
    'rate_cards',
    '/rate-cards',
  )
  return {
    createRateCard(values: RateCardCreate) {
      edits.create({ body: values, record: buildRateCard(values), label: `Add ${values.name}` })
    },
    updateRateCard(card: RateCard, patch: RateCardUpdate) {
      edits.update({ id: card.id, baseRecord: card, patch, label: `Edit ${card.name}` })
    },
    deleteRateCard(card: RateCard) {
      edits.remove({ id: card.id, label: `Delete ${card.name}` })
    },
  }
}
