import { View } from 'react-native'

import { colors, tones, type Tone } from '@/theme'

import { Icon, type IconName } from './Icon'
import { Link } from './Link'
import { Text, useTextScale } from './Text'

// Text that would be narrower than this, at a text scale of 1, moves `action` to its own line.
const MIN_TEXT_WIDTH = 160

export const toneIcons: Record<Tone, IconName> = {
  success: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'warning',
  info: 'information-circle',
  neutral: 'information-circle',
  brand: 'sparkles',
  accent: 'sparkles',
}

type Props = {
  tone?: Tone
  title?: string
  message?: string
  icon?: IconName
  action?: { label: string; onPress: () => void }
  className?: string
}

/** A compact inline notice: the bold title runs into the message. */
export function Alert({
  tone = 'danger',
  title,
  message,
  icon = toneIcons[tone],
  action,
  className = '',
}: Props) {
  const { foreground, background } = tones[tone]
  const textScale = useTextScale()

  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      className={`min-h-9 flex-row items-center gap-2 rounded-md px-3 py-2 ${className}`}
      style={{ backgroundColor: colors[background] }}
    >
      <Icon name={icon} size={16} color={foreground} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <Text
          variant="small"
          color={foreground}
          className="shrink grow"
          style={{ flexBasis: MIN_TEXT_WIDTH * textScale }}
        >
          {title ? <Text weight="semibold">{title}</Text> : null}
          {title && message ? ' ' : null}
          {message}
        </Text>
        {action && <Link {...action} color={foreground} className="-my-2" />}
      </View>
    </View>
  )
}
