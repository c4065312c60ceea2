import { useBookingEdits } from '@/api/bookings'
import type { Booking, PartyAnswer, PartyMember } from '@/api/generated'
import { usePartyAnswerEdits, usePartyAnswersQuery } from '@/api/partyAnswers'
import {
  Avatar,
  Badge,
  BottomSheet,
  Button,
  ListCard,
  ListItem,
  SectionHeader,
  useConfirm,
  useSheetState,
  useToast,
} from '@/components'
import { AnswerList } from '@/features/paperwork/AnswerList'
import { useFormatters } from '@/formatting/useFormatters'

import { hasPlaceholderName, listUnmatchedAnswers } from './members'

type Props = { booking: Booking }

export function UnmatchedAnswersSection({ booking }: Props) {
  const format = useFormatters()
  const answers = listUnmatchedAnswers(booking, usePartyAnswersQuery(booking).data ?? [])
  const sheet = useSheetState<PartyAnswer>()

  return (
    <>
      {answers.length > 0 && (
        <>
          <SectionHeader title="Answers to match" detail={`${answers.length} new`} />
          <ListCard>
            {answers.map((answer) => (
              <ListItem
                key={answer.id}
                icon="clipboard-outline"
                title={answer.name}
                subtitle={`Sent ${format.formatDateTime(answer.created_at)}`}
                trailing={
                  answer.allergies !== '' && <Badge tone="danger" icon="warning" label="Allergy" />
                }
                onPress={() => sheet.open(answer)}
              />
            ))}
          </ListCard>
        </>
      )}
      {sheet.subject && (
        <MatchSheet
          booking={booking}
          answer={sheet.subject}
          visible={sheet.visible}
          onClose={sheet.close}
        />
      )}
    </>
  )
}

type SheetProps = Props & { answer: PartyAnswer; visible: boolean; onClose: () => void }

function MatchSheet({ booking, answer, visible, onClose }: SheetProps) {
  const confirm = useConfirm()
  const showToast = useToast()
  const { updateBooking } = useBookingEdits()
  const { matchAnswer, deleteAnswer } = usePartyAnswerEdits()

  /** The answer fills in what the artist did not know of the member. */
  function matchMember(member: PartyMember) {
    const name = hasPlaceholderName(member) ? answer.name : member.name
    const phone = member.phone ?? (answer.phone || null)
    matchAnswer(answer, member.id)
    if (name !== member.name || phone !== member.phone) {
      updateBooking(booking, { party_members: [{ id: member.id, name, phone }] })
    }
    onClose()
    showToast({ message: `Matched to ${name}` })
  }

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: `Delete ${answer.name}’s answers?`,
      message: 'This can’t be undone.',
      confirmLabel: 'Delete answers',
      cancelLabel: 'Keep them',
      destructive: true,
    })
    if (!isConfirmed) return
    deleteAnswer(answer)
    onClose()
  }

  return (
    <BottomSheet visible={visible} onClose={onClose} title={answer.name}>
      <AnswerList rows={answer.answer_rows} />
      <SectionHeader title="Who is this?" />
      <ListCard>
        {booking.party_members.map((member) => (
          <ListItem
            key={member.id}
            dense
            leading={<Avatar name={member.name} size={32} />}
            title={member.name}
            subtitle={member.role}
            accessibilityLabel={`Match to ${member.name}`}
            showChevron={false}
            onPress={() => matchMember(member)}
          />
        ))}
      </ListCard>
      <Button
        variant="ghost"
        icon="trash-outline"
        label="Delete these answers"
        onPress={() => void confirmDeletion()}
      />
    </BottomSheet>
  )
}
