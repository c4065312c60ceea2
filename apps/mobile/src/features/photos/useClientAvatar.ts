import type { ImageSource } from 'expo-image'

import { useMediaUriQuery } from '@/api/media'
import { useClientPhotosQuery } from '@/api/photos'

/** The client's latest photo, as the `source` of an Avatar. It makes a request, so not for lists. */
export function useClientAvatar(clientId: string): ImageSource | null {
  const latestPhoto = useClientPhotosQuery(clientId).data?.findLast(
    (photo) => !photo.party_member_id,
  )
  const uri = useMediaUriQuery(latestPhoto?.media_id, 'thumbnail').data
  return uri ? { uri } : null
}
