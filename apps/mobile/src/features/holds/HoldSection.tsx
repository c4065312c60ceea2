import { router } from 'expo-router'
import { View } from 'react-native'

import { isHold } from '@/api/bookingRules'
import { useBookingEdits } from '@/api/bookings'
import { getErrorMessage } from '@/api/errorMessages'
import type { Booking } from '@/api/generated'
import { useHolds, useSendChallengeMail } from '@/api/holds'
import {
  Banner,
  Button,
  ListCard,
  ListItem,
  SectionHeader,
  Text,
  useSheetState,
  useToast,
} from '@/components'
import { toEpochMs } from '@/formatting/time'
import { useFormatters } from '@/formatting/useFormatters'
import { useNow } from '@/formatting/useNow'
import { useIsOnline } from '@/offline/useIsOnline'

import { ChallengeSheet } from './ChallengeSheet'
import { DeadlineBadge } from './DeadlineBadge'
import { compareRanks, getHoldDeadline, listCompetingHolds } from './holdRules'
import { describeDeadline, describeRank } from './holdText'

type Props = { booking: Booking }

/** A hold's deadline, and the ranking of the holds that share its time. */
export function HoldSection({ booking }: Props) {
  const format = useFormatters()
  const now = useNow()
  const competingHolds = listCompetingHolds(booking, useHolds())
  if (!isHold(booking)) return null

  const deadline = getHoldDeadline(booking)
  const text = deadline && describeDeadline(deadline, now, format)
  const rankedHolds = [booking, ...competingHolds].sort(compareRanks)
  const [firstHold = booking] = rankedHolds
  const challengedHold = booking.challenge_deadline_at ? booking : firstHold

  return (
    <>
      {text && (
        <Banner
          tone={text.tone}
          icon="hourglass-outline"
          title={text.title}
          message={text.isPassed ? `${text.detail}. Confirm the day or release it.` : text.detail}
        />
      )}
      {competingHolds.length > 0 && (
        <>
          <SectionHeader title="Holds on this day" />
          <ListCard>
            {rankedHolds.map((hold) => (
              <RankRow key={hold.id} hold={hold} isCurrent={hold === booking} />
            ))}
          </ListCard>
        </>
      )}
      {(competingHolds.length > 0 || booking.challenge_deadline_at) && (
        <ChallengeButtons hold={challengedHold} />
      )}
    </>
  )
}

function RankRow({ hold, isCurrent }: { hold: Booking; isCurrent: boolean }) {
  const rankText = describeRank(hold.hold_rank)

  return (
    <ListItem
      leading={
        <View
          className={`h-9 w-9 items-center justify-center rounded-full ${isCurrent ? 'bg-info' : 'bg-infoSoft'}`}
        >
          <Text
            variant="title3"
            color={isCurrent ? 'onPrimary' : 'info'}
            maxFontSizeMultiplier={1.3}
          >
            {hold.hold_rank}
          </Text>
        </View>
      }
      title={hold.client.name}
      subtitle={isCurrent ? `${rankText} · this job` : rankText}
      onPress={isCurrent ? undefined : () => router.push(`/bookings/${hold.id}`)}
    >
      {!isCurrent && <DeadlineBadge hold={hold} />}
    </ListItem>
  )
}

function ChallengeButtons({ hold }: { hold: Booking }) {
  const isOnline = useIsOnline()
  const showToast = useToast()
  const sheet = useSheetState<null>()
  const { updateBooking } = useBookingEdits()
  const mailAction = useSendChallengeMail()
  const { challenge_deadline_at: deadlineAt, mailed_deadline_at: mailedAt, client } = hold
  const isMailed = Boolean(deadlineAt && mailedAt && toEpochMs(deadlineAt) === toEpochMs(mailedAt))

  function sendMail() {
    mailAction.mutate(hold.id, {
      onSuccess: () => showToast({ message: `Deadline emailed to ${client.name}` }),
      onError: (error) => showToast({ tone: 'danger', message: getErrorMessage(error) }),
    })
  }

  return (
    <>
      {deadlineAt ? (
        <View className="flex-row flex-wrap gap-3">
          <Button
            className="grow"
            variant="outline"
            size="small"
            label="End challenge"
            onPress={() => updateBooking(hold, { challenge_deadline_at: null })}
          />
          {client.email && (
            <Button
              className="grow"
              variant="tonal"
              size="small"
              icon={isMailed ? 'checkmark' : 'mail-outline'}
              label={isMailed ? 'Deadline emailed' : 'Email deadline'}
              disabled={isMailed || !isOnline}
              loading={mailAction.isPending}
              onPress={sendMail}
            />
          )}
        </View>
      ) : (
        <Button
          variant="tonal"
          size="small"
          icon="hourglass-outline"
          label={`Challenge the ${describeRank(hold.hold_rank).toLowerCase()}`}
          onPress={() => sheet.open(null)}
        />
      )}
      <ChallengeSheet
        key={sheet.key}
        hold={hold}
        visible={sheet.visible}
        onClose={sheet.close}
        onSendMail={sendMail}
      />
    </>
  )
}
