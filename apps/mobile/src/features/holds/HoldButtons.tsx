import { useState } from 'react'

import type { Booking } from '@/api/generated'
import { useHolds } from '@/api/holds'
import { BottomSheet, Button, ListCard, ListItem } from '@/components'
import { useBookingTransitions } from '@/features/bookings/useBookingTransitions'

import { listCompetingHolds } from './holdRules'
import { describeRank } from './holdText'
import { useHoldActions } from './useHoldActions'

type Props = { hold: Booking }

/** The two buttons of a hold's footer. Confirming asks about the competing holds. */
export function HoldButtons({ hold }: Props) {
  const [isAsking, setIsAsking] = useState(false)
  const { releaseHold, confirmAndReleaseOthers } = useHoldActions()
  const { confirmBooking } = useBookingTransitions()
  const competingHolds = listCompetingHolds(hold, useHolds())
  const others = competingHolds.length === 1 ? 'the other hold' : 'the other holds'

  function closeAndConfirm(confirmHold: (hold: Booking) => void) {
    setIsAsking(false)
    confirmHold(hold)
  }

  return (
    <>
      <Button
        className="flex-1"
        variant="outline"
        label="Release hold"
        onPress={() => void releaseHold(hold)}
      />
      <Button
        className="flex-1"
        label="Confirm day"
        onPress={() => (competingHolds.length > 0 ? setIsAsking(true) : confirmBooking(hold))}
      />
      <BottomSheet
        visible={isAsking}
        onClose={() => setIsAsking(false)}
        icon="bookmark"
        tone="info"
        title={`Release ${others}?`}
        message="A hold that you keep shows as an overlap. Releasing one emails nobody."
        footer={
          <>
            <Button
              label="Confirm and release"
              onPress={() => closeAndConfirm(confirmAndReleaseOthers)}
            />
            <Button
              variant="outline"
              label={`Confirm and keep ${others}`}
              onPress={() => closeAndConfirm(confirmBooking)}
            />
          </>
        }
      >
        <ListCard>
          {competingHolds.map(({ id, client, hold_rank }) => (
            <ListItem key={id} dense title={client.name} value={describeRank(hold_rank)} />
          ))}
        </ListCard>
      </BottomSheet>
    </>
  )
}
