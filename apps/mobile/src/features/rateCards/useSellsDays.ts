import { useBusiness } from '@/api/business'
import { useRateCardsQuery } from '@/api/rateCards'

/** Whether the tools for day rates apply to this artist. */
export function useSellsDays(): boolean {
  const { work_types } = useBusiness()
  const hasRateCard = (useRateCardsQuery().data ?? []).length > 0
  return hasRateCard || work_types.includes('editorial') || work_types.includes('special_effects')
}
