import { useFormik } from 'formik'
import { z } from 'zod'

import { useExtraHoursEdits } from '@/api/extraHours'
import type { ExtraHours } from '@/api/generated'
import { Button, createValidator, FormDateField, FormSheet } from '@/components'
import { useFormatters } from '@/formatting/useFormatters'
import { diffValues } from '@/offline/patches'

import { PeriodFields, periodSchema } from './PeriodFields'
import { DEFAULT_PERIOD } from './weeklyHours'

const formSchema = z.object({ period: periodSchema })

type Props = { extraHours: ExtraHours | null; visible: boolean; onClose: () => void }

export function ExtraHoursSheet({ extraHours, visible, onClose }: Props) {
  const { createExtraHours, updateExtraHours, deleteExtraHours } = useExtraHoursEdits()
  const today = useFormatters().getToday()
  const { date, start_min, end_min } = extraHours ?? { date: today, ...DEFAULT_PERIOD }
  const formik = useFormik({
    initialValues: { date, period: { start_min, end_min } },
    validate: createValidator(formSchema),
    onSubmit(values) {
      const body = { date: values.date, ...values.period }
      if (extraHours) updateExtraHours(extraHours, diffValues({ date, start_min, end_min }, body))
      else createExtraHours(body)
      onClose()
    },
  })

  return (
    <FormSheet
      title="Extra hours"
      formik={formik}
      visible={visible}
      onClose={onClose}
      secondaryAction={
        extraHours && (
          <Button
            variant="destructive"
            label="Remove extra hours"
            onPress={() => {
              deleteExtraHours(extraHours)
              onClose()
            }}
          />
        )
      }
    >
      <FormDateField name="date" label="Date" minDate={today} />
      <PeriodFields name="period" />
    </FormSheet>
  )
}
