import { useFormik } from 'formik'
import { View } from 'react-native'
import { z } from 'zod'

import { useBlockedDateEdits } from '@/api/blockedDates'
import type { BlockedDate } from '@/api/generated'
import {
  Button,
  createValidator,
  DateField,
  FormDateField,
  FormSheet,
  FormSwitch,
  FormTextField,
} from '@/components'
import { useFormatters } from '@/formatting/useFormatters'
import { diffValues } from '@/offline/patches'

import { PeriodFields, periodSchema } from './PeriodFields'
import { DEFAULT_PERIOD } from './weeklyHours'

const formSchema = z
  .discriminatedUnion('isAllDay', [
    z.object({ isAllDay: z.literal(true) }),
    z.object({ isAllDay: z.literal(false), period: periodSchema }),
  ])
  .and(z.object({ date: z.string(), end_date: z.string() }))
  .refine(({ date, end_date }) => end_date >= date, {
    path: ['end_date'],
    error: 'End on or after the first day',
  })

function toFormValues(blockedDate: BlockedDate | null, today: string) {
  const date = blockedDate?.date ?? today
  return {
    date,
    end_date: blockedDate?.end_date ?? date,
    isAllDay: (blockedDate?.start_min ?? null) === null,
    period: {
      start_min: blockedDate?.start_min ?? DEFAULT_PERIOD.start_min,
      end_min: blockedDate?.end_min ?? DEFAULT_PERIOD.end_min,
    },
    reason: blockedDate?.reason ?? '',
  }
}

function toBody({ date, end_date, isAllDay, period, reason }: ReturnType<typeof toFormValues>) {
  return {
    date,
    end_date: end_date === date ? null : end_date,
    start_min: isAllDay ? null : period.start_min,
    end_min: isAllDay ? null : period.end_min,
    reason: reason.trim(),
  }
}

type Props = { blockedDate: BlockedDate | null; visible: boolean; onClose: () => void }

export function TimeOffSheet({ blockedDate, visible, onClose }: Props) {
  const { createBlockedDate, updateBlockedDate, deleteBlockedDate } = useBlockedDateEdits()
  const today = useFormatters().getToday()
  const initialValues = toFormValues(blockedDate, today)
  const formik = useFormik({
    initialValues,
    validate: createValidator(formSchema),
    onSubmit(values) {
      const body = toBody(values)
      if (blockedDate) updateBlockedDate(blockedDate, diffValues(toBody(initialValues), body))
      else createBlockedDate(body)
      onClose()
    },
  })
  const { values } = formik

  function changeFirstDay(date: string) {
    const isRangeKept = values.end_date !== values.date && values.end_date > date
    void formik.setValues({ ...values, date, end_date: isRangeKept ? values.end_date : date })
  }

  return (
    <FormSheet
      title="Time off"
      formik={formik}
      visible={visible}
      onClose={onClose}
      secondaryAction={
        blockedDate && (
          <Button
            variant="destructive"
            label="Remove time off"
            onPress={() => {
              deleteBlockedDate(blockedDate)
              onClose()
            }}
          />
        )
      }
    >
      <View className="flex-row gap-2">
        <DateField
          label="First day"
          className="flex-1"
          minDate={today}
          value={values.date}
          onChange={changeFirstDay}
        />
        <FormDateField name="end_date" label="Last day" className="flex-1" minDate={values.date} />
      </View>
      <FormSwitch name="isAllDay" label="All day" subtitle="Bookings you already have stay." />
      {!values.isAllDay && <PeriodFields name="period" />}
      <FormTextField name="reason" label="Reason" placeholder="Only you see this" maxLength={200} />
    </FormSheet>
  )
}
