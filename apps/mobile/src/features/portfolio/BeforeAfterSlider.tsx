import { getAspectRatio } from '@/features/photos/aspectRatio'
import { useState } from 'react'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import type { Photo } from '@/api/generated'
import { Icon } from '@/components'
import { ImageLabel } from '@/features/photos/ImageLabel'
import { MediaImage } from '@/features/photos/MediaImage'

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]
const ACCESSIBILITY_STEP = 0.25

type Props = { before: Photo; after: Photo }

/** Shows `before` to the left of a divider that the user drags, and `after` to its right. */
export function BeforeAfterSlider({ before, after }: Props) {
  const [area, setArea] = useState({ width: 0, height: 0 })
  const [announcedFraction, setAnnouncedFraction] = useState(0.5)
  const fraction = useSharedValue(0.5)
  const aspectRatio = getAspectRatio(after)
  const width = Math.min(area.width, area.height * aspectRatio)
  const size = { width, height: width / aspectRatio }

  const pan = Gesture.Pan()
    .minDistance(0)
    .onBegin(({ x }) => fraction.set(clamp(x / width, 0, 1)))
    .onUpdate(({ x }) => fraction.set(clamp(x / width, 0, 1)))
    .onFinalize(() => scheduleOnRN(setAnnouncedFraction, fraction.get()))
  const beforeStyle = useAnimatedStyle(() => ({ width: fraction.get() * width }))
  const dividerStyle = useAnimatedStyle(() => ({ left: fraction.get() * width }))

  function moveDivider(step: number) {
    const nextFraction = Math.min(1, Math.max(0, announcedFraction + step))
    fraction.set(nextFraction)
    setAnnouncedFraction(nextFraction)
  }

  return (
    <View
      className="flex-1 items-center justify-center"
      onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
    >
      <GestureDetector gesture={pan}>
        <View
          accessible
          collapsable={false}
          role="slider"
          aria-label="Compare before and after"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(announcedFraction * 100)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            moveDivider(actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP)
          }
          className="overflow-hidden"
          style={size}
        >
          <MediaImage mediaId={after.media_id} rendition="large" />
          <ImageLabel label="After" align="right" />
          <Animated.View style={[{ height: '100%', overflow: 'hidden' }, beforeStyle]}>
            <View style={size}>
              <MediaImage mediaId={before.media_id} rendition="large" />
              <ImageLabel label="Before" />
            </View>
          </Animated.View>
          <Animated.View style={[{ position: 'absolute', top: 0, bottom: 0 }, dividerStyle]}>
            <View className="-ml-px w-0.5 flex-1 items-center justify-center bg-surface">
              <View className="h-11 w-11 flex-row items-center justify-center rounded-full bg-surface">
                <Icon name="chevron-back" size={16} color="primary" />
                <Icon name="chevron-forward" size={16} color="primary" />
              </View>
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
    </View>
  )
}
