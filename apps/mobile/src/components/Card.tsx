import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import { cardShadow } from '@/theme'

type Props = {
  children: ReactNode
  padded?: boolean
  onPress?: () => void
  accessibilityLabel?: string
  className?: string
  testID?: string
}

export function Card({
  children,
  padded = true,
  onPress,
  accessibilityLabel,
  className = '',
  testID,
}: Props) {
  const cardClassName = `overflow-hidden rounded-xl border border-border bg-surface ${padded ? 'p-4' : ''} ${className}`

  if (!onPress) {
    return (
      <View testID={testID} className={cardClassName} style={cardShadow}>
        {children}
      </View>
    )
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      testID={testID}
      onPress={onPress}
      className={`${cardClassName} active:opacity-70`}
      style={cardShadow}
    >
      {children}
    </Pressable>
  )
}
