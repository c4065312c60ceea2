import { View } from 'react-native'

import { colors, radii, tones, type Tone } from '@/theme'

import { Icon, type IconName } from './Icon'

type Props = { icon: IconName; tone?: Tone; size?: number; round?: boolean }

export function IconTile({ icon, tone = 'accent', size = 36, round = false }: Props) {
  const { foreground, background } = tones[tone]

  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: round ? radii.full : radii.md,
        backgroundColor: colors[background],
      }}
    >
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  )
}
