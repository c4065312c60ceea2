import { Pressable, View } from 'react-native'

import { playSelectionHaptic } from './haptics'
import type { Option, OptionValue } from './Option'
import { Text } from './Text'

const VARIANTS = {
  regular: {
    className: 'bg-surfaceMuted',
    selectedClassName: 'bg-primary',
    color: 'textSecondary',
    selectedColor: 'onPrimary',
  },
  inverse: {
    className: 'bg-primaryDark',
    selectedClassName: 'bg-surface',
    color: 'onPrimaryMuted',
    selectedColor: 'primary',
  },
} as const

type Props<Value extends OptionValue> = {
  options: readonly Option<Value>[]
  value: Value
  onChange: (value: Value) => void
  variant?: keyof typeof VARIANTS
  accessibilityLabel?: string
}

export function SegmentedControl<Value extends OptionValue>({
  options,
  value,
  onChange,
  variant = 'regular',
  accessibilityLabel,
}: Props<Value>) {
  const { className, selectedClassName, color, selectedColor } = VARIANTS[variant]

  return (
    <View
      role="tablist"
      aria-label={accessibilityLabel}
      className={`flex-row rounded-full px-1 ${className}`}
    >
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => {
              playSelectionHaptic()
              onChange(option.value)
            }}
            className="min-h-11 shrink grow py-1 active:opacity-70"
          >
            <View
              className={`grow items-center justify-center rounded-full px-2 ${isSelected ? selectedClassName : 'bg-transparent'}`}
            >
              <Text
                variant="label"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? selectedColor : color}
                className="text-center"
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        )
      })}
    </View>
  )
}
