import { Pressable, TextInput, View } from 'react-native'

import { colors, typeScale } from '@/theme'

import { Icon } from './Icon'
import { Text } from './Text'

const FRAME_CLASS_NAME = 'min-h-11 flex-row items-center gap-2 rounded-full pl-4'

const VARIANTS = {
  regular: {
    className: 'border border-borderStrong bg-surface',
    color: 'text',
    mutedColor: 'textSecondary',
  },
  inverse: { className: 'bg-primaryDark', color: 'onPrimary', mutedColor: 'onPrimaryMuted' },
} as const

type Props = {
  value: string
  onChangeText: (text: string) => void
  placeholder: string
  variant?: keyof typeof VARIANTS
  autoFocus?: boolean
}

export function SearchField({ variant = 'regular', ...inputProps }: Props) {
  const { className, color, mutedColor } = VARIANTS[variant]

  return (
    <View className={`${FRAME_CLASS_NAME} ${className}`}>
      <Icon name="search-outline" size={18} color={mutedColor} />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={200}
        maxFontSizeMultiplier={1.4}
        placeholderTextColor={colors[mutedColor]}
        selectionColor={colors.accent}
        className="min-h-11 min-w-0 flex-1 p-0"
        style={{ ...typeScale.input, color: colors[color] }}
      />
      {inputProps.value !== '' && (
        <Pressable
          role="button"
          aria-label="Clear search"
          onPress={() => inputProps.onChangeText('')}
          className="h-11 w-11 items-center justify-center active:opacity-60"
        >
          <Icon name="close-circle" size={18} color={mutedColor} />
        </Pressable>
      )}
    </View>
  )
}

type SearchButtonProps = Pick<Props, 'placeholder' | 'variant'> & { onPress: () => void }

/** Looks like a SearchField and opens a search screen. */
export function SearchButton({ placeholder, variant = 'regular', onPress }: SearchButtonProps) {
  const { className, mutedColor } = VARIANTS[variant]

  return (
    <Pressable
      role="button"
      aria-label={placeholder}
      onPress={onPress}
      className={`${FRAME_CLASS_NAME} ${className} pr-4 active:opacity-70`}
    >
      <Icon name="search-outline" size={18} color={mutedColor} />
      <Text color={mutedColor} numberOfLines={1} className="flex-1">
        {placeholder}
      </Text>
    </Pressable>
  )
}
