import { Pressable, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'

import { ControlLabel } from './ControlLabel'
import { playSelectionHaptic } from './haptics'

const THUMB_TRAVEL = 20

export type SwitchProps = {
  label: string
  subtitle?: string
  value: boolean
  onChange: (value: boolean) => void
  disabled?: boolean
}

/** A labelled row that is one touch target and one accessibility element. */
export function Switch({ label, subtitle, value, onChange, disabled = false }: SwitchProps) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }))

  return (
    <Pressable
      role="switch"
      aria-label={label}
      accessibilityHint={subtitle}
      aria-checked={value}
      disabled={disabled}
      onPress={() => {
        playSelectionHaptic()
        onChange(!value)
      }}
      className="min-h-14 flex-row items-center gap-3 py-2.5 active:opacity-70"
    >
      <ControlLabel label={label} subtitle={subtitle} />
      <View
        className={`w-[50px] rounded-full p-[3px] ${value ? 'bg-primary' : 'bg-borderStrong'} ${disabled ? 'opacity-40' : ''}`}
      >
        <Animated.View style={thumbStyle}>
          <View className="h-6 w-6 rounded-full bg-surface" />
        </Animated.View>
      </View>
    </Pressable>
  )
}
