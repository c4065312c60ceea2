// The booking that an inquiry becomes.
import { buildBooking, type RelatedRecords } from '@/api/bookingChanges'
import type {
  BookingCreate,
  BookingItemChange,
  BridalSettings,
  Inquiry,
  Rates,
} from '@/api/generated'
import { BRIDE_ROLE, createPlaceholderName } from '@/features/party/members'
import { DEFAULT_RATES_FORM_VALUES } from '@/features/rateCards/ratesForm'
import { createDraft, getSpanPatch, planBooking, toTimelineValues } from '@/features/timeline/draft'
import { addMinutesToInstant, toInstant } from '@/formatting/time'
import { createId } from '@/offline/ids'

// For as long as the artist has chosen no service. They have no price, and the booking can edit them.
const BRIDE_ITEM = { name: 'Bridal makeup', duration_min: 75 }
const PARTY_ITEM = { name: 'Party makeup', duration_min: 45 }
const SHOOT_ITEM = { name: 'Makeup', duration_min: 45 }

export type ProposalContext = {
  settings: BridalSettings
  related: RelatedRecords
  /** The rates of a shoot, if the artist has a rate card. */
  rates: Rates | undefined
  artistName: string
  timeZone: string
}

function chooseItem(
  inquiry: Inquiry,
  index: number,
  { settings, related }: ProposalContext,
): BookingItemChange {
  if (inquiry.kind === 'production') return SHOOT_ITEM
  const service_id = index === 0 ? settings.bride_service_id : settings.party_service_id
  if (service_id && related.findService(service_id)) return { service_id }
  return index === 0 ? BRIDE_ITEM : PARTY_ITEM
}

/**
 * The booking starts when its timeline says to arrive. A wedding ends at the ready-by time, and a
 * shoot lasts a working day.
 */
export function buildProposal(inquiry: Inquiry, clientId: string, context: ProposalContext) {
  const { settings, related, rates, artistName, timeZone } = context
  const isWedding = inquiry.kind === 'wedding'
  const readyBy = toInstant(inquiry.date, inquiry.ready_by_min, timeZone)
  const members = Array.from({ length: inquiry.headcount }, (_, index) =>
    isWedding && index === 0
      ? { id: createId(), name: inquiry.name, role: BRIDE_ROLE }
      : { id: createId(), name: createPlaceholderName(index) },
  )
  const unplannedBody: BookingCreate = {
    id: createId(),
    client_id: clientId,
    status: 'requested',
    kind: isWedding ? 'party' : 'production',
    title: isWedding ? 'Wedding day' : '',
    location_type: isWedding ? 'mobile' : 'on_set',
    address: inquiry.venue,
    notes: inquiry.message,
    start_at: addMinutesToInstant(readyBy, -1),
    end_at: readyBy,
    party_members: members,
    items: members.map((member, index) => ({
      ...chooseItem(inquiry, index, context),
      id: createId(),
      party_member_id: member.id,
    })),
  }

  const unplanned = buildBooking(unplannedBody, related)
  const draft = createDraft(unplanned, settings, artistName, timeZone)
  const plan = planBooking(unplanned, draft, timeZone)
  const body = { ...unplannedBody, ...getSpanPatch(unplanned, draft, plan) }
  if (!isWedding) {
    const dayMin = rates?.day_min ?? DEFAULT_RATES_FORM_VALUES.day_min
    body.end_at = addMinutesToInstant(body.start_at, Math.max(dayMin, -plan.arrivalMin))
  }
  return {
    body,
    booking: buildBooking(body, related),
    timeline: isWedding ? toTimelineValues(draft, plan) : null,
  }
}
