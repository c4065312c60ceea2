import type { ReactNode } from 'react'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'

import { playSelectionHaptic } from '@/components'

const ACTIVATION_DISTANCE = 16
const SWIPE_DISTANCE = 56
const DRAG_RESISTANCE = 0.5

type Props = {
  /** `step` is 1 for a swipe to the left, which shows later dates, and -1 for one to the right. */
  onSwipe: (step: 1 | -1) => void
  fill?: boolean
  children: ReactNode
}

export function SwipeArea({ onSwipe, fill = false, children }: Props) {
  const offset = useSharedValue(0)
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }))
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX * DRAG_RESISTANCE))
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) >= SWIPE_DISTANCE) {
        playSelectionHaptic()
        onSwipe(translationX < 0 ? 1 : -1)
        // The new dates slide in from the opposite side.
        offset.set(-offset.get())
      }
      offset.set(withTiming(0))
    })

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={[fill && { flex: 1 }, animatedStyle]}>{children}</Animated.View>
    </GestureDetector>
  )
}
