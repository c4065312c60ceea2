import { RecordFallbackScreen } from '@/features/navigation/RecordFallbackScreen'
import { useRateCardQuery } from '@/api/rateCards'
import { FormSkeleton } from '@/components'

import { RateCardForm } from './RateCardForm'

type Props = { rateCardId: string }

export function EditRateCardScreen({ rateCardId }: Props) {
  const cardQuery = useRateCardQuery(rateCardId)
  if (cardQuery.data) return <RateCardForm card={cardQuery.data} />

  return (
    <RecordFallbackScreen
      query={cardQuery}
      navigation="close"
      navigationTitle="Edit rate card"
      notFound={{ motif: 'money', title: 'This rate card was deleted' }}
      skeleton={<FormSkeleton />}
    />
  )
}
