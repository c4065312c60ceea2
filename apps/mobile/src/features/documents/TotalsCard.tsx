import { getDepositDue } from '@/api/documentChanges'
import type { Document } from '@/api/generated'
import { Card, Divider, SummaryRow } from '@/components'
import { useFormatters, type Formatters } from '@/formatting/useFormatters'

import { formatDay, formatRate } from './documentText'

function getHeadline({ type, totals_cents }: Document): { label: string; cents: number } {
  const { total, paid, balance } = totals_cents
  if (balance < 0 && paid > 0) return { label: 'Overpaid', cents: -balance }
  if (type === 'invoice') return { label: 'Balance due', cents: balance }
  return paid > 0 ? { label: 'Remaining', cents: balance } : { label: 'Total', cents: total }
}

function describeDeposit({ deposit_due_date }: Document, format: Formatters): string {
  return deposit_due_date
    ? `Deposit due ${formatDay(deposit_due_date, format)}`
    : 'Deposit to collect'
}

type Props = { document: Document }

export function TotalsCard({ document }: Props) {
  const format = useFormatters()
  const { discount_rate_bp, tax_rate_bp, credit_cents } = document
  const { subtotal, discount, tax, total, paid, balance } = document.totals_cents
  const headline = getHeadline(document)
  const depositDue = document.status === 'void' ? 0 : getDepositDue(document)
  const hasTotalRow = document.type === 'invoice' || paid > 0

  function renderRow(label: string, cents: number) {
    return <SummaryRow variant="muted" label={label} value={format.formatMoney(cents)} />
  }

  return (
    <Card>
      {renderRow('Subtotal', subtotal)}
      {discount > 0 &&
        renderRow(
          discount_rate_bp ? `Discount, ${formatRate(discount_rate_bp, format)}` : 'Discount',
          -discount,
        )}
      {tax_rate_bp > 0 &&
        renderRow(
          `Tax, ${formatRate(tax_rate_bp, format)} of ${format.formatMoney(subtotal - discount)}`,
          tax,
        )}
      {(hasTotalRow || depositDue > 0) && <Divider className="my-2" />}
      {hasTotalRow && (
        <SummaryRow variant="strong" label="Total" value={format.formatMoney(total)} />
      )}
      {paid > 0 && renderRow(balance > 0 ? 'Paid so far' : 'Paid', -paid)}
      {credit_cents > 0 && renderRow('Credit for refund', -credit_cents)}
      {depositDue > 0 && renderRow(describeDeposit(document, format), depositDue)}
      <SummaryRow
        variant="balance"
        label={headline.label}
        value={format.formatMoney(headline.cents)}
      />
    </Card>
  )
}
