import { ActivityIndicator, Pressable } from 'react-native'

import { colors } from '@/theme'

import { buttonVariants, type ButtonVariant } from './buttonVariants'
import { playImpactHaptic } from './haptics'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

type Props = {
  label: string
  onPress: () => void
  variant?: ButtonVariant
  size?: 'regular' | 'small'
  icon?: IconName
  trailingIcon?: IconName
  loading?: boolean
  disabled?: boolean
  accessibilityLabel?: string
  className?: string
  testID?: string
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  trailingIcon,
  loading = false,
  disabled = false,
  accessibilityLabel,
  className = '',
  testID,
}: Props) {
  const { className: variantClassName, color } = buttonVariants[variant]
  const sizeClassName = size === 'small' ? 'min-h-11 px-4' : 'min-h-[52px] px-5'

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={loading}
      disabled={disabled || loading}
      testID={testID}
      onPress={() => {
        playImpactHaptic()
        onPress()
      }}
      className={`flex-row items-center justify-center gap-2 rounded-full py-1.5 ${sizeClassName} ${variantClassName} ${disabled ? 'opacity-40' : ''} ${className}`}
    >
      {loading && <ActivityIndicator aria-hidden size="small" color={colors[color]} />}
      {icon && !loading && <Icon name={icon} size={size === 'small' ? 18 : 20} color={color} />}
      <Text
        variant={size === 'small' ? 'label' : 'button'}
        weight="semibold"
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Pressable>
  )
}
