import Ionicons from '@expo/vector-icons/Ionicons'

import { colors, type ColorName } from '@/theme'

export type IconName = keyof typeof Ionicons.glyphMap

type Props = { name: IconName; size?: number; color?: ColorName }

/** Decorative: the adjacent text or the enclosing control carries the accessibility label. */
export function Icon({ name, size = 20, color = 'text' }: Props) {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />
}
