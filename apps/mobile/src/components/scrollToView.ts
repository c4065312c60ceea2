import { FormikContext, type FormikContextType } from 'formik'
import { createContext, useCallback, useContext, useEffect, useEffectEvent, useRef } from 'react'
import type { View } from 'react-native'
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller'

const SCROLL_MARGIN = 56

export const ScrollToViewContext = createContext<((view: View) => void) | null>(null)

/** For a scroll view: `originRef` marks the top of its content. */
export function useScrollToView() {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null)
  const originRef = useRef<View>(null)
  const isScrollPending = useRef(false)

  // A form's invalid fields call this in tree order within one commit; the first call wins.
  const scrollToView = useCallback((view: View) => {
    if (isScrollPending.current) return
    isScrollPending.current = true
    requestAnimationFrame(() => {
      isScrollPending.current = false
      originRef.current?.measureInWindow((_originX, originY) => {
        view.measureInWindow((_viewX, viewY) => {
          scrollViewRef.current?.scrollTo({ y: Math.max(0, viewY - originY - SCROLL_MARGIN) })
        })
      })
    })
  }, [])

  return { scrollViewRef, originRef, scrollToView }
}

/** For a field: scrolls it into view when a submit attempt ends while it has an error. */
export function useScrollToError(error: string | undefined) {
  const fieldRef = useRef<View>(null)
  const scrollToView = useContext(ScrollToViewContext)
  const formik: FormikContextType<unknown> | undefined = useContext(FormikContext)
  const finishedSubmitCount = formik && !formik.isSubmitting ? formik.submitCount : 0

  const scrollIfInvalid = useEffectEvent(() => {
    if (error && fieldRef.current) scrollToView?.(fieldRef.current)
  })
  useEffect(() => {
    if (finishedSubmitCount > 0) scrollIfInvalid()
  }, [finishedSubmitCount])

  return fieldRef
}
