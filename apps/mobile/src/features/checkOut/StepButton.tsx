import { Button } from '@/components'

import type { StepName } from './checkOutSteps'

type Props = { step: StepName; nextStep?: StepName; isCompleted: boolean; onPress: () => void }

/** It becomes the primary action once its step is done. */
export function StepButton({ step, nextStep, isCompleted, onPress }: Props) {
  if (!nextStep) {
    return (
      <Button
        variant={isCompleted ? 'primary' : 'outline'}
        icon="checkmark"
        label="Finish"
        onPress={onPress}
      />
    )
  }
  return isCompleted ? (
    <Button label={`Next: ${nextStep}`} trailingIcon="arrow-forward" onPress={onPress} />
  ) : (
    <Button variant="outline" label={`Skip ${step}`} onPress={onPress} />
  )
}
