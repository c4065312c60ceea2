import { View } from 'react-native'

import { useUnpaidSummaryQuery } from '@/api/documents'
import { Card, Text } from '@/components'
import { formatCount } from '@/formatting/text'
import { useFormatters } from '@/formatting/useFormatters'

export function UnpaidSummaryCard() {
  const format = useFormatters()
  const summary = useUnpaidSummaryQuery().data
  if (!summary?.unpaid_count) return null

  return (
    <Card className="mb-1 flex-row flex-wrap justify-between gap-3">
      <View accessible className="gap-0.5">
        <Text variant="overline" color="textSecondary">
          To collect
        </Text>
        <Text variant="display" color="primary" maxFontSizeMultiplier={1.2}>
          {format.formatMoney(summary.unpaid_cents)}
        </Text>
        <Text variant="small" color="textSecondary">
          {formatCount(summary.unpaid_count, 'unpaid invoice')}
        </Text>
      </View>
      {summary.overdue_count > 0 && (
        <View accessible className="items-end gap-1">
          <Text variant="overline" color="textSecondary">
            Overdue
          </Text>
          <Text variant="title3" color="danger">
            {format.formatMoney(summary.overdue_cents)}
          </Text>
        </View>
      )}
    </Card>
  )
}
