import { useUnpaidSummaryQuery } from '@/api/documents'
import { Card } from '@/components'
import { HeadlineFigures } from '@/features/money/HeadlineFigures'
import { formatCount } from '@/formatting/text'
import { useFormatters } from '@/formatting/useFormatters'

export function UnpaidSummaryCard() {
  const { formatMoney } = useFormatters()
  const summary = useUnpaidSummaryQuery().data
  if (!summary?.unpaid_count) return null

  return (
    <Card className="mb-1">
      <HeadlineFigures
        main={{ label: 'To collect', value: formatMoney(summary.unpaid_cents) }}
        caption={formatCount(summary.unpaid_count, 'unpaid invoice')}
        secondary={
          summary.overdue_count > 0
            ? { label: 'Overdue', value: formatMoney(summary.overdue_cents), color: 'danger' }
            : undefined
        }
      />
    </Card>
  )
}
