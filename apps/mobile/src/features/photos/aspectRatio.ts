import type { Photo } from '@/api/generated'

const DEFAULT_ASPECT_RATIO = 3 / 4

/** A photo has no dimensions until it is uploaded. */
export function getAspectRatio(photo: Photo | undefined): number {
  return photo?.width && photo.height ? photo.width / photo.height : DEFAULT_ASPECT_RATIO
}
