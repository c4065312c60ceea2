import type { ReactNode } from 'react'
import { View } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

const VERTICAL_PADDING = 12

type Props = { children: ReactNode }

/** Stays above the keyboard and the home indicator. */
export function StickyFooter({ children }: Props) {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, VERTICAL_PADDING)

  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - VERTICAL_PADDING }}>
      <View
        className="gap-2 border-t border-border bg-surface px-5"
        style={{ paddingTop: VERTICAL_PADDING, paddingBottom }}
      >
        {children}
      </View>
    </KeyboardStickyView>
  )
}
