import type { Look, Photo } from '@/api/generated'
import { useClientPhotosQuery, type PhotoAngle, type PhotoTarget } from '@/api/photos'

export const ANGLE_LABELS: Record<PhotoAngle, string> = {
  front: 'Front',
  left: 'Left',
  right: 'Right',
  back: 'Back',
  detail: 'Detail',
}

export const ANGLES = Object.keys(ANGLE_LABELS) as PhotoAngle[]

function isPhotoOfLook(photo: Photo, look: Look): boolean {
  const isBookingClient = look.client_id === look.booking_client_id && look.member_name === ''
  const isOfPerson = photo.party_member_id
    ? photo.party_member_id === look.party_member_id
    : isBookingClient
  return photo.booking_id === look.booking_id && photo.stage !== 'check_in' && isOfPerson
}

/** The person's photos of the look's booking, oldest first, without the "before" ones. */
export function useLookPhotos(look: Look | undefined): Photo[] {
  const photos = useClientPhotosQuery(look?.booking_client_id).data ?? []
  return photos.filter((photo) => look !== undefined && isPhotoOfLook(photo, look))
}

export function findLatestPhoto(photos: Photo[], angle: PhotoAngle): Photo | undefined {
  return photos.findLast((photo) => photo.angle === angle)
}

export function buildLookTarget(look: Look, angle?: PhotoAngle): PhotoTarget {
  return {
    clientId: look.booking_client_id,
    bookingId: look.booking_id,
    partyMemberId: look.party_member_id ?? undefined,
    stage: 'finished',
    angle,
    label: `Photo of ${look.person_name}`,
  }
}
