import { Pressable, View } from 'react-native'

import { ControlLabel } from './ControlLabel'
import { Field, type FieldProps } from './Field'
import { playSelectionHaptic } from './haptics'
import { Icon } from './Icon'
import { ListCard } from './ListCard'
import type { Option, OptionValue } from './Option'

export type RadioGroupProps<Value extends OptionValue> = Partial<FieldProps> & {
  options: readonly Option<Value>[]
  value: Value | null | undefined
  onChange: (value: Value) => void
}

export function RadioGroup<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...field
}: RadioGroupProps<Value>) {
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label}>
        <ListCard>
          {options.map((option) => (
            <RadioRow
              key={option.value}
              option={option}
              selected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </ListCard>
      </View>
    </Field>
  )
}

type RadioRowProps = { option: Option<OptionValue>; selected: boolean; onPress: () => void }

export function RadioRow({ option, selected, onPress }: RadioRowProps) {
  return (
    <Pressable
      role="radio"
      aria-checked={selected}
      onPress={() => {
        playSelectionHaptic()
        onPress()
      }}
      className="min-h-[52px] flex-row items-center gap-3 py-2 active:opacity-60"
    >
      <Icon
        name={selected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={selected ? 'primary' : 'borderStrong'}
      />
      <ControlLabel label={option.label} subtitle={option.subtitle} />
      {option.icon && <Icon name={option.icon} color="textSecondary" />}
    </Pressable>
  )
}
