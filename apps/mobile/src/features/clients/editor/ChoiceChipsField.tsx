import { useState } from 'react'
import { View } from 'react-native'

import { Chip, Field, useFormField } from '@/components'

type Props = { name: string; label: string; choices: string[] }

/** One optional choice for a text field. An imported value outside `choices` is offered too. */
export function ChoiceChipsField({ name, label, choices }: Props) {
  const field = useFormField<string>(name)
  const [initialValue] = useState(field.value)
  const options = [...new Set([...choices, initialValue])].filter(Boolean)

  return (
    <Field label={label} error={field.error}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={option}
            selected={option === field.value}
            onPress={() => field.setValue(option === field.value ? '' : option)}
          />
        ))}
      </View>
    </Field>
  )
}
