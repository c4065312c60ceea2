import { Image, type ImageSource } from 'expo-image'
import { StyleSheet, View } from 'react-native'

import { colors } from '@/theme'

import { Text } from './Text'

const VARIANTS = {
  tonal: { background: 'primarySoft', foreground: 'primary' },
  accent: { background: 'accent', foreground: 'primaryDark' },
  inverse: { background: 'primaryRaised', foreground: 'onPrimary' },
} as const

export type AvatarVariant = keyof typeof VARIANTS

type Props = {
  name: string
  source?: ImageSource | null
  size?: number
  variant?: AvatarVariant
  hasRing?: boolean
}

function getInitials(name: string): string {
  const [firstWord = '', ...otherWords] = name.trim().split(/\s+/)
  return [firstWord, otherWords.at(-1) ?? '']
    .map((word) => Array.from(word)[0] ?? '')
    .join('')
    .toUpperCase()
}

export function Avatar({ name, source, size = 40, variant = 'tonal', hasRing = false }: Props) {
  const { background, foreground } = VARIANTS[variant]
  const fontSize = Math.max(11, Math.round(size * 0.34))

  return (
    <View
      aria-hidden
      className={hasRing ? 'rounded-full border-[1.5px] border-accent p-[3px]' : ''}
    >
      <View
        className="items-center justify-center overflow-hidden rounded-full"
        style={{ width: size, height: size, backgroundColor: colors[background] }}
      >
        <Text
          weight="semibold"
          color={foreground}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.3 }}
        >
          {getInitials(name)}
        </Text>
        {source && (
          <Image
            source={source}
            accessibilityLabel=""
            cachePolicy="memory"
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </View>
  )
}
