import { useListQuery, useRecordQuery } from '@/offline/queries'
import { useOnlineAction } from '@/offline/useOnlineAction'
import { useRecordEdits } from '@/offline/useRecordEdits'

import { declineInquiry, getInquiry, listInquiries, type Inquiry } from './generated'

/** Earliest date first. */
export function useOpenInquiriesQuery() {
  return useListQuery({
    resourceType: 'inquiries',
    params: { status: 'open' },
    fetchPage: (page) => listInquiries({ query: { status: 'open', ...page } }),
    filter: (inquiry) => inquiry.status === 'open',
    compare: (left, right) => left.date.localeCompare(right.date),
  })
}

export function useInquiryQuery(id: string) {
  return useRecordQuery({
    resourceType: 'inquiries',
    id,
    fetchRecord: (inquiry_id) => getInquiry({ path: { inquiry_id } }),
  })
}

export function useInquiryEdits() {
  const edits = useRecordEdits<Inquiry, never, never>('inquiries', '/inquiries')
  return {
    markBooked({ id, name }: Inquiry, booking_id: string) {
      edits.runAction({
        id,
        action: 'accept',
        body: { booking_id },
        fields: { status: 'booked', booking_id },
        label: `Book ${name}’s inquiry`,
      })
    },
    deleteInquiry({ id, name }: Inquiry) {
      edits.remove({ id, label: `Delete ${name}’s inquiry` })
    },
  }
}

export function useDeclineInquiry(inquiry_id: string) {
  return useOnlineAction({
    run: (message: string, headers) =>
      declineInquiry({ path: { inquiry_id }, body: { message }, headers }),
    invalidates: ['inquiries'],
  })
}
