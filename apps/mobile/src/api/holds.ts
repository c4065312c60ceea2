import { useOnlineAction } from '@/offline/useOnlineAction'

import { isHold } from './bookingRules'
import { useBookingsByStatusQuery } from './bookings'
import { sendChallengeMail, type Booking } from './generated'

/** Every hold, earliest first. Requested bookings are prefetched, so it is complete offline. */
export function useHolds(): Booking[] {
  return (useBookingsByStatusQuery('requested').data ?? []).filter(isHold)
}

export function useSendChallengeMail() {
  return useOnlineAction({
    run: (booking_id: string, headers) => sendChallengeMail({ path: { booking_id }, headers }),
    invalidates: ['bookings'],
    getRecordIds: (bookingId) => [bookingId],
  })
}
