import type { ReactNode } from 'react'
import { View } from 'react-native'
import { z } from 'zod'

import { FormTimeField, TimeField, useFormField } from '@/components'

import { MINUTES_PER_DAY } from './weeklyHours'

export const periodSchema = z
  .object({ start_min: z.number(), end_min: z.number() })
  .refine(({ start_min, end_min }) => end_min > start_min, {
    path: ['end_min'],
    error: 'End after the start',
  })

type Props = { name: string; trailing?: ReactNode }

/** The start and end of the `Period` at the form path `name`. */
export function PeriodFields({ name, trailing }: Props) {
  const end = useFormField<number>(`${name}.end_min`)

  return (
    <View className="flex-row items-start gap-2">
      <FormTimeField name={`${name}.start_min`} label="From" className="flex-1" />
      <TimeField
        label="To"
        className="flex-1"
        value={end.value}
        error={end.error}
        // As an end time, midnight is the end of the day.
        onChange={(minuteOfDay) => end.setValue(minuteOfDay === 0 ? MINUTES_PER_DAY : minuteOfDay)}
      />
      {trailing ? <View className="-mr-2 self-start pt-[30px]">{trailing}</View> : null}
    </View>
  )
}
