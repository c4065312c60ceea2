import type { Service, TravelZone } from '@/api/generated'
import { formatDuration } from '@/formatting/time'
import type { Formatters } from '@/formatting/useFormatters'

export const OFFERED_AT_LABELS: Record<Service['offered_at'], string> = {
  both: 'Studio or client’s address',
  studio: 'Studio only',
  mobile: 'Client’s address only',
}

export function describeFee({ fee_cents }: TravelZone, format: Formatters): string {
  return fee_cents === 0 ? 'Free' : format.formatMoney(fee_cents)
}

export function describeTrip({ travel_min }: TravelZone): string {
  return `${formatDuration(travel_min)} each way`
}
