import { useEffect } from 'react'
import { View, type DimensionValue } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'

import { colors, radii } from '@/theme'

import { Card } from './Card'
import { ListCard } from './ListCard'

const loadingProps = { accessible: true, role: 'progressbar', 'aria-label': 'Loading' } as const

type Props = { width?: DimensionValue; height?: number; radius?: number }

export function Skeleton({ width = '100%', height = 14, radius = radii.sm }: Props) {
  const opacity = useSharedValue(1)
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true))
  }, [opacity])

  return (
    <Animated.View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.border }, pulseStyle]}
    />
  )
}

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }) {
  return (
    <View {...loadingProps}>
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="h-[60px] flex-row items-center gap-3">
            <Skeleton width={36} height={36} radius={radii.md} />
            <View className="flex-1 gap-2">
              <Skeleton width={index % 2 ? '45%' : '60%'} />
              <Skeleton width={index % 2 ? '70%' : '35%'} height={10} />
            </View>
          </View>
        ))}
      </ListCard>
    </View>
  )
}

export function CardSkeleton() {
  return (
    <View {...loadingProps}>
      <Card className="gap-3">
        <Skeleton width="30%" height={10} />
        <Skeleton width="60%" height={24} />
        <Skeleton width="85%" />
        <Skeleton width="50%" />
      </Card>
    </View>
  )
}

export function FormSkeleton({ fieldCount = 4 }: { fieldCount?: number }) {
  return (
    <View {...loadingProps} className="gap-4">
      {Array.from({ length: fieldCount }, (_, index) => (
        <View key={index} className="gap-2">
          <Skeleton width="25%" height={12} />
          <Skeleton height={52} radius={radii.md} />
        </View>
      ))}
    </View>
  )
}
