import type { Project } from '@/api/generated'
import { Card, SummaryRow } from '@/components'
import { useFormatters } from '@/formatting/useFormatters'

import { calculateProjectTotals } from '../billing/projectTotals'
import { useProjectRecords } from '../billing/useProjectRecords'

type Props = { project: Project }

export function ProjectTotalsCard({ project }: Props) {
  const format = useFormatters()
  const { documents, expenses, isLoading } = useProjectRecords(project.id)
  const { quotedCents, invoicedCents, spentCents } = calculateProjectTotals(documents, expenses)
  const formatTotal = (cents: number) => (isLoading ? '–' : format.formatMoney(cents))

  return (
    <Card className="gap-1 pt-3" testID="project-totals">
      <SummaryRow variant="total" label="Quoted" value={formatTotal(quotedCents)} />
      <SummaryRow variant="total" label="Invoiced" value={formatTotal(invoicedCents)} />
      <SummaryRow variant="total" label="Spent" value={formatTotal(spentCents)} />
    </Card>
  )
}
