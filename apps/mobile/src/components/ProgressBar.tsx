import { View } from 'react-native'

import { colors, type ColorName } from '@/theme'

type Props = {
  /** From 0 to 1. */
  progress: number
  label: string
  color?: ColorName
  /** Draws this many separate steps in place of a continuous bar. */
  segmentCount?: number
  className?: string
}

export function ProgressBar({
  progress,
  label,
  color = 'primary',
  segmentCount,
  className = '',
}: Props) {
  const fraction = Math.min(1, Math.max(0, progress || 0))

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      className={className}
    >
      {segmentCount ? (
        <View className="flex-row gap-1">
          {Array.from({ length: segmentCount }, (_, index) => (
            <View
              key={index}
              className="h-1 min-w-4 grow rounded-full"
              style={{
                backgroundColor:
                  index < Math.round(fraction * segmentCount) ? colors[color] : colors.hatchLine,
              }}
            />
          ))}
        </View>
      ) : (
        <View className="h-2 overflow-hidden rounded-full bg-border">
          <View
            className="h-2 rounded-full"
            style={{ width: `${fraction * 100}%`, backgroundColor: colors[color] }}
          />
        </View>
      )}
    </View>
  )
}
