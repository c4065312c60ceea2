import { useInfiniteListQuery, useListQuery } from '@/offline/queries'
import { useOnlineAction } from '@/offline/useOnlineAction'

import { PENDING_NUMBER } from './documentChanges'
import {
  createPayment,
  listPayments,
  refundPayment,
  reversePayment,
  type Document,
  type PaymentCreate,
  type PaymentRefund,
} from './generated'

const AFFECTED_RESOURCES = ['payments', 'documents', 'bookings']

export function useRecentPaymentsQuery() {
  return useInfiniteListQuery({
    resourceType: 'payments',
    fetchPage: (page) => listPayments({ query: page }),
  })
}

/** For a draft or a quote, these are the payments that it previews. */
export function useDocumentPaymentsQuery({ id, number }: Document) {
  return useListQuery({
    resourceType: 'payments',
    invalidatedBy: ['documents'],
    params: { document_id: id },
    fetchPage: (page) => listPayments({ query: { document_id: id, ...page } }),
    enabled: number !== PENDING_NUMBER,
  })
}

export function useBookingPaymentsQuery(bookingId: string | undefined) {
  return useListQuery({
    resourceType: 'payments',
    params: { booking_id: bookingId },
    fetchPage: (page) => listPayments({ query: { booking_id: bookingId, ...page } }),
    filter: (payment) => payment.booking_id === bookingId,
    enabled: Boolean(bookingId),
  })
}

export function useRecordPayment() {
  return useOnlineAction({
    run: (body: PaymentCreate, headers) => createPayment({ body, headers }),
    invalidates: AFFECTED_RESOURCES,
    getRecordIds: ({ document_id, booking_id }) =>
      [document_id, booking_id].filter((id) => id !== undefined),
  })
}

export function useReversePayment(payment_id: string) {
  return useOnlineAction({
    run: (_variables, headers) => reversePayment({ path: { payment_id }, headers }),
    invalidates: AFFECTED_RESOURCES,
  })
}

export function useRefundPayment(payment_id: string) {
  return useOnlineAction({
    run: (body: PaymentRefund, headers) => refundPayment({ path: { payment_id }, body, headers }),
    invalidates: AFFECTED_RESOURCES,
  })
}
