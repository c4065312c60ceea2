import { useState, type ReactNode, type Ref } from 'react'
import { TextInput, View, type TextInputProps } from 'react-native'

import { colors, typeScale } from '@/theme'

import { Field, getFrameClassName, type FieldProps } from './Field'
import { IconButton } from './IconButton'
import { Text } from './Text'

export type TextFieldProps = FieldProps &
  TextInputProps & { prefix?: string; suffix?: string; trailing?: ReactNode; ref?: Ref<TextInput> }

export function TextField({
  label,
  hint,
  error,
  className,
  prefix,
  suffix,
  trailing,
  secureTextEntry,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false)
  const [isRevealed, setIsRevealed] = useState(false)
  const isDisabled = inputProps.editable === false

  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <View className={getFrameClassName({ hasError: Boolean(error), isFocused, isDisabled })}>
        {prefix ? (
          <Text variant="input" color="textSecondary">
            {prefix}
          </Text>
        ) : null}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textDisabled}
          selectionColor={colors.blush}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={1.8}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          {...inputProps}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true)
            onFocus?.(event)
          }}
          onBlur={(event) => {
            setIsFocused(false)
            onBlur?.(event)
          }}
          className={`min-w-0 flex-1 px-0 text-text ${inputProps.multiline ? 'min-h-28 py-3' : 'min-h-12 py-0'}`}
          style={[typeScale.input, style]}
        />
        {suffix ? (
          <Text variant="input" color="textSecondary">
            {suffix}
          </Text>
        ) : null}
        {trailing}
        {secureTextEntry && (
          <View className="-mr-3">
            <IconButton
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              label={isRevealed ? 'Hide characters' : 'Show characters'}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </View>
        )}
      </View>
    </Field>
  )
}
