import { useFormikContext } from 'formik'
import { View } from 'react-native'

import { useBusiness } from '@/api/business'
import type { Expense } from '@/api/generated'
import { zExpense } from '@/api/generated/zod.gen'
import {
  Card,
  Chip,
  FormDecimalField,
  FormMoneyField,
  FormNumberField,
  FormSwitch,
  ListCard,
  SummaryRow,
} from '@/components'
import { useFormatters } from '@/formatting/useFormatters'

import { calculateCost, calculatePrice } from './expenseAmounts'
import {
  changeKind,
  expenseFormSchema,
  hasQuantity,
  type ExpenseFormValues,
} from './expenseFormValues'
import { DISTANCE_UNIT_NAMES, EXPENSE_KINDS } from './expenseText'

const pricingSchema = expenseFormSchema.pick({
  qty: true,
  unit_cost_cents: true,
  markup_percent: true,
})

export function KindField() {
  const { mileage_rate_cents } = useBusiness()
  const { values, setValues } = useFormikContext<ExpenseFormValues>()

  return (
    <View role="radiogroup" aria-label="Kind of expense" className="flex-row flex-wrap gap-2">
      {zExpense.shape.kind.options.map((kind) => (
        <Chip
          key={kind}
          role="radio"
          {...EXPENSE_KINDS[kind]}
          selected={kind === values.kind}
          onPress={() => void setValues(changeKind(values, kind, mileage_rate_cents))}
        />
      ))}
    </View>
  )
}

export function CostFields({ distanceUnit }: { distanceUnit: Expense['distance_unit'] }) {
  const { moneyFormat } = useFormatters()
  const { kind, qty } = useFormikContext<ExpenseFormValues>().values
  const isMileage = kind === 'mileage'

  if (!hasQuantity(kind) && qty === '1') {
    return <FormMoneyField name="unit_cost_cents" label="Amount" moneyFormat={moneyFormat} />
  }
  return (
    // The key discards the text typed for a distance when the field becomes a quantity.
    <View key={String(isMileage)} className="flex-row gap-3">
      <FormDecimalField
        name="qty"
        label={isMileage ? 'Distance' : 'Quantity'}
        suffix={isMileage ? distanceUnit : undefined}
        className="flex-1"
      />
      <FormMoneyField
        name="unit_cost_cents"
        label={isMileage ? `Rate per ${DISTANCE_UNIT_NAMES[distanceUnit]}` : 'Cost each'}
        moneyFormat={moneyFormat}
        className="flex-1"
      />
    </View>
  )
}

export function BillingFields() {
  const { is_billable, kind, markup_percent } = useFormikContext<ExpenseFormValues>().values
  const hasMarkup = kind === 'materials' || kind === 'prosthetic' || markup_percent !== null

  return (
    <>
      <ListCard>
        <FormSwitch
          name="is_billable"
          label="Bill the client"
          subtitle="Goes onto this job’s invoice, once."
        />
      </ListCard>
      {is_billable && hasMarkup && (
        <FormNumberField name="markup_percent" label="Markup" placeholder="0" suffix="%" />
      )}
    </>
  )
}

export function ExpenseTotals() {
  const format = useFormatters()
  const { values } = useFormikContext<ExpenseFormValues>()
  const pricing = pricingSchema.safeParse(values).data
  if (!pricing) return null

  return (
    <Card>
      <SummaryRow
        variant={values.is_billable ? 'regular' : 'total'}
        label="Your cost"
        value={format.formatMoney(calculateCost(pricing))}
      />
      {values.is_billable && (
        <SummaryRow
          variant="total"
          label="Client pays, before tax"
          value={format.formatMoney(calculatePrice(pricing))}
        />
      )}
    </Card>
  )
}
