import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { AnswerRow } from '@/api/generated'
import { ListCard, Text } from '@/components'
import { useFormatters } from '@/formatting/useFormatters'

type Props = { rows: AnswerRow[]; renderControl?: (row: AnswerRow) => ReactNode }

export function AnswerList({ rows, renderControl }: Props) {
  const format = useFormatters()

  return (
    <ListCard>
      {rows.map((row) => (
        <View key={row.field_id} className="gap-0.5 py-3">
          <Text variant="small" color="textSecondary">
            {row.label}
          </Text>
          {row.text === '' ? (
            <Text color="textDisabled">No answer</Text>
          ) : (
            <Text weight="medium" selectable>
              {row.type === 'date' ? format.formatDate(row.text, 'full') : row.text}
            </Text>
          )}
          <View className="-mb-1">{renderControl?.(row)}</View>
        </View>
      ))}
    </ListCard>
  )
}
