import { useClientFiguresQuery } from '@/api/documents'
import { Divider, Metric } from '@/components'
import { useFormatters } from '@/formatting/useFormatters'

type Props = { clientId: string }

/** Two more columns for a row of metrics. */
export function ClientMoneyFigures({ clientId }: Props) {
  const format = useFormatters()
  const figures = useClientFiguresQuery(clientId).data
  const formatFigure = (cents?: number) => (cents === undefined ? '–' : format.formatMoney(cents))

  return (
    <>
      <Divider vertical />
      <Metric wide label="Spent" value={formatFigure(figures?.spend_cents)} />
      <Divider vertical />
      <Metric
        wide
        label="Owes"
        value={formatFigure(figures?.balance_cents)}
        color={figures?.balance_cents ? 'primary' : 'text'}
      />
    </>
  )
}
