import { Pressable, View } from 'react-native'

import { Icon, Text } from '@/components'

import { STEP_LABELS, STEP_NAMES, type StepName } from './checkOutSteps'

type Props = {
  step: StepName
  completedSteps: Record<StepName, boolean>
  onChange: (step: StepName) => void
}

export function StepTabs({ step, completedSteps, onChange }: Props) {
  return (
    <View role="tablist" className="-mb-2 flex-row gap-1.5">
      {STEP_NAMES.map((name) => {
        const isCurrent = name === step
        const isCompleted = completedSteps[name]
        const inactiveBarClassName = isCompleted ? 'bg-accent' : 'bg-primaryRaised'
        return (
          <Pressable
            key={name}
            role="tab"
            aria-label={isCompleted ? `${STEP_LABELS[name]}, done` : STEP_LABELS[name]}
            aria-selected={isCurrent}
            onPress={() => onChange(name)}
            className="min-h-11 flex-1 justify-center gap-1.5 active:opacity-70"
          >
            <View
              className={`h-1 rounded-full ${isCurrent ? 'bg-onPrimary' : inactiveBarClassName}`}
            />
            <View className="flex-row items-center gap-1">
              <Text
                variant="small"
                weight={isCurrent ? 'semibold' : 'medium'}
                color={isCurrent ? 'onPrimary' : 'onPrimaryMuted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
                className="shrink"
              >
                {STEP_LABELS[name]}
              </Text>
              {isCompleted && <Icon name="checkmark-circle" size={14} color="accent" />}
            </View>
          </Pressable>
        )
      })}
    </View>
  )
}
