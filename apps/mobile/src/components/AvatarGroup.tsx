import { View } from 'react-native'

import { Avatar, type AvatarVariant } from './Avatar'
import { Text } from './Text'

type Props = { names: string[]; maxCount?: number; size?: number; variant?: AvatarVariant }

/** Highlights the first name. */
export function AvatarGroup({ names, maxCount = 6, size = 28, variant = 'tonal' }: Props) {
  const overflowCount = names.length - maxCount

  return (
    <View
      accessible
      role="img"
      aria-label={names.join(', ')}
      className="flex-row items-center gap-1"
    >
      {names.slice(0, maxCount).map((name, index) => (
        <Avatar key={index} name={name} size={size} variant={index === 0 ? 'accent' : variant} />
      ))}
      {overflowCount > 0 && (
        <Text
          variant="caption"
          weight="semibold"
          color={variant === 'inverse' ? 'onPrimaryMuted' : 'textSecondary'}
        >
          +{overflowCount}
        </Text>
      )}
    </View>
  )
}
