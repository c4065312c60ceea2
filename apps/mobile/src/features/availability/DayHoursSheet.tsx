import { useFormik } from 'formik'
import { View } from 'react-native'
import { z } from 'zod'

import { Chip, createValidator, Field, FormSheet, FormSwitch, IconButton, Link } from '@/components'

import { PeriodFields, periodSchema } from './PeriodFields'
import {
  DEFAULT_PERIOD,
  listWeekdays,
  mergePeriods,
  suggestNextPeriod,
  type Period,
  type Weekday,
} from './weeklyHours'

const formSchema = z.discriminatedUnion('isOpen', [
  z.object({ isOpen: z.literal(true), periods: z.array(periodSchema) }),
  z.object({ isOpen: z.literal(false) }),
])

type Props = {
  day: Weekday & { periods: Period[] }
  visible: boolean
  onSave: (weekdays: number[], periods: Period[]) => void
  onClose: () => void
}

export function DayHoursSheet({ day, visible, onSave, onClose }: Props) {
  const formik = useFormik({
    initialValues: {
      // A closed day is tapped in order to open it.
      isOpen: true,
      periods: day.periods.length > 0 ? day.periods : [DEFAULT_PERIOD],
      copyWeekdays: [] as number[],
    },
    validate: createValidator(formSchema),
    onSubmit({ isOpen, periods, copyWeekdays }) {
      onSave([day.weekday, ...copyWeekdays], isOpen ? mergePeriods(periods) : [])
      onClose()
    },
  })
  const { isOpen, periods, copyWeekdays } = formik.values
  const otherDays = listWeekdays().filter(({ weekday }) => weekday !== day.weekday)

  function setPeriods(nextPeriods: Period[]) {
    void formik.setFieldValue('periods', nextPeriods)
  }

  function toggleCopyWeekday(weekday: number) {
    const others = copyWeekdays.filter((candidate) => candidate !== weekday)
    void formik.setFieldValue(
      'copyWeekdays',
      copyWeekdays.includes(weekday) ? others : [...others, weekday],
    )
  }

  return (
    <FormSheet title={day.name} formik={formik} visible={visible} onClose={onClose}>
      <FormSwitch name="isOpen" label="Open for bookings" />
      {isOpen && (
        <>
          {periods.map((period, index) => (
            <PeriodFields
              key={index}
              name={`periods.${index}`}
              trailing={
                periods.length > 1 && (
                  <IconButton
                    icon="trash-outline"
                    label={`Remove window ${index + 1}`}
                    onPress={() => setPeriods(periods.filter((other) => other !== period))}
                  />
                )
              }
            />
          ))}
          <Link
            icon="add-circle-outline"
            label="Add another window"
            onPress={() => setPeriods([...periods, suggestNextPeriod(periods)])}
          />
        </>
      )}
      <Field label="Copy to other days">
        <View className="flex-row flex-wrap justify-between gap-y-2 py-1">
          {otherDays.map(({ weekday, name }) => (
            <Chip
              key={weekday}
              label={name.slice(0, 2)}
              accessibilityLabel={name}
              selected={copyWeekdays.includes(weekday)}
              onPress={() => toggleCopyWeekday(weekday)}
            />
          ))}
        </View>
      </Field>
    </FormSheet>
  )
}
