import type { ComponentProps } from 'react'
import { View } from 'react-native'

import { ScreenLayout } from '@/components'

const STEP_NUMBERS = [1, 2, 3]

type Props = ComponentProps<typeof ScreenLayout> & { stepNumber: number }

export function StepLayout({ stepNumber, ...layout }: Props) {
  return (
    <ScreenLayout
      overline={`Step ${stepNumber} of ${STEP_NUMBERS.length}`}
      navigation={stepNumber > 1 ? 'back' : undefined}
      titleTrailing={
        <View aria-hidden className="flex-row gap-1">
          {STEP_NUMBERS.map((number) => (
            <View
              key={number}
              className={`h-1 w-4 rounded-full ${number <= stepNumber ? 'bg-accent' : 'bg-primaryRaised'}`}
            />
          ))}
        </View>
      }
      {...layout}
    />
  )
}
