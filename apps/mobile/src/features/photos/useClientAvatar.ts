import type { ImageSource } from 'expo-image'

import type { Photo } from '@/api/generated'
import { useMediaUriQuery } from '@/api/media'
import { useClientPhotosQuery } from '@/api/photos'

/** The latest of one client's photos, which are oldest first, as the `source` of an Avatar. */
export function useAvatarSource(clientPhotos: Photo[]): ImageSource | null {
  const latestPhoto = clientPhotos.findLast((photo) => !photo.party_member_id)
  const uri = useMediaUriQuery(latestPhoto?.media_id, 'thumbnail').data
  return uri ? { uri } : null
}

/** It makes a request, so not for lists. */
export function useClientAvatar(clientId: string): ImageSource | null {
  return useAvatarSource(useClientPhotosQuery(clientId).data ?? [])
}
