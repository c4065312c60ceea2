import { useLocalSearchParams } from 'expo-router'

import { useBookingQuery } from '@/api/bookings'
import type { Booking } from '@/api/generated'
import { Button, CardSkeleton, navigateBack, QueryBoundary, ScreenLayout, Text } from '@/components'

import { STAGE_LABELS } from './photoGroups'
import type { CaptureStage } from './photoNavigation'
import { StageCapture } from './StageCapture'
import { useStagePhotos } from './useBookingPhotos'

type Props = { booking: Booking; stage: CaptureStage }

function FinishButton({ booking, stage }: Props) {
  return useStagePhotos(booking, stage).length > 0 ? (
    <Button label="Done" icon="checkmark" onPress={navigateBack} />
  ) : (
    <Button label="Skip photos" variant="outline" onPress={navigateBack} />
  )
}

export function PhotoCaptureScreen() {
  const params = useLocalSearchParams<{ bookingId: string; stage?: string }>()
  const stage = params.stage === 'check_out' ? 'check_out' : 'check_in'
  const bookingQuery = useBookingQuery(params.bookingId)

  return (
    <ScreenLayout
      navigation="close"
      overline={`${STAGE_LABELS[stage]} photos`}
      title={bookingQuery.data?.client.name ?? ''}
      footer={bookingQuery.data && <FinishButton booking={bookingQuery.data} stage={stage} />}
    >
      <QueryBoundary query={bookingQuery} skeleton={<CardSkeleton />}>
        {(booking) => <StageCapture booking={booking} stage={stage} />}
      </QueryBoundary>
      <Text variant="small" color="textSecondary" className="text-center">
        Photos stay private unless you publish them.
      </Text>
    </ScreenLayout>
  )
}
