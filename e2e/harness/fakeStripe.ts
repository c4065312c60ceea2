import { listPayments, type Payment } from '@/api/generated'

import type { Artist } from './artists'
import { getApiUrl } from './environment'
import { getDocumentUrl } from './publicPages'

export type DisputeStatus = 'needs_response' | 'won' | 'lost'

async function postForm(url: string, fields: Record<string, string> = {}): Promise<Response> {
  const response = await fetch(url, { method: 'POST', body: new URLSearchParams(fields) })
  if (!response.ok) throw new Error(`POST ${url} returned status ${response.status}`)
  return response
}

function getPaymentUrl({ provider_ref }: Payment): string {
  return `${getApiUrl()}/dev/stripe/payments/${provider_ref}`
}

/** Pays the balance of a demo invoice. The payment stays pending until `settlePayment`. */
export async function payInvoiceWithDelay(artist: Artist, key: string): Promise<Payment> {
  const invoiceUrl = await getDocumentUrl(artist, key)
  const stripePage = await postForm(`${invoiceUrl}/checkout`, { portion: 'balance' })
  await postForm(stripePage.url, { action: 'delay' })

  const query = { document_id: artist.getDemoId('documents', key) }
  const { items } = (await listPayments({ client: artist.client, query })).data
  const payment = items.find(({ status }) => status === 'pending')
  if (!payment) throw new Error(`The invoice with key="${key}" has no pending payment`)
  return payment
}

export async function settlePayment(payment: Payment, outcome: 'paid' | 'failed'): Promise<void> {
  await postForm(`${getPaymentUrl(payment)}/settlement/${outcome}`)
}

export async function setDisputeStatus(payment: Payment, status: DisputeStatus): Promise<void> {
  await postForm(`${getPaymentUrl(payment)}/dispute/${status}`)
}
