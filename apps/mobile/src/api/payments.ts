import { toEpochMs } from '@/formatting/time'
import { useFormatters } from '@/formatting/useFormatters'
import { useInfiniteListQuery, useListQuery, useRecordQuery } from '@/offline/queries'
import { useOnlineAction } from '@/offline/useOnlineAction'

import { PENDING_NUMBER } from './documentChanges'
import {
  createPayment,
  dismissPaymentFlag,
  getPayment,
  listPayments,
  refundPayment,
  reversePayment,
  type Document,
  type Payment,
  type PaymentCreate,
  type PaymentRefund,
} from './generated'

const AFFECTED_RESOURCES = ['payments', 'documents', 'bookings']

export type PaymentFilter = {
  method?: Payment['method']
  refunded?: true
  flagged?: true
  start_date?: string
  end_date?: string
}

/** Newest first. */
export function useFilteredPaymentsQuery(filter: PaymentFilter) {
  const { toWallClock } = useFormatters()

  function matchesFilter(payment: Payment): boolean {
    const { date } = toWallClock(payment.paid_at)
    const { method = payment.method, start_date = date, end_date = date } = filter
    return (
      payment.method === method &&
      start_date <= date &&
      date <= end_date &&
      (!filter.refunded || payment.refunded_cents > 0) &&
      (!filter.flagged || payment.flag !== null || payment.dispute_status === 'open')
    )
  }

  return useInfiniteListQuery({
    resourceType: 'payments',
    invalidatedBy: ['clients'],
    params: filter,
    fetchPage: (page) => listPayments({ query: { ...filter, ...page } }),
    filter: matchesFilter,
    compare: (left, right) => toEpochMs(right.paid_at) - toEpochMs(left.paid_at),
  })
}

export function useRecentPaymentsQuery() {
  return useFilteredPaymentsQuery({})
}

export function usePaymentQuery(id: string) {
  return useRecordQuery({
    resourceType: 'payments',
    id,
    fetchRecord: (payment_id) => getPayment({ path: { payment_id } }),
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

export function useDismissPaymentFlag(payment_id: string) {
  return useOnlineAction({
    run: (_variables, headers) => dismissPaymentFlag({ path: { payment_id }, headers }),
    invalidates: ['payments'],
  })
}
