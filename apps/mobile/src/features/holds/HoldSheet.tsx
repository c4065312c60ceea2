import { useFormik } from 'formik'

import { useBookingEdits } from '@/api/bookings'
import type { Booking } from '@/api/generated'
import { useHolds } from '@/api/holds'
import { FormRadioGroup, FormSheet } from '@/components'
import { useFormatters } from '@/formatting/useFormatters'

import { HoldExpiryField, toExpiryInstant } from './HoldExpiryField'
import { findFreeRank, HOLD_RANKS } from './holdRules'
import { describeRank } from './holdText'
import { useHoldActions } from './useHoldActions'

const RANK_OPTIONS = HOLD_RANKS.map((rank) => ({ value: rank, label: describeRank(rank) }))

type Props = { booking: Booking; visible: boolean; onClose: () => void }

/** Edits a hold's rank and expiry, or turns a request into a hold. */
export function HoldSheet({ booking, visible, onClose }: Props) {
  const format = useFormatters()
  const holds = useHolds()
  const { changeRank } = useHoldActions()
  const { updateBooking } = useBookingEdits()
  const savedExpiryDate =
    booking.hold_expires_at && format.toWallClock(booking.hold_expires_at).date
  const formik = useFormik({
    initialValues: {
      rank: booking.hold_rank ?? findFreeRank(booking, holds) ?? HOLD_RANKS.length,
      expiry_date: savedExpiryDate,
    },
    onSubmit: ({ rank, expiry_date }) => {
      if (rank !== booking.hold_rank) changeRank(booking, rank)
      if (expiry_date !== savedExpiryDate) {
        updateBooking(booking, { hold_expires_at: toExpiryInstant(expiry_date, format) })
      }
      onClose()
    },
  })

  return (
    <FormSheet title="Hold" formik={formik} visible={visible} onClose={onClose}>
      <FormRadioGroup
        name="rank"
        label="Rank"
        hint="If another hold has that rank, the two trade places."
        options={RANK_OPTIONS}
      />
      <HoldExpiryField />
    </FormSheet>
  )
}
