import { FormikProvider, useFormik } from 'formik'
import { useState } from 'react'
import { z } from 'zod'

import { getErrorMessage } from '@/api/errorMessages'
import type { Payment } from '@/api/generated'
import { useRefundPayment } from '@/api/payments'
import {
  Alert,
  BottomSheet,
  Button,
  createValidator,
  FormMoneyField,
  FormSwitch,
  useToast,
} from '@/components'
import { useFormatters } from '@/formatting/useFormatters'

type Props = { payment: Payment; overpaidCents: number; onClose: () => void }

export function RefundSheet({ payment, overpaidCents, onClose }: Props) {
  const format = useFormatters()
  const showToast = useToast()
  const request = useRefundPayment(payment.id)
  const [refundableCents] = useState(
    payment.amount_cents + payment.tip_cents - payment.refunded_cents,
  )
  const suggestedCents =
    overpaidCents > 0 ? Math.min(overpaidCents, refundableCents) : refundableCents
  const isStripe = payment.provider === 'stripe'
  const refundSchema = z.object({
    amount_cents: z
      .number('Enter the amount')
      .min(1, 'Enter more than 0')
      .max(refundableCents, `At most ${format.formatMoney(refundableCents)}`),
  })
  const formik = useFormik({
    initialValues: { amount_cents: suggestedCents, still_owed: false },
    validate: createValidator(refundSchema),
    onSubmit: (values) =>
      request.mutate(values, {
        onSuccess: () => {
          onClose()
          const outcome = isStripe ? 'is on its way back' : 'refund recorded'
          showToast({ message: `${format.formatMoney(values.amount_cents)} ${outcome}` })
        },
      }),
  })

  return (
    <BottomSheet
      visible
      onClose={onClose}
      title={isStripe ? 'Refund to their card' : 'Record a refund'}
      message={
        isStripe
          ? 'It reaches them in 5 to 10 days and can’t be undone. Stripe keeps its fee.'
          : 'This keeps your records right. Send the money back the way it came.'
      }
      footer={
        <>
          {request.error && <Alert message={getErrorMessage(request.error)} />}
          <Button
            label={
              isStripe
                ? `Refund ${format.formatMoney(formik.values.amount_cents ?? 0)}`
                : 'Save refund'
            }
            loading={request.isPending}
            onPress={() => void formik.submitForm()}
          />
        </>
      }
    >
      <FormikProvider value={formik}>
        <FormMoneyField name="amount_cents" label="Amount" moneyFormat={format.moneyFormat} />
        {payment.document_id !== null && (
          <FormSwitch
            name="still_owed"
            label="They still owe this money"
            subtitle="Otherwise the invoice is credited, so nothing more is due."
          />
        )}
      </FormikProvider>
    </BottomSheet>
  )
}
