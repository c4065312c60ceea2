import { z } from 'zod'

import { useBusiness } from '@/api/business'
import { useExpenseEdits } from '@/api/expenses'
import { zExpense } from '@/api/generated/zod.gen'
import { useFormatters } from '@/formatting/useFormatters'

import { ExpenseForm } from './ExpenseForm'
import { changeKind, type ExpenseFormValues } from './expenseFormValues'

// The parameters come from a URL, so an invalid one is ignored.
const paramsSchema = z.object({
  booking_id: z.guid().nullable().catch(null),
  project_id: z.guid().nullable().catch(null),
  kind: zExpense.shape.kind.catch('other'),
})

type Props = { params: object }

export function NewExpenseScreen({ params }: Props) {
  const { booking_id, project_id, kind } = paramsSchema.parse(params)
  const { distance_unit, mileage_rate_cents } = useBusiness()
  const { createExpense } = useExpenseEdits()
  const emptyValues: ExpenseFormValues = {
    kind: 'other',
    description: '',
    date: useFormatters().getToday(),
    qty: '1',
    unit_cost_cents: null,
    markup_percent: null,
    // A booking's travel fee usually covers its trip, so the artist opts in there.
    is_billable: project_id !== null,
    receipt_media_id: null,
  }

  return (
    <ExpenseForm
      title="New expense"
      values={changeKind(emptyValues, kind, mileage_rate_cents)}
      distanceUnit={distance_unit}
      hasJob={booking_id !== null || project_id !== null}
      onSave={(body) => createExpense({ ...body, booking_id, project_id, distance_unit })}
    />
  )
}
