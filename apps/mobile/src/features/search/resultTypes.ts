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
  sent_document: {
    title: 'Contracts and forms',
    icon: 'document-text-outline',
    path: '/sent-documents',
    hint: 'A client or a title',
  },
  inquiry: {
    title: 'Inquiries',
    icon: 'mail-outline',
    path: '/inquiries',
    hint: 'A name, an email address or a venue',
  },
  payment: {
    title: 'Payments',
    icon: 'card-outline',
    path: '/payments',
    hint: 'The reference that you entered',
  },
  expense: {
    title: 'Expenses',
    icon: 'wallet-outline',
    path: '/expenses',
    hint: 'What you bought',
  },
  look: {
    title: 'Looks',
    icon: 'color-palette-outline',
    path: '/looks',
    hint: 'The name of the look or its character',
  },
  portfolio_item: {
    title: 'Portfolio',
    icon: 'images-outline',
    path: '/portfolio',
    hint: 'A caption',
  },
  service: {
    title: 'Services',
    icon: 'brush-outline',
    path: '/services',
    hint: 'A name',
  },
  template: {
    title: 'Templates',
    icon: 'documents-outline',
    path: '/templates',
    hint: 'A title',
  },
}
