import { useContext, useEffect, useRef } from 'react'
import type { View } from 'react-native'

import { ScrollToViewContext } from './scrollToView'
import { SectionAnchor } from './SectionShortcuts'

/** Scrolls its ScreenLayout to itself when it mounts, to reveal the result of a footer action. */
export function ScrollTarget() {
  const anchorRef = useRef<View>(null)
  const scrollToView = useContext(ScrollToViewContext)

  useEffect(() => {
    if (anchorRef.current) scrollToView?.(anchorRef.current)
  }, [scrollToView])

  return <SectionAnchor ref={anchorRef} />
}
