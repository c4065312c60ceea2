import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { BackButton, type BackButtonKind } from './BackButton'
import { NavigationBar } from './NavigationBar'
import { Text } from './Text'
import { useIsShortWindow } from './useIsShortWindow'

export type ScreenHeaderProps = {
  title?: string
  /** An italic phrase that follows `title`. */
  titleItalic?: string
  overline?: string
  subtitle?: string
  /** A small centred title. It moves the back button and `actions` to a row of their own. */
  navigationTitle?: string
  navigation?: BackButtonKind
  onNavigateBack?: () => void
  actions?: ReactNode
  titleLeading?: ReactNode
  titleTrailing?: ReactNode
  headerContent?: ReactNode
  /** Squares the header's corners so that the first card can overlap it. */
  overlap?: boolean
}

export function ScreenHeader({
  title,
  titleItalic,
  overline,
  subtitle,
  navigationTitle,
  navigation,
  onNavigateBack,
  actions,
  titleLeading,
  titleTrailing,
  headerContent,
  overlap = false,
}: ScreenHeaderProps) {
  const insets = useSafeAreaInsets()
  const isShortWindow = useIsShortWindow()
  const backButton = navigation && <BackButton kind={navigation} onPress={onNavigateBack} />
  const hasNavigationBar = navigationTitle !== undefined

  return (
    <View
      className={`z-10 gap-3 bg-primary px-5 pb-4 ${overlap ? '' : 'rounded-b-xxl'}`}
      style={{ paddingTop: insets.top + 8 }}
    >
      {hasNavigationBar && (
        <NavigationBar title={navigationTitle} leading={backButton} actions={actions} />
      )}
      {title !== undefined && (
        <View className="min-h-11 flex-row items-center gap-3">
          {!hasNavigationBar && backButton}
          {titleLeading}
          <View className="flex-1 gap-0.5">
            {overline ? (
              <Text variant="overline" color="accent" numberOfLines={2} maxFontSizeMultiplier={1.3}>
                {overline}
              </Text>
            ) : null}
            <Text
              role="heading"
              variant={isShortWindow ? 'title2' : 'title1'}
              className="pb-0.5"
              color="onPrimary"
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}
            >
              {title}
              {titleItalic ? (
                <Text italic maxFontSizeMultiplier={1.3}>
                  {' '}
                  {titleItalic}
                </Text>
              ) : null}
            </Text>
            {subtitle ? (
              <Text variant="small" color="onPrimaryMuted" numberOfLines={2}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {titleTrailing}
          {!hasNavigationBar && actions ? <View className="flex-row gap-2">{actions}</View> : null}
        </View>
      )}
      {headerContent}
    </View>
  )
}
