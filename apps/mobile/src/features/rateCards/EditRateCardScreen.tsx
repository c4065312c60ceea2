import { useRateCardQuery } from '@/api/rateCards'
import { FormSkeleton, QueryBoundary, ScreenLayout } from '@/components'

import { RateCardForm } from './RateCardForm'

type Props = { rateCardId: string }

export function EditRateCardScreen({ rateCardId }: Props) {
  const cardQuery = useRateCardQuery(rateCardId)
  if (cardQuery.data) return <RateCardForm card={cardQuery.data} />

  return (
    <ScreenLayout navigation="close" navigationTitle="Edit rate card">
      <QueryBoundary query={cardQuery} skeleton={<FormSkeleton />}>
        {() => <FormSkeleton />}
      </QueryBoundary>
    </ScreenLayout>
  )
}
