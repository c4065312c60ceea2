import { Image } from 'expo-image'
import type { ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Text } from '@/components'

import bridalPortrait from '../../../assets/portraits/bridal.jpg'
import goldPortrait from '../../../assets/portraits/gold.jpg'
import redPortrait from '../../../assets/portraits/red.jpg'

// From this window height, the whole sign-in form fits under the large masthead.
const MIN_TALL_WINDOW_HEIGHT = 820
const TAGLINE = 'Your artistry, beautifully in order.'
// Leaves room for the submit button between the focused field and the keyboard.
const KEYBOARD_OFFSET = 120

type Props = { title: string; children: ReactNode }

export function AuthLayout({ title, children }: Props) {
  const insets = useSafeAreaInsets()
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT

  return (
    <View className="flex-1 bg-background">
      <View className="bg-primary" style={{ height: insets.top }} />
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom + 12 }}
      >
        {isTall ? <Masthead /> : <CompactMasthead />}
        <View className="gap-3 px-5 pt-5">
          <Text role="heading" variant="title2">
            {title}
          </Text>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </View>
  )
}

function Masthead() {
  return (
    <View className="items-center rounded-b-xxl bg-primary px-5 pb-6 pt-4">
      <View aria-hidden className="mb-4 flex-row items-end gap-2">
        <Portrait source={goldPortrait} width={96} aspectRatio={0.8} />
        <Portrait source={bridalPortrait} width={112} aspectRatio={0.74} />
        <Portrait source={redPortrait} width={96} aspectRatio={0.8} />
      </View>
      <Text variant="display" color="onPrimary" maxFontSizeMultiplier={1.2}>
        Brushbook
      </Text>
      <Text color="accent" className="mt-1.5 text-center">
        {TAGLINE}
      </Text>
    </View>
  )
}

function CompactMasthead() {
  return (
    <View className="flex-row items-center gap-4 rounded-b-xxl bg-primary px-5 pb-5 pt-2">
      <View aria-hidden>
        <Portrait source={bridalPortrait} width={52} aspectRatio={0.8} />
      </View>
      <View className="flex-1">
        <Text variant="title1" color="onPrimary" maxFontSizeMultiplier={1.4}>
          Brushbook
        </Text>
        <Text variant="label" color="accent">
          {TAGLINE}
        </Text>
      </View>
    </View>
  )
}

type PortraitProps = { source: number; width: number; aspectRatio: number }

function Portrait({ source, width, aspectRatio }: PortraitProps) {
  return (
    <View
      className="shrink overflow-hidden rounded-b-md"
      style={{
        width,
        aspectRatio,
        borderTopLeftRadius: width / 2,
        borderTopRightRadius: width / 2,
      }}
    >
      <Image source={source} alt="" className="h-full w-full" />
    </View>
  )
}
