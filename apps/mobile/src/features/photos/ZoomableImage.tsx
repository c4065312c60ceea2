import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { MediaImage } from './MediaImage'

const MAX_SCALE = 5
const DOUBLE_TAP_SCALE = 2.5

function clampOffsets(scale: number, x: number, y: number, width: number, height: number) {
  'worklet'
  const maxX = ((scale - 1) * width) / 2
  const maxY = ((scale - 1) * height) / 2
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) }
}

type Props = {
  mediaId: string
  label: string
  width: number
  height: number
  isZoomed: boolean
  onZoomChange: (isZoomed: boolean) => void
}

/** Pinch or double-tap to zoom, and drag to move while zoomed. */
export function ZoomableImage({ mediaId, label, width, height, isZoomed, onZoomChange }: Props) {
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 })

  /** Scales by `factor` around a point of the view, keeping the image over the whole view. */
  function calculateZoom(factor: number, focalX: number, focalY: number) {
    'worklet'
    const current = transform.get()
    const scale = clamp(current.scale * factor, 1, MAX_SCALE)
    const ratio = scale / current.scale
    const x = current.x * ratio + (focalX - width / 2) * (1 - ratio)
    const y = current.y * ratio + (focalY - height / 2) * (1 - ratio)
    return clampOffsets(scale, x, y, width, height)
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      transform.set(calculateZoom(scaleChange, focalX, focalY))
    })
    .onEnd(() => scheduleOnRN(onZoomChange, transform.get().scale > 1))
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get()
      transform.set(clampOffsets(scale, x + changeX, y + changeY, width, height))
    })
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onEnd(({ x, y }) => {
      transform.set(withTiming(calculateZoom(isZoomed ? 0 : DOUBLE_TAP_SCALE, x, y)))
      scheduleOnRN(onZoomChange, !isZoomed)
    })

  const imageStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get()
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] }
  })

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <Animated.View style={{ width, height, overflow: 'hidden' }}>
        <Animated.View style={[{ flex: 1 }, imageStyle]}>
          <MediaImage mediaId={mediaId} rendition="large" contentFit="contain" label={label} />
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  )
}
