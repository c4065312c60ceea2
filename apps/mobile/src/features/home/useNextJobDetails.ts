import type { Booking } from '@/api/generated'
import { useUpcomingPartyAnswersQuery } from '@/api/partyAnswers'
import { useUpcomingPhotosQuery } from '@/api/photos'
import { useUpcomingTimelinesQuery } from '@/api/timelines'

/** Reads prefetched lists, because a request by id could start only after `booking` has loaded. */
export function useNextJobDetails({ id, client_id }: Booking) {
  const photos = useUpcomingPhotosQuery().data ?? []
  const answers = useUpcomingPartyAnswersQuery().data ?? []
  const timelines = useUpcomingTimelinesQuery().data ?? []

  return {
    clientPhotos: photos.filter((photo) => photo.client_id === client_id),
    answers: answers.filter((answer) => answer.booking_id === id),
    timeline: timelines.find((timeline) => timeline.booking_id === id),
  }
}
