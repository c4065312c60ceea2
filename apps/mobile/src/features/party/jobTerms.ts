import { useBridalSettingsQuery } from '@/api/bridalSettings'
import { useClientQuery } from '@/api/clients'
import type { Booking, Project } from '@/api/generated'
import { useProjectQuery } from '@/api/projects'
import { useTimelineQuery } from '@/api/timelines'
import type { Line } from '@/features/documents/editor/bookingLines'
import { listRateLines } from '@/features/productions/billing/dayLines'
import { useFormatters, type Formatters } from '@/formatting/useFormatters'

import { getBalanceDueDate, listFeeLines, type PartyPricing } from './pricing'

/** What a booking's project and party add to a new quote or invoice. */
export type JobTerms = {
  payerId?: string
  poNumber?: string
  netDays?: number
  feeLines?: Line[]
  /** Left out once the booking is on an invoice. */
  rateLines?: Line[]
  depositPercent?: number
  dueDate?: string
}

export function getProjectTerms(booking: Booking, project: Project, format: Formatters): JobTerms {
  return {
    payerId: project.payer_id ?? undefined,
    poNumber: project.po_number,
    netDays: project.net_days ?? undefined,
    rateLines: listRateLines(booking, project, format),
  }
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
  const format = useFormatters()
  const { timeZone, getToday } = format
  const projectQuery = useProjectQuery(booking?.project_id)
  const clientQuery = useClientQuery(booking?.kind === 'party' ? booking.client_id : undefined)
  const timelineQuery = useTimelineQuery(booking)
  const settingsQuery = useBridalSettingsQuery()
  const queries = [projectQuery, clientQuery, timelineQuery, settingsQuery]
  if (!booking || queries.some((query) => query.isPending && query.isFetching)) return undefined

  const projectTerms = projectQuery.data ? getProjectTerms(booking, projectQuery.data, format) : {}
  if (booking.kind !== 'party' || !settingsQuery.data) return projectTerms
  const pricing = { settings: settingsQuery.data, timeline: timelineQuery.data ?? null, timeZone }
  const isDepositExempt = clientQuery.data?.is_deposit_exempt ?? false
  return { ...projectTerms, ...getPartyTerms(booking, pricing, getToday(), isDepositExempt) }
}
