import { useState } from 'react'

import { Button } from './Button'
import type { Option, OptionValue } from './Option'
import { PickerField, type PickerFieldProps } from './PickerField'
import { SelectSheet } from './SelectSheet'

export type SelectProps<Value extends OptionValue> = PickerFieldProps & {
  options: readonly Option<Value>[]
  value: Value | null | undefined
  onChange: (value: Value) => void
  /** A button under the options, for creating one that is missing. */
  createAction?: { label: string; onPress: () => void }
}

export function Select<Value extends OptionValue>({
  options,
  value,
  onChange,
  createAction,
  ...field
}: SelectProps<Value>) {
  const [isOpen, setIsOpen] = useState(false)

  return (
    <>
      <PickerField
        {...field}
        valueText={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={field.label}
        options={options}
        value={value}
        onChange={onChange}
        footer={
          createAction && (
            <Button
              variant="outline"
              icon="add"
              label={createAction.label}
              onPress={() => {
                setIsOpen(false)
                createAction.onPress()
              }}
            />
          )
        }
      />
    </>
  )
}
