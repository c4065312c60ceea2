import { useListQuery, useRecordQuery } from '@/offline/queries'

import { getReadiness, listReadiness } from './generated'

const READINESS_RESOURCE = {
  resourceType: 'readiness',
  invalidatedBy: [
    'application_plans',
    'bookings',
    'documents',
    'paperwork_links',
    'patch_tests',
    'payments',
    'sent_documents',
    'services',
  ],
}

/** The checklists of the next 60 days' open bookings. Each has its booking's id. */
export function useUpcomingReadinessQuery() {
  return useListQuery({
    ...READINESS_RESOURCE,
    fetchPage: (page) => listReadiness({ query: page }),
  })
}

export function useReadinessQuery(bookingId: string) {
  return useRecordQuery({
    ...READINESS_RESOURCE,
    id: bookingId,
    fetchRecord: (booking_id) => getReadiness({ path: { booking_id } }),
  })
}
