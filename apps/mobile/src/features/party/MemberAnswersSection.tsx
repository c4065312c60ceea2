import { Fragment } from 'react'

import { usePartyAnswerEdits, usePartyAnswersQuery } from '@/api/partyAnswers'
import { SectionHeader } from '@/components'
import { AnswerList } from '@/features/paperwork/AnswerList'

import type { MemberProps } from './MemberBoundary'

export function MemberAnswersSection({ booking, member }: MemberProps) {
  const answers = usePartyAnswersQuery(booking).data ?? []
  const { matchAnswer } = usePartyAnswerEdits()

  return answers
    .filter((answer) => answer.party_member_id === member.id)
    .map((answer) => (
      <Fragment key={answer.id}>
        <SectionHeader
          title="Their answers"
          action={{ label: 'Unmatch', onPress: () => matchAnswer(answer, null) }}
        />
        <AnswerList rows={answer.answer_rows} />
      </Fragment>
    ))
}
