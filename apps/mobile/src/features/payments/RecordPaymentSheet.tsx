import { FormikProvider, useFormik } from 'formik'
import { useState } from 'react'
import { View } from 'react-native'
import { z } from 'zod'

import { getErrorMessage } from '@/api/errorMessages'
import type { PaymentCreate } from '@/api/generated'
import { useRecordPayment } from '@/api/payments'
import {
  Alert,
  BottomSheet,
  Button,
  Chip,
  createValidator,
  Field,
  FormDateField,
  FormMoneyField,
  FormSwitch,
  FormTextField,
  useConfirmDiscard,
  useToast,
} from '@/components'
import { useFormatters, type Formatters } from '@/formatting/useFormatters'
import { createId } from '@/offline/ids'

import type { PaymentTarget } from './paymentTargets'
import { METHODS, type PaymentMethod } from './paymentText'

const NOON_MINUTE = 12 * 60
const METHOD_NAMES = Object.keys(METHODS) as PaymentMethod[]

const paymentSchema = z
  .object({
    amount_cents: z.number('Enter the amount').min(1, 'Enter more than 0'),
    tip_cents: z.number().nullable(),
    fee_cents: z.number().nullable(),
    method: z.enum(METHOD_NAMES),
    date: z.string(),
    provider_ref: z.string().max(200, 'Use 200 characters or fewer'),
    send_receipt: z.boolean(),
  })
  .refine(
    ({ method, fee_cents, amount_cents, tip_cents }) =>
      method !== 'paypal' || (fee_cents ?? 0) <= amount_cents + (tip_cents ?? 0),
    { path: ['fee_cents'], message: 'More than the payment' },
  )

function toPaymentBody(values: z.infer<typeof paymentSchema>, format: Formatters): PaymentCreate {
  const { amount_cents, method, date, provider_ref, send_receipt } = values
  const isPayPal = method === 'paypal'
  return {
    amount_cents,
    method,
    provider_ref,
    send_receipt,
    provider: isPayPal ? 'paypal' : 'manual',
    tip_cents: values.tip_cents ?? 0,
    fee_cents: isPayPal ? (values.fee_cents ?? 0) : 0,
    paid_at: date === format.getToday() ? undefined : format.toInstant(date, NOON_MINUTE),
  }
}

type Props = { target: PaymentTarget; onClose: () => void }

export function RecordPaymentSheet({ target, onClose }: Props) {
  const format = useFormatters()
  const showToast = useToast()
  const confirmDiscard = useConfirmDiscard()
  const request = useRecordPayment()
  // One id per sheet: a second submit cannot record a second payment.
  const [id] = useState(createId)
  // The target's balance changes once the payment is in, just before the sheet closes.
  const [{ ids, client, balanceCents, depositDueCents }] = useState(target)
  const formik = useFormik({
    initialValues: {
      amount_cents: depositDueCents || balanceCents || null,
      tip_cents: null,
      fee_cents: null,
      method: 'cash' as PaymentMethod,
      date: format.getToday(),
      provider_ref: '',
      send_receipt: client.email !== null,
    },
    validate: createValidator(paymentSchema),
    onSubmit: (values) => recordPayment(toPaymentBody(paymentSchema.parse(values), format)),
  })
  const { values, setFieldValue } = formik
  const { moneyFormat } = format

  function recordPayment(body: PaymentCreate) {
    request.mutate(
      { ...body, ...ids, id },
      {
        onSuccess: () => {
          onClose()
          showToast({ message: `${format.formatMoney(body.amount_cents)} recorded` })
        },
      },
    )
  }

  async function requestClose() {
    if (!formik.dirty || (await confirmDiscard())) onClose()
  }

  function describeRemainder(): string | undefined {
    if (balanceCents === null || values.amount_cents === null) return undefined
    const remainder = balanceCents - values.amount_cents
    if (remainder === 0) return 'Pays it in full'
    const amountText = format.formatMoney(Math.abs(remainder))
    return remainder > 0 ? `Leaves ${amountText}` : `${amountText} too much`
  }

  function renderAmountChip(label: string, cents: number) {
    return (
      <Chip
        label={`${label} ${format.formatMoney(cents)}`}
        selected={values.amount_cents === cents}
        onPress={() => void setFieldValue('amount_cents', cents)}
      />
    )
  }

  return (
    <BottomSheet
      visible
      onClose={() => void requestClose()}
      title="Record a payment"
      footer={
        <>
          {request.error && <Alert message={getErrorMessage(request.error)} />}
          <Button
            label="Save payment"
            loading={request.isPending}
            onPress={() => void formik.submitForm()}
          />
        </>
      }
    >
      <FormikProvider value={formik}>
        {balanceCents !== null && depositDueCents > 0 && depositDueCents < balanceCents && (
          <View className="flex-row flex-wrap gap-2">
            {renderAmountChip('Deposit', depositDueCents)}
            {renderAmountChip('Balance', balanceCents)}
          </View>
        )}
        <View className="flex-row gap-3">
          <FormMoneyField
            name="amount_cents"
            label="Amount"
            hint={describeRemainder()}
            moneyFormat={moneyFormat}
            className="flex-[3]"
          />
          <FormMoneyField
            name="tip_cents"
            label="Tip"
            placeholder="0"
            moneyFormat={moneyFormat}
            className="flex-[2]"
          />
        </View>
        <Field label="Paid by">
          <View className="flex-row flex-wrap gap-2">
            {METHOD_NAMES.map((method) => (
              <Chip
                key={method}
                {...METHODS[method]}
                selected={values.method === method}
                onPress={() => void setFieldValue('method', method)}
              />
            ))}
          </View>
        </Field>
        {values.method === 'paypal' && (
          <FormMoneyField
            name="fee_cents"
            label="PayPal fee"
            placeholder="0"
            moneyFormat={moneyFormat}
          />
        )}
        <View className="flex-row gap-3">
          <FormDateField
            name="date"
            label="Date"
            maxDate={format.getToday()}
            className="flex-[3]"
          />
          <FormTextField
            name="provider_ref"
            label="Reference"
            placeholder="Optional"
            autoCorrect={false}
            className="flex-[2]"
          />
        </View>
        {client.email !== null && (
          <FormSwitch name="send_receipt" label="Email a receipt" subtitle={client.email} />
        )}
      </FormikProvider>
    </BottomSheet>
  )
}
