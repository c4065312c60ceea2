import { router } from 'expo-router'
import { FormikProvider, useFormik } from 'formik'
import { z } from 'zod'

import { useInvoiceCancellationFee } from '@/api/cancellationFees'
import { getErrorMessage } from '@/api/errorMessages'
import {
  Alert,
  BottomSheet,
  Button,
  Card,
  createValidator,
  FormMoneyField,
  SummaryRow,
  useToast,
} from '@/components'
import { useFormatters } from '@/formatting/useFormatters'

import type { FeeOffer } from './feeOffer'

const MAX_FEE_CENTS = 1e12

const formSchema = z.object({
  amount_cents: z
    .number('Enter the fee')
    .positive('Enter the fee')
    .max(MAX_FEE_CENTS, 'That is too large'),
})

type Props = { bookingId: string; offer: FeeOffer; initialCents: number; onClose: () => void }

/** Keeping the deposit is a fee of the amount already paid. */
export function FeeSheet({ bookingId, offer, initialCents, onClose }: Props) {
  const format = useFormatters()
  const showToast = useToast()
  const invoiceFee = useInvoiceCancellationFee(bookingId)
  const formik = useFormik({
    initialValues: { amount_cents: initialCents || null },
    validate: createValidator(formSchema),
    onSubmit: (values) => chargeFee(formSchema.parse(values).amount_cents),
  })
  const balanceCents = (formik.values.amount_cents ?? 0) - offer.paidCents
  const isKeepingDeposit = offer.paidCents > 0 && balanceCents === 0
  const replacedNumbers = offer.replacedInvoices.map(({ number }) => number).join(', ')

  async function chargeFee(amountCents: number) {
    // The sheet shows a failure through `invoiceFee.error`.
    const invoice = await invoiceFee.mutateAsync(amountCents).catch(() => null)
    if (!invoice) return
    onClose()
    if (isKeepingDeposit) showToast({ message: 'Deposit kept' })
    else router.push(`/documents/${invoice.id}`)
  }

  return (
    <BottomSheet
      visible
      onClose={onClose}
      title={offer.isNoShow ? 'No-show fee' : 'Late cancellation fee'}
      message={`The fee gets its own invoice${replacedNumbers && `, which replaces ${replacedNumbers}`}. Nothing is sent until you send it.`}
      footer={
        <Button
          label={isKeepingDeposit ? 'Keep deposit' : 'Create invoice'}
          loading={invoiceFee.isPending}
          onPress={formik.handleSubmit}
        />
      }
    >
      <FormikProvider value={formik}>
        <FormMoneyField
          name="amount_cents"
          label="Fee"
          hint={`Your usual fee is ${offer.feePercent}% of the booking: ${format.formatMoney(offer.feeCents)}.`}
          moneyFormat={format.moneyFormat}
        />
      </FormikProvider>
      {offer.paidCents > 0 && (
        <Card>
          <SummaryRow label="Already paid" value={format.formatMoney(offer.paidCents)} />
          <SummaryRow
            variant="total"
            label={balanceCents < 0 ? 'To refund' : 'Left to pay'}
            value={format.formatMoney(Math.abs(balanceCents))}
          />
        </Card>
      )}
      {invoiceFee.error && <Alert message={getErrorMessage(invoiceFee.error)} />}
    </BottomSheet>
  )
}
