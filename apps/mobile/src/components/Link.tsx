import { Pressable } from 'react-native'

import type { ColorName } from '@/theme'

import { Icon, type IconName } from './Icon'
import { Text } from './Text'

type Props = {
  label: string
  onPress: () => void
  icon?: IconName
  color?: ColorName
  disabled?: boolean
  accessibilityLabel?: string
  className?: string
}

export function Link({
  label,
  onPress,
  icon,
  color = 'primary',
  disabled = false,
  accessibilityLabel,
  className = '',
}: Props) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      disabled={disabled}
      onPress={onPress}
      hitSlop={{ left: 12, right: 12 }}
      className={`min-h-11 flex-row items-center gap-2 active:opacity-60 ${disabled ? 'opacity-40' : ''} ${className}`}
    >
      {icon && <Icon name={icon} color={color} />}
      <Text variant="label" weight="semibold" color={color} className="shrink">
        {label}
      </Text>
    </Pressable>
  )
}
