import type { Photo } from '@/api/generated'
import type { PhotoStage } from '@/api/photos'

export const STAGE_LABELS: Record<PhotoStage, string> = {
  check_in: 'Check-in',
  check_out: 'Check-out',
  finished: 'Finished',
}

export const STAGES: PhotoStage[] = ['check_in', 'check_out', 'finished']

export type Visit = { key: string; bookingId: string | null; date: string; photos: Photo[] }

/** Groups photos (oldest first) by booking, or by date if they have none. Newest visit first. */
export function groupByVisit(photos: Photo[], getDate: (instant: string) => string): Visit[] {
  const visitsByKey = new Map<string, Visit>()
  for (const photo of photos) {
    const date = getDate(photo.taken_at)
    const key = photo.booking_id ?? date
    const visit = visitsByKey.get(key) ?? { key, bookingId: photo.booking_id, date, photos: [] }
    visitsByKey.set(key, { ...visit, photos: [...visit.photos, photo] })
  }
  return [...visitsByKey.values()].reverse()
}

/** The first check-in photo of one booking, and its latest finished or else check-out photo. */
export function findBeforeAndAfter(photos: Photo[]): { before?: Photo; after?: Photo } {
  const findLatest = (stage: PhotoStage) => photos.filter((photo) => photo.stage === stage).at(-1)
  return {
    before: photos.find((photo) => photo.stage === 'check_in'),
    after: findLatest('finished') ?? findLatest('check_out'),
  }
}
