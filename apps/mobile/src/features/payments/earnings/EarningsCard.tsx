import { useEarningsQuery } from '@/api/earnings'
import type { Earnings, MonthEarnings } from '@/api/generated'
import { Alert, Card, QueryBoundary, Skeleton } from '@/components'
import { HeadlineFigures } from '@/features/money/HeadlineFigures'
import { formatCount } from '@/formatting/text'
import { useFormatters, type Formatters } from '@/formatting/useFormatters'

import { MonthChart } from './MonthChart'

function hasPayments({ gross_cents, returned_cents }: MonthEarnings): boolean {
  return gross_cents > 0 || returned_cents > 0
}

function describeMonth(month: MonthEarnings, { formatMoney }: Formatters): string {
  if (!hasPayments(month)) return 'Nothing received'
  const returned =
    month.returned_cents > 0 ? ` and ${formatMoney(month.returned_cents)} returned` : ''
  const pending =
    month.pending_fee_count > 0 ? ` (${formatCount(month.pending_fee_count, 'fee')} pending)` : ''
  return `${formatMoney(month.gross_cents)} gross, less ${formatMoney(month.fee_cents)} in fees${returned}${pending}`
}

type Props = {
  /** The first day of the month to show. Null shows this month. */
  monthDate: string | null
  onSelectMonth: (startDate: string) => void
}

export function EarningsCard(props: Props) {
  const query = useEarningsQuery()
  const skeleton = (
    <>
      <Skeleton width={110} height={12} />
      <Skeleton width={180} height={40} />
      <Skeleton width="100%" height={104} />
    </>
  )

  // The list below has the full error state.
  if (query.isLoadingError) {
    const action = { label: 'Reload', onPress: () => void query.refetch() }
    return (
      <Card>
        <Alert message="Your totals didn’t load." action={action} />
      </Card>
    )
  }
  return (
    <Card className="gap-3">
      <QueryBoundary compact query={query} skeleton={skeleton}>
        {(earnings) => <Figures earnings={earnings} {...props} />}
      </QueryBoundary>
    </Card>
  )
}

function Figures({ earnings, monthDate, onSelectMonth }: Props & { earnings: Earnings }) {
  const format = useFormatters()
  const { months } = earnings
  const month = months.find(({ start_date }) => start_date === monthDate) ?? months.at(-1)
  if (!month) return null
  const isThisMonth = format.getToday().startsWith(month.start_date.slice(0, 7))
  const monthName = isThisMonth ? 'This month' : format.formatDate(month.start_date, 'month')

  return (
    <>
      <HeadlineFigures
        main={{ label: `${monthName}, net`, value: format.formatMoney(month.net_cents) }}
        caption={describeMonth(month, format)}
        secondary={{ label: 'All time', value: format.formatMoney(earnings.all_time_net_cents) }}
      />
      {months.some(hasPayments) && (
        <MonthChart months={months} selectedDate={month.start_date} onSelect={onSelectMonth} />
      )}
    </>
  )
}
