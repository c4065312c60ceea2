import { useState } from 'react'

import { isHold } from '@/api/bookingRules'
import { useBookingEdits } from '@/api/bookings'
import type { Booking } from '@/api/generated'
import { SelectSheet, useSheetState, type SheetAction } from '@/components'
import { DAY_TYPE_LABELS } from '@/features/bookings/bookingText'
import { BookingMenu } from '@/features/bookings/detail/BookingMenu'
import { HoldSheet } from '@/features/holds/HoldSheet'

import { DAY_TYPE_OPTIONS } from '../dayText'

const OPTIONS = DAY_TYPE_OPTIONS.map(({ value }) => ({ value, label: DAY_TYPE_LABELS[value] }))

type Props = { booking: Booking }

export function DayMenu({ booking }: Props) {
  const { updateBooking } = useBookingEdits()
  const holdSheet = useSheetState<null>()
  const [isChoosingType, setIsChoosingType] = useState(false)

  const actions: (SheetAction | false)[] = [
    booking.status === 'requested' && {
      label: isHold(booking) ? 'Change rank or expiry' : 'Make it a hold',
      icon: 'bookmark-outline',
      onPress: () => holdSheet.open(null),
    },
    {
      label: 'Change type of day',
      icon: 'videocam-outline',
      onPress: () => setIsChoosingType(true),
    },
  ]

  return (
    <>
      <BookingMenu
        booking={booking}
        leadingActions={actions.filter((action) => action !== false)}
      />
      <HoldSheet
        key={holdSheet.key}
        booking={booking}
        visible={holdSheet.visible}
        onClose={holdSheet.close}
      />
      <SelectSheet
        visible={isChoosingType}
        onClose={() => setIsChoosingType(false)}
        title="Type of day"
        options={OPTIONS}
        value={booking.day_type}
        onChange={(day_type) => updateBooking(booking, { day_type })}
      />
    </>
  )
}
