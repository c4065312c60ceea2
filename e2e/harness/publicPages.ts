// The addresses that a client gets for the demo's records. Each key is that of `getDemoId`.
import {
  getDocument,
  getManageLink,
  getReadiness,
  getSentDocument,
  listTimelines,
  sharePartyLink,
} from '@/api/generated'

import type { Artist } from './artists'

export async function getDocumentUrl({ client, getDemoId }: Artist, key: string): Promise<string> {
  const path = { document_id: getDemoId('documents', key) }
  return String((await getDocument({ client, path })).data.public_url)
}

export async function getSentDocumentUrl(
  { client, getDemoId }: Artist,
  key: string,
): Promise<string> {
  const path = { sent_document_id: getDemoId('sent_documents', key) }
  return String((await getSentDocument({ client, path })).data.public_url)
}

export async function getManageUrl(
  { client, getDemoId }: Artist,
  bookingKey: string,
): Promise<string> {
  const path = { booking_id: getDemoId('bookings', bookingKey) }
  return String((await getManageLink({ client, path })).data.url)
}

export async function getPaperworkUrl(
  { client, getDemoId }: Artist,
  bookingKey: string,
): Promise<string> {
  const path = { booking_id: getDemoId('bookings', bookingKey) }
  return String((await getReadiness({ client, path })).data.link?.public_url)
}

export async function getPartyUrl(
  { client, getDemoId }: Artist,
  bookingKey: string,
): Promise<string> {
  const path = { booking_id: getDemoId('bookings', bookingKey) }
  return (await sharePartyLink({ client, path, body: {} })).data.url
}

export async function getTimelineUrl({ client, getDemoId }: Artist, key: string): Promise<string> {
  const { items } = (await listTimelines({ client })).data
  return String(items.find(({ id }) => id === getDemoId('timelines', key))?.public_url)
}
