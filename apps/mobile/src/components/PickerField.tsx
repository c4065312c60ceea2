import { Pressable, useWindowDimensions, View } from 'react-native'

import { Field, getFrameClassName, type FieldProps } from './Field'
import { Icon, type IconName } from './Icon'
import { IconButton } from './IconButton'
import { Text } from './Text'

// Above this scale, a date or time in a half-width field needs the width of its icon.
const MAX_FONT_SCALE_WITH_ICON = 1.15

export type PickerFieldProps = FieldProps & {
  placeholder?: string
  disabled?: boolean
  /** Shows a clear button while the field has a value. */
  onClear?: () => void
  /** Replaces `label` for screen readers, where several fields share one label. */
  accessibilityLabel?: string
  testID?: string
}

type Props = PickerFieldProps & {
  valueText: string | undefined
  icon?: IconName
  onPress: () => void
}

/** A field that shows a value and opens a picker for it. */
export function PickerField({
  valueText,
  placeholder = 'Choose',
  icon = 'chevron-down',
  disabled = false,
  onPress,
  onClear,
  accessibilityLabel,
  testID,
  ...field
}: Props) {
  const label = accessibilityLabel ?? field.label
  const { fontScale } = useWindowDimensions()
  const showsIcon = icon === 'chevron-down' || fontScale <= MAX_FONT_SCALE_WITH_ICON
  const isClearable = onClear && valueText && !disabled

  return (
    <Field {...field}>
      <View className="justify-center">
        <Pressable
          role="button"
          aria-label={`${label}, ${valueText ?? placeholder}`}
          disabled={disabled}
          testID={testID}
          onPress={onPress}
          className={`${getFrameClassName({ hasError: Boolean(field.error), isDisabled: disabled })} active:opacity-70`}
        >
          <Text
            variant="input"
            color={valueText ? 'text' : 'textDisabled'}
            numberOfLines={2}
            className="my-1 flex-1"
          >
            {valueText ?? placeholder}
          </Text>
          {isClearable ? (
            <View className="w-6" />
          ) : (
            showsIcon && <Icon name={icon} size={18} color="textSecondary" />
          )}
        </Pressable>
        {isClearable ? (
          <View className="absolute right-1">
            <IconButton icon="close" label={`Clear ${label}`} onPress={onClear} />
          </View>
        ) : null}
      </View>
    </Field>
  )
}
