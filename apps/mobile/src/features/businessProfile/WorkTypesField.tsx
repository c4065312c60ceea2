import { View } from 'react-native'

import type { Business } from '@/api/generated'
import { Chip, Field, useFormField, type Option } from '@/components'

export type WorkType = Business['work_types'][number]

export const WORK_TYPE_OPTIONS: Option<WorkType>[] = [
  { value: 'bridal', label: 'Bridal', icon: 'heart-outline' },
  { value: 'freelance', label: 'Freelance', icon: 'sparkles-outline' },
  { value: 'mobile', label: 'Mobile', icon: 'car-outline' },
  { value: 'editorial', label: 'Editorial', icon: 'camera-outline' },
  { value: 'special_effects', label: 'Special effects', icon: 'film-outline' },
]

export function WorkTypesField() {
  const { value: workTypes, setValue } = useFormField<WorkType[]>('work_types')

  function toggleWorkType(workType: WorkType) {
    const others = workTypes.filter((candidate) => candidate !== workType)
    setValue(workTypes.includes(workType) ? others : [...others, workType])
  }

  return (
    <Field label="Which kinds of work do you do?">
      <View className="flex-row flex-wrap gap-2 py-1">
        {WORK_TYPE_OPTIONS.map(({ value, label, icon }) => (
          <Chip
            key={value}
            label={label}
            icon={icon}
            selected={workTypes.includes(value)}
            onPress={() => toggleWorkType(value)}
          />
        ))}
      </View>
    </Field>
  )
}
