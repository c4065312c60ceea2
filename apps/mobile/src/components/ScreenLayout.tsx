import { useContext, type ReactNode } from 'react'
import { View } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { radii, sizes } from '@/theme'

import { ScrollToViewContext, useScrollToView } from './scrollToView'
import { ScreenBannerContext } from './screenContexts'
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader'
import { StickyFooter } from './StickyFooter'
import { useRefreshControl } from './useRefreshControl'

const BODY_PADDING = 16
const FOOTER_HEIGHT = 76

type Props = ScreenHeaderProps & {
  /** `fixed` does not scroll: use it around a ScreenList, a time grid or a web view. */
  body?: 'scroll' | 'fixed'
  footer?: ReactNode
  /** Enables pull to refresh on a scrolling body. The spinner shows until the result settles. */
  onRefresh?: () => unknown
  children?: ReactNode
}

export function ScreenLayout({ body = 'scroll', footer, onRefresh, children, ...header }: Props) {
  const banner = useContext(ScreenBannerContext)
  const insets = useSafeAreaInsets()
  // The body scrolls under the header's rounded corners.
  const underlap = header.overlap ? 0 : radii.xxl
  const refreshControl = useRefreshControl(onRefresh, underlap)
  const { scrollViewRef, originRef, scrollToView } = useScrollToView()
  const bodyStyle = {
    gap: sizes.cardGap,
    paddingHorizontal: sizes.gutter,
    paddingTop: header.overlap ? 0 : underlap + BODY_PADDING,
  }
  const content = (
    <>
      {header.overlap && (
        <View
          className="absolute inset-x-0 top-0 bg-primary"
          style={{ height: sizes.headerOverlap }}
        />
      )}
      {banner}
      {children}
    </>
  )

  return (
    <View className="flex-1 bg-background">
      <ScreenHeader {...header} />
      <View className="flex-1" style={{ marginTop: -underlap }}>
        {body === 'fixed' ? (
          <View className="flex-1" style={bodyStyle}>
            {content}
          </View>
        ) : (
          <KeyboardAwareScrollView
            ref={scrollViewRef}
            bottomOffset={2 * BODY_PADDING + (footer ? FOOTER_HEIGHT : 0)}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
            refreshControl={refreshControl}
            contentContainerStyle={{
              ...bodyStyle,
              flexGrow: 1,
              paddingBottom: BODY_PADDING + (footer ? 0 : insets.bottom),
            }}
          >
            <View ref={originRef} collapsable={false} className="absolute top-0" />
            <ScrollToViewContext value={scrollToView}>{content}</ScrollToViewContext>
          </KeyboardAwareScrollView>
        )}
      </View>
      {footer ? <StickyFooter>{footer}</StickyFooter> : null}
    </View>
  )
}
