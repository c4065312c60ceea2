import { useListQuery } from '@/offline/queries'
import { useOnlineAction } from '@/offline/useOnlineAction'
import { useRecordEdits } from '@/offline/useRecordEdits'

import {
  listPartyAnswers,
  revokePartyLink,
  sharePartyLink,
  type Booking,
  type PartyAnswer,
  type PartyAnswerUpdate,
} from './generated'

/** Oldest first. A single booking makes no request. */
export function usePartyAnswersQuery({ id: booking_id, kind }: Booking) {
  return useListQuery({
    resourceType: 'party_answers',
    params: { booking_id },
    fetchPage: (page) => listPartyAnswers({ query: { booking_id, ...page } }),
    filter: (answer) => answer.booking_id === booking_id,
    enabled: kind !== 'single',
  })
}

export function useUpcomingPartyAnswersQuery() {
  return useListQuery({
    resourceType: 'party_answers',
    params: { upcoming: true },
    fetchPage: (page) => listPartyAnswers({ query: { upcoming: true, ...page } }),
  })
}

export function usePartyAnswerEdits() {
  const edits = useRecordEdits<PartyAnswer, never, PartyAnswerUpdate>(
    'party_answers',
    '/party-answers',
  )
  return {
    matchAnswer({ id, name }: PartyAnswer, party_member_id: string | null) {
      edits.update({ id, patch: { party_member_id }, label: `Match ${name}’s answers` })
    },
    deleteAnswer({ id, name }: PartyAnswer) {
      edits.remove({ id, label: `Delete ${name}’s answers` })
    },
  }
}

export function usePartyLinkRequests(booking_id: string) {
  const path = { booking_id }
  const getRecordIds = () => [booking_id]

  return {
    /** Takes the intake form's id, or null for the standard questions, and resolves to the URL. */
    share: useOnlineAction({
      run: async (template_id: string | null, headers) =>
        (await sharePartyLink({ path, body: { template_id }, headers })).data.url,
      getRecordIds,
    }),
    revoke: useOnlineAction({
      run: (_, headers) => revokePartyLink({ path, headers }),
      getRecordIds,
    }),
  }
}
