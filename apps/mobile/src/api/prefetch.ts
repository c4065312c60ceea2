import { addDaysToDate } from '@/formatting/time'
import { useFormatters } from '@/formatting/useFormatters'

import { useUpcomingApplicationPlansQuery } from './applicationPlans'
import { useAttachmentPrefetch } from './attachments'
import { useActivitiesQuery } from './activities'
import { useAvailabilityWindowsQuery } from './availabilityWindows'
import { useBlockedDatesQuery } from './blockedDates'
import {
  useBookingsByStatusQuery,
  useBookingsInRangeQuery,
  useInquiryDateBookingsQuery,
} from './bookings'
import { useBridalSettingsQuery } from './bridalSettings'
import { useClientsQuery } from './clients'
import { useDocumentsOfBookingsQuery, useDocumentsQuery } from './documents'
import { useEarningsQuery } from './earnings'
import { useExpensesInRangeQuery } from './expenses'
import { useExtraHoursQuery } from './extraHours'
import { useOpenInquiriesQuery } from './inquiries'
import { useInvoiceSettingsQuery } from './invoiceSettings'
import { useLookPrefetch } from './looks'
import { useUpcomingPartyAnswersQuery } from './partyAnswers'
import { useUpcomingPatchTestsQuery } from './patchTests'
import { usePaymentAccountQuery } from './paymentAccount'
import { useRecentPaymentsQuery } from './payments'
import { useEntitlementSync } from './plan'
import { useUpcomingProjectsQuery } from './projects'
import { useRateCardsQuery } from './rateCards'
import { useUpcomingReadinessQuery } from './readiness'
import { useReminderPreviewsQuery, useReminderSettingsQuery } from './reminders'
import { useUpcomingSentDocumentsQuery } from './sentDocuments'
import { useSeriesBookingsQuery, useSeriesListQuery } from './series'
import { useServicesQuery } from './services'
import { useStarterTemplatesQuery, useTemplatesQuery } from './templates'
import { useTravelZonesQuery } from './travelZones'
import { useUpcomingTimelinesQuery } from './timelines'

const PAST_DAY_COUNT = 7
const UPCOMING_DAY_COUNT = 60

/** The bookings that are kept on the device: the past week's and the next 60 days'. */
export function usePrefetchedBookingsQuery() {
  const today = useFormatters().getToday()
  return useBookingsInRangeQuery(
    addDaysToDate(today, -PAST_DAY_COUNT),
    addDaysToDate(today, UPCOMING_DAY_COUNT),
  )
}

function usePrefetchedDocumentsQuery() {
  const today = useFormatters().getToday()
  return useDocumentsOfBookingsQuery(
    addDaysToDate(today, -PAST_DAY_COUNT),
    addDaysToDate(today, UPCOMING_DAY_COUNT),
  )
}

/** A job's materials are often bought weeks before it. */
function usePrefetchedExpensesQuery() {
  const today = useFormatters().getToday()
  return useExpensesInRangeQuery(
    addDaysToDate(today, -UPCOMING_DAY_COUNT),
    addDaysToDate(today, UPCOMING_DAY_COUNT),
  )
}

/** Keeps these queries current while signed in, so that their records open offline. */
export function Prefetcher(): null {
  usePrefetchedBookingsQuery()
  useBookingsByStatusQuery('requested')
  useClientsQuery()
  useServicesQuery()
  useAvailabilityWindowsQuery()
  useBlockedDatesQuery()
  useExtraHoursQuery()
  usePrefetchedDocumentsQuery()
  useDocumentsQuery('invoice', 'unpaid')
  useRecentPaymentsQuery()
  useEarningsQuery()
  usePaymentAccountQuery()
  useInvoiceSettingsQuery()
  usePrefetchedExpensesQuery()
  useTravelZonesQuery()
  useSeriesListQuery()
  useSeriesBookingsQuery()
  useAttachmentPrefetch(useUpcomingProjectsQuery().data ?? [])
  useRateCardsQuery()
  useTemplatesQuery()
  useStarterTemplatesQuery()
  useUpcomingSentDocumentsQuery()
  useUpcomingReadinessQuery()
  useLookPrefetch()
  useUpcomingPatchTestsQuery()
  useUpcomingApplicationPlansQuery()
  useActivitiesQuery()
  useReminderSettingsQuery()
  useReminderPreviewsQuery()
  useEntitlementSync()
  useUpcomingTimelinesQuery()
  useUpcomingPartyAnswersQuery()
  useOpenInquiriesQuery()
  useInquiryDateBookingsQuery()
  useBridalSettingsQuery()
  return null
}
