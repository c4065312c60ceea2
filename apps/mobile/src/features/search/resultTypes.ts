import type { SearchResult } from '@/api/generated'
import type { IconName } from '@/components'

export type ResultType = SearchResult['type']
type ResultTypeInfo = { title: string; icon: IconName; path: string; hint: string }

/** In the order in which the groups are listed. */
export const RESULT_TYPES: Record<ResultType, ResultTypeInfo> = {
  client: {
    title: 'Clients',
    icon: 'people-outline',
    path: '/clients',
    hint: 'Part of a name, email, phone number or address',
  },
  project: {
    title: 'Weddings and productions',
    icon: 'albums-outline',
    path: '/projects',
    hint: 'The name of the job or its PO number',
  },
  booking: {
    title: 'Bookings',
    icon: 'calendar-outline',
    path: '/bookings',
    hint: 'A client, a party member or a venue',
  },
  invoice: {
    title: 'Invoices',
    icon: 'receipt-outline',
    path: '/documents',
    hint: 'A client, an invoice number or a PO number',
  },
  quote: {
    title: 'Quotes',
    icon: 'pricetag-outline',
    path: '/documents',
    hint: 'A client or a quote number',
  },
  contract: {
    title: 'Contracts',
    icon: 'document-text-outline',
    path: '/sent-documents',
    hint: 'A client or a title',
  },
}
