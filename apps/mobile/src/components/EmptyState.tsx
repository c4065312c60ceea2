import type { ComponentProps, ReactNode } from 'react'
import { View } from 'react-native'

import { Button } from './Button'
import { Illustration, type Motif } from './Illustration'
import { Text } from './Text'
import { useIsShortWindow } from './useIsShortWindow'

const SIZES = {
  compact: {
    className: 'py-4',
    illustrationSize: 104,
    titleVariant: 'title3',
    titleClassName: 'mt-1',
  },
  short: {
    className: 'grow py-2',
    illustrationSize: 104,
    titleVariant: 'title2',
    titleClassName: 'mt-1',
  },
  tall: {
    className: 'grow py-8',
    illustrationSize: 180,
    titleVariant: 'title1',
    titleClassName: 'mt-4',
  },
} as const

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
  const screenSize = useIsShortWindow() ? SIZES.short : SIZES.tall
  const size = compact ? SIZES.compact : screenSize

  return (
    <View className={`items-center justify-center gap-2 px-4 ${size.className}`}>
      <Illustration motif={motif} size={size.illustrationSize} />
      <Text
        role="heading"
        variant={size.titleVariant}
        className={`text-center ${size.titleClassName}`}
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
