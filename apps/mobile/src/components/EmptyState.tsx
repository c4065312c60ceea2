import type { ComponentProps, ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'

import { Button } from './Button'
import { Illustration, type Motif } from './Illustration'
import { Text } from './Text'

const MIN_TALL_WINDOW_HEIGHT = 700

type Props = {
  motif?: Motif
  title: string
  message?: string
  action?: ComponentProps<typeof Button>
  /** For a section or a card, as opposed to a whole screen. */
  compact?: boolean
  children?: ReactNode
}

export function EmptyState({
  motif = 'document',
  title,
  message,
  action,
  compact = false,
  children,
}: Props) {
  const { height: windowHeight } = useWindowDimensions()
  const isIllustrationSmall = compact || windowHeight < MIN_TALL_WINDOW_HEIGHT

  return (
    <View className={`items-center justify-center gap-2 px-4 ${compact ? 'py-4' : 'grow py-8'}`}>
      <Illustration motif={motif} size={isIllustrationSmall ? 104 : 180} />
      <Text
        role="heading"
        variant={compact ? 'title3' : 'title1'}
        className={`text-center ${compact ? 'mt-1' : 'mt-4'}`}
      >
        {title}
      </Text>
      {message ? (
        <Text
          variant={compact ? 'label' : 'body'}
          color="textSecondary"
          className="max-w-[300px] text-center"
        >
          {message}
        </Text>
      ) : null}
      {action && (
        <Button
          size={compact ? 'small' : 'regular'}
          className={compact ? 'mt-2' : 'mt-4 min-w-[180px]'}
          {...action}
        />
      )}
      {children}
    </View>
  )
}
