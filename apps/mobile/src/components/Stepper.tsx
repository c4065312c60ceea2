import { View } from 'react-native'

import { ControlLabel } from './ControlLabel'
import { IconButton } from './IconButton'
import { Text } from './Text'

export type StepperProps = {
  label: string
  subtitle?: string
  value: number
  onChange: (value: number) => void
  min?: number
  max?: number
  step?: number
  formatValue?: (value: number) => string
}

export function Stepper({
  label,
  subtitle,
  value,
  onChange,
  min = 0,
  max = Infinity,
  step = 1,
  formatValue = String,
}: StepperProps) {
  return (
    <View className="min-h-[60px] flex-row flex-wrap content-center items-center gap-1 py-2">
      <View className="grow basis-24 flex-row">
        <ControlLabel label={label} subtitle={subtitle} />
      </View>
      <View className="flex-row items-center gap-1">
        <IconButton
          variant="tonal"
          icon="remove"
          label={`Decrease ${label}`}
          disabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <Text variant="bodyStrong" aria-live="polite" className="min-w-14 px-1 text-center">
          {formatValue(value)}
        </Text>
        <IconButton
          variant="tonal"
          icon="add"
          label={`Increase ${label}`}
          disabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </View>
    </View>
  )
}
