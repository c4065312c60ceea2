import { useClientBookingsQuery } from '@/api/bookings'
import { useNow } from '@/formatting/useNow'
import { useAccountData } from '@/offline/AccountDataContext'
import { mapQueryResult } from '@/offline/queries'
import { createSnapshotKey } from '@/offline/snapshots'

import { summarizeHistory } from './clientHistory'

/** Until the client's own list has loaded once, the history holds only other lists' bookings. */
export function useClientHistoryQuery(clientId: string) {
  const now = useNow()
  const { queryClient } = useAccountData()
  const bookingsQuery = useClientBookingsQuery(clientId)
  const listKey = createSnapshotKey('bookings', 'list', { client_id: clientId })
  return {
    ...mapQueryResult(bookingsQuery, (bookings) => summarizeHistory(bookings, now)),
    isComplete: queryClient.getQueryData(listKey) !== undefined,
  }
}
