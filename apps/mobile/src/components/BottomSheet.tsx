import { memo, useEffect, useState, type ReactNode } from 'react'
import {
  Keyboard,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { colors, radii, sizes, type Tone } from '@/theme'

import type { IconName } from './Icon'
import { IconTile } from './IconTile'
import { Overlay } from './Overlay'
import { Text } from './Text'
import { useFocusedInputScrolling } from './useFocusedInputScrolling'

const TRANSITION = { duration: 220, easing: Easing.out(Easing.cubic) }
const DISMISS_DISTANCE = 80

type Props = {
  visible: boolean
  onClose: () => void
  title?: string
  message?: string
  icon?: IconName
  tone?: Tone
  /** `fixed` fills the screen's height and does not scroll: use it around a virtualised list. */
  body?: 'scroll' | 'fixed'
  footer?: ReactNode
  children?: ReactNode
}

/** Keeps the last visible content during the exit transition, when its data is often gone. */
const RetainedContent = memo(
  function RetainedContent({ children }: { visible: boolean; children: ReactNode }) {
    return children
  },
  (_previousProps, nextProps) => !nextProps.visible,
)

export function BottomSheet(props: Props) {
  const { visible } = props
  const [isMounted, setIsMounted] = useState(visible)
  if (visible && !isMounted) setIsMounted(true)

  useEffect(() => {
    if (visible || !isMounted) return
    const timeoutId = setTimeout(() => setIsMounted(false), TRANSITION.duration)
    return () => clearTimeout(timeoutId)
  }, [visible, isMounted])

  return isMounted ? <SheetPanel {...props} /> : null
}

function SheetPanel({
  visible,
  onClose,
  title,
  message,
  icon,
  tone,
  body = 'scroll',
  footer,
  children,
}: Props) {
  const insets = useSafeAreaInsets()
  const { height: windowHeight } = useWindowDimensions()
  const progress = useSharedValue(0)
  const dragOffset = useSharedValue(0)
  const { scrollViewRef, contentRef, recordViewportHeight } = useFocusedInputScrolling()

  useEffect(() => {
    Keyboard.dismiss()
  }, [])

  useEffect(() => {
    progress.set(withTiming(visible ? 1 : 0, TRANSITION))
  }, [progress, visible])

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }))
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * windowHeight + dragOffset.get() }],
  }))
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) onClose()
      dragOffset.set(withTiming(0, TRANSITION))
    })

  return (
    <Overlay label={title} onRequestClose={onClose}>
      <View
        aria-hidden={!visible}
        onAccessibilityEscape={onClose}
        style={{ flex: 1, pointerEvents: visible ? 'auto' : 'none' }}
      >
        <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
          <Pressable
            role="button"
            aria-label="Dismiss"
            onPress={onClose}
            className="flex-1 bg-scrim"
          />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          // A prop, because an animated view inlines its style and CSS has no 'box-none'.
          pointerEvents="box-none"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.container, { paddingTop: insets.top + 16 }]}
        >
          <Animated.View
            style={[
              styles.panel,
              { flexGrow: body === 'fixed' ? 1 : 0, paddingBottom: insets.bottom + 12 },
              panelStyle,
            ]}
          >
            <RetainedContent visible={visible}>
              <GestureDetector gesture={dragGesture}>
                <View collapsable={false} className="gap-4 px-5 pb-3 pt-2">
                  <View className="h-1 w-9 self-center rounded-full bg-hatchLine" />
                  {title ? (
                    <View className="flex-row items-center gap-3">
                      {icon && <IconTile round icon={icon} tone={tone} size={44} />}
                      {/* A title with an icon is a question or a warning; any other may be a long name. */}
                      <Text
                        role="heading"
                        variant="title2"
                        numberOfLines={icon ? 4 : 2}
                        className="flex-1"
                      >
                        {title}
                      </Text>
                    </View>
                  ) : null}
                </View>
              </GestureDetector>
              {body === 'fixed' ? (
                <View className="flex-1 gap-3 px-5">{children}</View>
              ) : (
                <ScrollView
                  ref={scrollViewRef}
                  onLayout={recordViewportHeight}
                  alwaysBounceVertical={false}
                  keyboardShouldPersistTaps="handled"
                >
                  <View ref={contentRef} collapsable={false} style={styles.scrollContent}>
                    {message ? <Text color="textSecondary">{message}</Text> : null}
                    {children}
                  </View>
                </ScrollView>
              )}
              {footer ? <View className="gap-2 px-5 pt-4">{footer}</View> : null}
            </RetainedContent>
          </Animated.View>
        </KeyboardAvoidingView>
      </View>
    </Overlay>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.xxl,
    borderTopRightRadius: radii.xxl,
  },
  scrollContent: { gap: sizes.cardGap, paddingHorizontal: sizes.gutter },
})
