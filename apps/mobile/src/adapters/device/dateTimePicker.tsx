import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { Platform } from 'react-native'

import { colors } from '@/theme'

import type { DateTimePicker, DateTimePickerProps } from '../types'

function InlinePicker({ label, onChange, ...props }: DateTimePickerProps) {
  return (
    <NativePicker
      {...props}
      accessibilityLabel={label}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      accentColor={colors.primary}
      themeVariant="light"
      // The picker has a fixed width, so it does not stretch.
      style={{ alignSelf: 'center' }}
      onValueChange={(_event, value) => onChange(value)}
    />
  )
}

function openDialog({ mode, value, minimumDate, maximumDate, onChange }: DateTimePickerProps) {
  DateTimePickerAndroid.open({
    mode,
    value,
    minimumDate,
    maximumDate,
    onValueChange: (_event, selectedValue) => onChange(selectedValue),
  })
}

export const dateTimePicker: DateTimePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', open: openDialog }
    : { presentation: 'inline', Picker: InlinePicker }
