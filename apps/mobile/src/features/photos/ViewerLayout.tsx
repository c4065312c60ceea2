import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { BackButton, NavigationBar } from '@/components'

type Props = { title: string; actions?: ReactNode; footer: ReactNode; children: ReactNode }

/** A dark, full-screen frame around an image. */
export function ViewerLayout({ title, actions, footer, children }: Props) {
  const insets = useSafeAreaInsets()

  return (
    <View
      className="flex-1 gap-3 bg-text"
      style={{ paddingTop: insets.top + 8, paddingBottom: insets.bottom + 12 }}
    >
      <View className="px-5">
        <NavigationBar title={title} leading={<BackButton kind="close" />} actions={actions} />
      </View>
      {children}
      <View className="gap-3 px-5">{footer}</View>
    </View>
  )
}
