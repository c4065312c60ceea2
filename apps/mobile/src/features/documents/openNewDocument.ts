import { router } from 'expo-router'

import type { DocumentType } from '@/api/documents'

type Origin = { booking_id?: string; client_id?: string }

export function openNewDocument(type: DocumentType, origin: Origin = {}): void {
  router.push({ pathname: '/documents/new', params: { type, ...origin } })
}
