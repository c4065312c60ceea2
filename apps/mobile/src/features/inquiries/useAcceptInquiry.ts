import { router } from 'expo-router'

import { buildBooking } from '@/api/bookingChanges'
import { useBookingEdits, useRelatedRecords } from '@/api/bookings'
import { useBridalSettingsQuery } from '@/api/bridalSettings'
import { useBusiness } from '@/api/business'
import { useClientEdits, useClientsQuery } from '@/api/clients'
import { useDocumentEdits } from '@/api/documents'
import type { Booking, Inquiry, InvoiceSettings } from '@/api/generated'
import { useInquiryEdits } from '@/api/inquiries'
import { useInvoiceSettingsQuery } from '@/api/invoiceSettings'
import { buildProject, useProjectEdits } from '@/api/projects'
import { useRateCardsQuery } from '@/api/rateCards'
import { useTimelineEdits } from '@/api/timelines'
import { useToast } from '@/components'
import { useConflictCheck } from '@/features/bookings/conflicts/ConflictProvider'
import { useClientLimit } from '@/features/clients/useClientLimit'
import { toDocumentBody, toFormValues } from '@/features/documents/editor/documentFormValues'
import { buildNewDraft } from '@/features/documents/editor/newDraft'
import { getPartyTerms, getProjectTerms, type JobTerms } from '@/features/party/jobTerms'
import { getDefaultProjectTitle } from '@/features/projects/projectText'
import { foldText } from '@/formatting/textMatching'
import { useFormatters } from '@/formatting/useFormatters'
import { createId } from '@/offline/ids'

import { buildProposal } from './proposal'

function useCreateQuote() {
  const business = useBusiness()
  const format = useFormatters()
  const { createDocument } = useDocumentEdits()

  return (booking: Booking, terms: JobTerms, settings: InvoiceSettings) => {
    const draft = buildNewDraft({
      type: 'quote',
      business,
      settings,
      today: format.getToday(),
      clientId: booking.client_id,
      bookingRecords: { booking, terms, documents: [], payments: [], expenses: [] },
    })
    return createDocument(
      { ...toDocumentBody(toFormValues(draft)), type: 'quote', booking_ids: [booking.id] },
      { client: booking.client, currency: business.currency },
    )
  }
}

/**
 * Returns a function that makes the client, project, booking, timeline and draft quote, all as
 * queued edits. It is null until the records that it needs have loaded.
 */
export function useAcceptInquiry(inquiry: Inquiry) {
  const { artist_name: artistName } = useBusiness()
  const format = useFormatters()
  const { timeZone, getToday } = format
  const related = useRelatedRecords()
  const clients = useClientsQuery().data
  const settings = useBridalSettingsQuery().data
  const invoiceSettings = useInvoiceSettingsQuery().data
  const rateCards = useRateCardsQuery().data
  const clientLimit = useClientLimit()
  const checkConflicts = useConflictCheck()
  const showToast = useToast()
  const { createClient } = useClientEdits()
  const { createProject } = useProjectEdits()
  const { createBooking } = useBookingEdits()
  const { createTimeline } = useTimelineEdits()
  const { markBooked } = useInquiryEdits()
  const createQuote = useCreateQuote()
  if (!clients || !settings || !invoiceSettings) return null

  return async () => {
    const { name, email, phone, kind } = inquiry
    const client = clients.find(
      (other) => other.email === email && foldText(other.name) === foldText(name),
    )
    if (!client && clientLimit.isReached) return router.push('/clients/limit')

    const client_id = client?.id ?? createId()
    const rates = kind === 'production' ? rateCards?.[0]?.rates : undefined
    const context = { settings, related, rates, artistName, timeZone }
    const proposal = buildProposal(inquiry, client_id, context)
    const resolution = await checkConflicts(proposal.booking)
    if (!resolution) return

    if (!client) createClient({ id: client_id, name, email, phone: phone || null })
    const projectValues = { client_id, kind, rates, title: getDefaultProjectTitle(kind, name) }
    const project_id = createProject(projectValues)
    const body = { ...proposal.body, ...resolution, project_id }
    const booking = buildBooking(body, related)
    const { timeline } = proposal
    createBooking(body)
    markBooked(inquiry, booking.id)
    if (timeline) createTimeline({ booking_id: booking.id, ...timeline })

    const isDepositExempt = client?.is_deposit_exempt ?? false
    const terms = timeline
      ? getPartyTerms(booking, { settings, timeline, timeZone }, getToday(), isDepositExempt)
      : getProjectTerms(booking, buildProject(projectValues), format)
    const quoteId = createQuote(booking, terms, invoiceSettings)
    router.replace(`/bookings/${booking.id}`)
    showToast({
      message: 'Booked, with a draft quote',
      action: { label: 'Open quote', onPress: () => router.push(`/documents/${quoteId}`) },
    })
  }
}
