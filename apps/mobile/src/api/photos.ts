import type { PickedFile } from '@/adapters/camera'
import { useAccountData } from '@/offline/AccountDataContext'
import { useListQuery } from '@/offline/queries'
import { useRecordEdits } from '@/offline/useRecordEdits'

import { listPhotos, type Photo, type PhotoCreate, type PhotoUpdate } from './generated'
import { createRecordFields, omitUndefined } from './records'

export type PhotoStage = Photo['stage']
export type PhotoAngle = NonNullable<Photo['angle']>

/** Where new photos go. It is stored while the camera is open, so it holds plain values. */
export type PhotoTarget = {
  clientId: string | null
  bookingId: string | null
  partyMemberId?: string
  stage: PhotoStage
  angle?: PhotoAngle
  /** Names the photo on the sync screen: 'Check-in photo of Dana Reyes'. */
  label: string
}

/** A new photo with the server's defaults. */
export function buildPhoto(values: PhotoCreate): Photo {
  return {
    client_id: null,
    booking_id: null,
    party_member_id: null,
    member_client_id: null,
    stage: 'finished',
    angle: null,
    taken_at: new Date().toISOString(),
    url: '',
    width: null,
    height: null,
    ...omitUndefined(values),
    ...createRecordFields(values.id),
  }
}

function compareOldestFirst(left: Photo, right: Photo): number {
  return Date.parse(left.taken_at) - Date.parse(right.taken_at)
}

/**
 * A client's photos, with those of them in other clients' parties, oldest first. Every screen of
 * that client shares this one request.
 */
export function useClientPhotosQuery(clientId: string | undefined) {
  return useListQuery({
    resourceType: 'photos',
    params: { client_id: clientId },
    fetchPage: (page) => listPhotos({ query: { client_id: clientId, ...page } }),
    filter: (photo) => photo.client_id === clientId || photo.member_client_id === clientId,
    compare: compareOldestFirst,
    invalidatedBy: ['media', 'clients', 'bookings'],
    enabled: clientId !== undefined,
  })
}

/** The photos of every client who is booked in the next 60 days, oldest first. */
export function useUpcomingPhotosQuery() {
  return useListQuery({
    resourceType: 'photos',
    params: { upcoming: true },
    fetchPage: (page) => listPhotos({ query: { upcoming: true, ...page } }),
    compare: compareOldestFirst,
    invalidatedBy: ['media', 'bookings'],
  })
}

export function usePhotoEdits() {
  const { uploadQueue, mediaFiles } = useAccountData()
  const edits = useRecordEdits<Photo, PhotoCreate, PhotoUpdate>('photos', '/photos')

  return {
    /** Rejects if the file is too large or the phone cannot store it. */
    async createPhoto(file: PickedFile, target: PhotoTarget): Promise<Photo> {
      const { clientId, bookingId, partyMemberId, stage, angle, label } = target
      const values = {
        media_id: await uploadQueue.add(file, label),
        booking_id: bookingId,
        party_member_id: partyMemberId,
        stage,
        angle,
      }
      const record = buildPhoto({ ...values, client_id: clientId })
      // The server takes the client from the booking, which stays right after a merge.
      const body = { ...values, client_id: bookingId ? null : clientId, upload_pending: true }
      edits.create({ body, record, label })
      return record
    },
    setStage(photo: Photo, stage: PhotoStage) {
      edits.update({ id: photo.id, baseRecord: photo, patch: { stage }, label: 'Move a photo' })
    },
    deletePhoto(photo: Photo) {
      edits.remove({ id: photo.id, label: 'Delete a photo' })
      void uploadQueue.discard(photo.media_id)
      void mediaFiles.deleteDownloads(photo.media_id)
    },
  }
}
