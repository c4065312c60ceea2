import { View } from 'react-native'

import { colors, tones, type Tone } from '@/theme'

import { Icon, type IconName } from './Icon'
import { Text } from './Text'

type Props = { label: string; tone?: Tone; icon?: IconName; className?: string }

export function Badge({ label, tone = 'neutral', icon, className = '' }: Props) {
  const { foreground, background } = tones[tone]

  return (
    <View
      className={`min-h-6 max-w-full shrink flex-row items-center gap-1 rounded-full px-2.5 ${className}`}
      style={{ backgroundColor: colors[background] }}
    >
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text
        variant="caption"
        weight="semibold"
        color={foreground}
        numberOfLines={1}
        className="shrink"
      >
        {label}
      </Text>
    </View>
  )
}
