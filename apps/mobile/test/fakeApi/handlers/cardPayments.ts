import type { Earnings, Payment, PaymentAccount, PayLink } from '@/api/generated'

import type { FakeApi } from '../FakeApi'
import { HttpError, type Routes } from '../routing'

export const ONBOARDING_URL = 'https://connect.stripe.example/setup'

const accounts = new WeakMap<FakeApi, PaymentAccount>()

export function setPaymentAccount(api: FakeApi, status: PaymentAccount['status']): void {
  accounts.set(api, { status, details_submitted: status === 'active' || status === 'restricted' })
}

function getAccount(api: FakeApi): PaymentAccount {
  return accounts.get(api) ?? { status: 'not_connected', details_submitted: false }
}

function sumPayments(payments: Payment[], getCents: (payment: Payment) => number): number {
  return payments.reduce((sum, payment) => sum + getCents(payment), 0)
}

function getEarnings(api: FakeApi): Earnings {
  const month = new Date(api.getNowMs()).toISOString().slice(0, 7)
  const payments = api
    .list('payments')
    .filter(({ status }) => ['succeeded', 'refunded'].includes(status))
  const monthPayments = payments.filter(({ paid_at }) => paid_at.startsWith(month))
  return {
    all_time_net_cents: sumPayments(payments, (payment) => payment.net_cents),
    months: [
      {
        start_date: `${month}-01`,
        gross_cents: sumPayments(
          monthPayments,
          (payment) => payment.amount_cents + payment.tip_cents,
        ),
        fee_cents: sumPayments(monthPayments, (payment) => payment.fee_cents ?? 0),
        returned_cents: sumPayments(monthPayments, (payment) => payment.refunded_cents),
        net_cents: sumPayments(monthPayments, (payment) => payment.net_cents),
        pending_fee_count: monthPayments.filter(({ fee_cents }) => fee_cents === null).length,
      },
    ],
  }
}

function getPayLink(documentId: string | null, api: FakeApi): PayLink {
  const emptyLink = { amount_cents: 0, document_id: documentId, url: null }
  if (documentId === null) return { ...emptyLink, status: 'nothing_due' }
  const { status, totals_cents, public_url } = api.get('documents', documentId)
  const link = { ...emptyLink, amount_cents: totals_cents.balance }
  if (status === 'draft') return { ...link, status }
  return { ...link, status: 'ready', url: `${public_url}/checkout` }
}

export const cardPaymentRoutes: Routes = {
  'GET /earnings': (_request, api) => getEarnings(api),
  'GET /payments/account': (_request, api) => getAccount(api),
  'POST /payments/account/refresh': (_request, api) => getAccount(api),
  'POST /payments/connect': (_request, api) => {
    if (getAccount(api).status === 'not_connected') setPaymentAccount(api, 'pending')
    return { url: ONBOARDING_URL }
  },
  'GET /payments/pay-link': ({ query }, api) => getPayLink(query.get('document_id'), api),
  'GET /payments/:id': ({ id }, api) => api.get('payments', id),
  'POST /payments/:id/dismiss-flag': ({ id }, api) => api.update('payments', id, { flag: null }),
  'POST /payments/:id/refund': ({ id, body }, api) => {
    const payment = api.get('payments', id)
    const amountCents = Number(body.amount_cents)
    const refunded_cents = payment.refunded_cents + amountCents
    const grossCents = payment.amount_cents + payment.tip_cents
    if (refunded_cents > grossCents) throw new HttpError(422, 'refund_exceeds_payment')
    return api.update('payments', id, {
      refunded_cents,
      status: refunded_cents === grossCents ? 'refunded' : 'succeeded',
      net_cents: payment.net_cents - amountCents,
      applied_cents: Math.max(0, payment.amount_cents - refunded_cents),
    })
  },
}
