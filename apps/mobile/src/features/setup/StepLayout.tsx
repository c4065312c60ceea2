import type { ComponentProps } from 'react'

import { ProgressBar, ScreenLayout } from '@/components'

const STEP_COUNT = 3

type Props = ComponentProps<typeof ScreenLayout> & { stepNumber: number }

export function StepLayout({ stepNumber, ...layout }: Props) {
  return (
    <ScreenLayout
      overline={`Step ${stepNumber} of ${STEP_COUNT}`}
      navigation={stepNumber > 1 ? 'back' : undefined}
      titleTrailing={
        <ProgressBar
          label="Set-up progress"
          color="accent"
          progress={stepNumber / STEP_COUNT}
          segmentCount={STEP_COUNT}
        />
      }
      {...layout}
    />
  )
}
