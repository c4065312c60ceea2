import { Image } from 'expo-image'
import type { ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Text } from '@/components'

import bridalPortrait from '../../../assets/portraits/bridal.jpg'
import goldPortrait from '../../../assets/portraits/gold.jpg'
import redPortrait from '../../../assets/portraits/red.jpg'

const MIN_TALL_WINDOW_HEIGHT = 740
// Leaves room for the submit button between the focused field and the keyboard.
const KEYBOARD_OFFSET = 120

type Props = { title: string; children: ReactNode }

export function AuthLayout({ title, children }: Props) {
  const insets = useSafeAreaInsets()
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT
  const portraitWidth = isTall ? 124 : 72

  return (
    <View className="flex-1 bg-background">
      <View className="bg-primary" style={{ height: insets.top }} />
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom + 12 }}
      >
        <View className="items-center rounded-b-xxl bg-primary px-5 pb-6 pt-4">
          <View aria-hidden className="mb-4 flex-row items-end gap-2">
            <Portrait source={goldPortrait} width={portraitWidth * 0.85} aspectRatio={0.8} />
            <Portrait source={bridalPortrait} width={portraitWidth} aspectRatio={0.74} />
            <Portrait source={redPortrait} width={portraitWidth * 0.85} aspectRatio={0.8} />
          </View>
          <Text variant="display" color="onPrimary" maxFontSizeMultiplier={1.2}>
            Brushbook
          </Text>
          <Text color="accent" className="mt-1.5 text-center">
            Your artistry, beautifully in order.
          </Text>
        </View>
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
