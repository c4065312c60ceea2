import { calculateLineAmount } from '@/api/documentTotals'
import type { LineItem } from '@/api/generated'
import { ListItem, Text } from '@/components'
import { formatDecimal } from '@/formatting/money'
import { useFormatters } from '@/formatting/useFormatters'

type Props = {
  line: Pick<LineItem, 'id' | 'description' | 'qty' | 'unit_cents'>
  onPress?: () => void
}

export function LineItemRow({ line, onPress }: Props) {
  const format = useFormatters()
  return (
    <ListItem
      title={line.description}
      subtitle={`${formatDecimal(line.qty, format.locale)} × ${format.formatMoney(line.unit_cents)}`}
      trailing={
        <Text variant="bodyStrong" className="ml-auto">
          {format.formatMoney(calculateLineAmount(line))}
        </Text>
      }
      onPress={onPress}
    />
  )
}
