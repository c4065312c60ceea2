import { router } from 'expo-router'
import { Pressable, View } from 'react-native'

import type { Booking } from '@/api/generated'
import { Avatar, Card, Text, useIsShortWindow } from '@/components'
import { AllergyAlert } from '@/features/bookings/AllergyAlert'
import { describeLocation, describeWork } from '@/features/bookings/bookingText'
import { PartyAllergyList } from '@/features/party/PartyAllergyAlerts'
import { useAvatarSource } from '@/features/photos/useClientAvatar'
import { LeaveByNote } from '@/features/travel/LeaveByNote'
import { TripButtons } from '@/features/travel/TripButtons'
import { OnTheDayRow } from '@/features/timeline/OnTheDayRow'
import { useFormatters } from '@/formatting/useFormatters'
import { useNow } from '@/formatting/useNow'

import { describeCountdown } from './agenda'
import { NextJobActions } from './NextJobActions'
import { useNextJobDetails } from './useNextJobDetails'

type Props = { booking: Booking }

export function NextJobCard({ booking }: Props) {
  const format = useFormatters()
  const now = useNow()
  const { client } = booking
  const isShortWindow = useIsShortWindow()
  const { clientPhotos, answers, timeline } = useNextJobDetails(booking)
  const avatarSource = useAvatarSource(clientPhotos)

  return (
    <Card className="gap-3" testID="next-job">
      <Pressable
        role="button"
        onPress={() => router.push(`/bookings/${booking.id}`)}
        className="active:opacity-70"
      >
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="overline" color="primary">
              {describeCountdown(booking, now)}
            </Text>
            <Text variant="title2" numberOfLines={2} className="mt-1">
              {client.name}
            </Text>
          </View>
          <Avatar hasRing name={client.name} source={avatarSource} size={44} />
        </View>
        <Text variant="small" color="textSecondary" numberOfLines={3}>
          {format.formatTimeRange(booking.start_at, booking.end_at)} · {describeWork(booking)}
        </Text>
        <Text variant="small" color="textSecondary" numberOfLines={2}>
          {describeLocation(booking)}
        </Text>
        <LeaveByNote booking={booking} />
      </Pressable>
      <AllergyAlert allergies={client.allergies} />
      <PartyAllergyList booking={booking} answers={answers} />
      {!isShortWindow && <NextJobActions booking={booking} />}
      <TripButtons booking={booking} />
      {timeline && <OnTheDayRow booking={booking} timeline={timeline} />}
    </Card>
  )
}
