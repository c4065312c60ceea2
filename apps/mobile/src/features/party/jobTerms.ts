import { useBridalSettingsQuery } from '@/api/bridalSettings'
import { useClientQuery } from '@/api/clients'
import type { Booking } from '@/api/generated'
import { useProjectQuery } from '@/api/projects'
import { useTimelineQuery } from '@/api/timelines'
import type { Line } from '@/features/documents/editor/bookingLines'
import { useFormatters } from '@/formatting/useFormatters'

import { getBalanceDueDate, listFeeLines, type PartyPricing } from './pricing'

/** What a booking's project and party add to a new quote or invoice. */
export type JobTerms = {
  payerId?: string
  feeLines?: Line[]
  depositPercent?: number
  dueDate?: string
}

export function getPartyTerms(
  booking: Booking,
  pricing: PartyPricing,
  today: string,
  isDepositExempt: boolean,
): JobTerms {
  return {
    feeLines: listFeeLines(booking, pricing),
    depositPercent: isDepositExempt ? 0 : pricing.settings.deposit_percent,
    dueDate: getBalanceDueDate(booking, pricing, today),
  }
}

/** Returns undefined until the records that the terms depend on have loaded. */
export function useJobTerms(booking: Booking | undefined): JobTerms | undefined {
  const { timeZone, getToday } = useFormatters()
  const projectQuery = useProjectQuery(booking?.project_id)
  const clientQuery = useClientQuery(booking?.kind === 'party' ? booking.client_id : undefined)
  const timelineQuery = useTimelineQuery(booking)
  const settingsQuery = useBridalSettingsQuery()
  const queries = [projectQuery, clientQuery, timelineQuery, settingsQuery]
  if (!booking || queries.some((query) => query.isPending && query.isFetching)) return undefined

  const payerId = projectQuery.data?.payer_id ?? undefined
  if (booking.kind !== 'party' || !settingsQuery.data) return { payerId }
  const pricing = { settings: settingsQuery.data, timeline: timelineQuery.data ?? null, timeZone }
  const isDepositExempt = clientQuery.data?.is_deposit_exempt ?? false
  return { payerId, ...getPartyTerms(booking, pricing, getToday(), isDepositExempt) }
}
