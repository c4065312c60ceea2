import { useState } from 'react'
import { View } from 'react-native'

import { useBookingQuery } from '@/api/bookings'
import type { Booking } from '@/api/generated'
import { navigateBack, ScreenLayout } from '@/components'
import { BookingBoundary } from '@/features/bookings/BookingBoundary'
import { BookingLooksSection } from '@/features/looks/BookingLooksSection'
import { StageCapture } from '@/features/photos/StageCapture'

import { BalanceStep } from './BalanceStep'
import { STEP_NAMES, useCompletedSteps, type StepName } from './checkOutSteps'
import { RebookStep } from './RebookStep'
import { StepButton } from './StepButton'
import { StepTabs } from './StepTabs'

type Props = { bookingId: string }

export function CheckOutScreen({ bookingId }: Props) {
  return (
    <BookingBoundary query={useBookingQuery(bookingId)} navigationTitle="Check-out">
      {(booking) => <CheckOut booking={booking} />}
    </BookingBoundary>
  )
}

function CheckOut({ booking }: { booking: Booking }) {
  const [step, setStep] = useState<StepName>('photos')
  const completedSteps = useCompletedSteps(booking)
  const nextStep = STEP_NAMES[STEP_NAMES.indexOf(step) + 1]

  return (
    <ScreenLayout
      navigation="close"
      overline="Check-out"
      title={booking.client.name}
      headerContent={<StepTabs step={step} completedSteps={completedSteps} onChange={setStep} />}
      footer={
        <StepButton
          step={step}
          nextStep={nextStep}
          isCompleted={completedSteps[step]}
          onPress={nextStep ? () => setStep(nextStep) : navigateBack}
        />
      }
    >
      {/* Hidden, not unmounted: mounting it opens the camera. */}
      <View className="gap-3" style={{ display: step === 'photos' ? 'flex' : 'none' }}>
        <StageCapture booking={booking} stage="check_out" />
      </View>
      {step === 'look' && <BookingLooksSection booking={booking} />}
      {step === 'balance' && <BalanceStep booking={booking} />}
      {step === 'rebook' && <RebookStep booking={booking} />}
    </ScreenLayout>
  )
}
