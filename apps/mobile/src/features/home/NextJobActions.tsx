import { useState } from 'react'
import { View } from 'react-native'

import type { Booking } from '@/api/generated'
import { IconButton, useToastClearance } from '@/components'
import { CheckInButton } from '@/features/bookings/CheckInButton'
import { useClientContact } from '@/features/bookings/useClientContact'
import { sizes } from '@/theme'

import { useAgendaQuery } from './useAgendaQuery'

type Props = { booking: Booking }

export function NextJobActions({ booking }: Props) {
  const { call } = useClientContact(booking.client)

  return (
    <View className="flex-row gap-2">
      <CheckInButton booking={booking} />
      {call && (
        <IconButton
          variant="outline"
          size="large"
          icon="call-outline"
          label={`Call ${booking.client.name}`}
          onPress={call}
        />
      )}
    </View>
  )
}

/** For a short window, where the end of the next job's card is out of view. */
export function NextJobActionBar() {
  const nextJob = useAgendaQuery().data?.nextJob
  const [barHeight, setBarHeight] = useState(0)
  useToastClearance(nextJob ? sizes.tabBar + barHeight : 0)
  if (!nextJob) return null

  return (
    <View
      className="border-t border-border bg-surface px-5 py-2"
      onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}
    >
      <NextJobActions booking={nextJob} />
    </View>
  )
}
