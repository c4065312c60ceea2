import { Badge, Text } from '@/components'
import { formatMoney, type MoneyFormat } from '@/formatting/money'

type Props = { priceCents: number | null; moneyFormat: MoneyFormat }

export function ServicePrice({ priceCents, moneyFormat }: Props) {
  if (priceCents === null) return <Badge tone="accent" label="By quote" />
  return (
    <Text variant="title3" className="max-w-[50%] text-right">
      {priceCents === 0 ? 'Free' : formatMoney(priceCents, moneyFormat)}
    </Text>
  )
}
