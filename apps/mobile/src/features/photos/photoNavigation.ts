import { router } from 'expo-router'

import type { Photo } from '@/api/generated'

export type CaptureStage = 'check_in' | 'check_out'

export function openPhotoCapture(bookingId: string, stage: CaptureStage): void {
  router.push({ pathname: '/photos/capture', params: { bookingId, stage } })
}

/** With `bookingId`, the viewer pages through that booking's photos instead of its client's. */
export function openPhotoViewer({ id, client_id }: Photo, bookingId?: string): void {
  router.push({ pathname: '/photos/[id]', params: { id, clientId: client_id, bookingId } })
}

/** The viewer pages through the photos of `clientId`, who may be a member of another client's party. */
export function openClientPhotoViewer({ id }: Photo, clientId: string): void {
  router.push({ pathname: '/photos/[id]', params: { id, clientId } })
}
