import { formatShortMoney } from '@/formatting/money'
import { useClientFiguresQuery } from '@/api/documents'
import { Divider, Metric } from '@/components'
import { useFormatters } from '@/formatting/useFormatters'

type Props = { clientId: string }

/** Two more columns for a row of metrics. */
export function ClientMoneyFigures({ clientId }: Props) {
  const { moneyFormat } = useFormatters()
  const figures = useClientFiguresQuery(clientId).data
  const formatFigure = (cents?: number) =>
    cents === undefined ? '–' : formatShortMoney(cents, moneyFormat)

  return (
    <>
      <Divider vertical />
      <Metric label="Spent" value={formatFigure(figures?.spend_cents)} />
      <Divider vertical />
      <Metric
        label="Owes"
        value={formatFigure(figures?.balance_cents)}
        color={figures?.balance_cents ? 'primary' : 'text'}
      />
    </>
  )
}
