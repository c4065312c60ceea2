import { Pressable } from 'react-native'

import { buttonVariants, type ButtonVariant } from './buttonVariants'
import { playImpactHaptic } from './haptics'
import { Icon, type IconName } from './Icon'

type Props = {
  icon: IconName
  label: string
  onPress: () => void
  variant?: ButtonVariant
  /** `large` matches the height of a regular Button. */
  size?: 'regular' | 'large'
  disabled?: boolean
  testID?: string
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'ghost',
  size = 'regular',
  disabled = false,
  testID,
}: Props) {
  const { className, color } = buttonVariants[variant]
  const sizeClassName = size === 'large' ? 'h-[52px] w-[52px]' : 'h-11 w-11'

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      testID={testID}
      onPress={() => {
        playImpactHaptic()
        onPress()
      }}
      className={`items-center justify-center rounded-full ${sizeClassName} ${className} ${disabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} size={22} color={color} />
    </Pressable>
  )
}
