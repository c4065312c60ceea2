import type { Activity } from '@/api/generated'

/** The most specific record of the row. Null for mail to an address that is on no record. */
export function getActivityPath(
  activity: Activity,
  accountEmail: string | undefined,
): string | null {
  if (activity.document_id) return `/documents/${activity.document_id}`
  if (activity.sent_document_id) return `/sent-documents/${activity.sent_document_id}`
  if (activity.booking_id) return `/bookings/${activity.booking_id}`
  if (activity.inquiry_id) return `/inquiries/${activity.inquiry_id}`
  if (activity.client_id) return `/clients/${activity.client_id}`
  return activity.name === accountEmail ? '/account' : null
}
