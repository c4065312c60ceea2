import { formatShortMoney } from '@/formatting/money'
import type { Project } from '@/api/generated'
import { Card, Divider, Metric } from '@/components'
import { useFormatters } from '@/formatting/useFormatters'

import { calculateProjectTotals } from '../billing/projectTotals'
import { useProjectRecords } from '../billing/useProjectRecords'

type Props = { project: Project }

export function ProjectTotalsCard({ project }: Props) {
  const { moneyFormat } = useFormatters()
  const { documents, expenses, isLoading } = useProjectRecords(project.id)
  const { quotedCents, invoicedCents, spentCents } = calculateProjectTotals(documents, expenses)
  const formatTotal = (cents: number) => (isLoading ? '–' : formatShortMoney(cents, moneyFormat))

  return (
    <Card className="flex-row px-2 py-6" padded={false} testID="project-totals">
      <Metric label="Quoted" value={formatTotal(quotedCents)} />
      <Divider vertical />
      <Metric color="primary" label="Invoiced" value={formatTotal(invoicedCents)} />
      <Divider vertical />
      <Metric label="Spent" value={formatTotal(spentCents)} />
    </Card>
  )
}
