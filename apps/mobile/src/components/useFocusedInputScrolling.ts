import { useEffect, useRef } from 'react'
import {
  Keyboard,
  TextInput,
  type LayoutChangeEvent,
  type ScrollView,
  type View,
} from 'react-native'

const SCROLL_MARGIN = 24

/**
 * Keeps the focused input visible in a scroll view that shrinks when the keyboard opens, which iOS
 * does not do itself. `contentRef` is for the view that holds the scroll view's content.
 */
export function useFocusedInputScrolling() {
  const scrollViewRef = useRef<ScrollView>(null)
  const contentRef = useRef<View>(null)
  const viewportHeight = useRef(0)

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return
      // The callback does not run for an input that is outside `contentRef`.
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_left, top, _width, height) => {
          const bottomAlignedY = top + height + SCROLL_MARGIN - viewportHeight.current
          scrollViewRef.current?.scrollTo({ y: Math.max(0, Math.min(top, bottomAlignedY)) })
        },
      )
    })
    return () => subscription.remove()
  }, [])

  function recordViewportHeight({ nativeEvent }: LayoutChangeEvent) {
    viewportHeight.current = nativeEvent.layout.height
  }

  return { scrollViewRef, contentRef, recordViewportHeight }
}
