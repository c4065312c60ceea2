import { View } from 'react-native'

import { useEarningsQuery } from '@/api/earnings'
import type { Earnings, MonthEarnings } from '@/api/generated'
import { Card, QueryBoundary, Skeleton, Text } from '@/components'
import { formatCount } from '@/formatting/text'
import { useFormatters, type Formatters } from '@/formatting/useFormatters'

import { MonthChart } from './MonthChart'

function describeMonth(month: MonthEarnings, { formatMoney }: Formatters): string {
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

  return (
    <>
      <View className="gap-0.5">
        <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-1">
          <View accessible className="gap-0.5">
            <Text variant="overline" color="textSecondary">
              {isThisMonth ? 'This month' : format.formatDate(month.start_date, 'month')}, net
            </Text>
            <Text variant="display" color="primary" maxFontSizeMultiplier={1.2}>
              {format.formatMoney(month.net_cents)}
            </Text>
          </View>
          <View accessible className="items-end gap-1">
            <Text variant="overline" color="textSecondary">
              All time
            </Text>
            <Text variant="title3">{format.formatMoney(earnings.all_time_net_cents)}</Text>
          </View>
        </View>
        <Text variant="small" color="textSecondary">
          {describeMonth(month, format)}
        </Text>
      </View>
      <MonthChart months={months} selectedDate={month.start_date} onSelect={onSelectMonth} />
    </>
  )
}
