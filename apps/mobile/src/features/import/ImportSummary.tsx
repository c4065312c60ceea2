import { useBusiness } from '@/api/business'
import type { ImportReport } from '@/api/generated'
import {
  Avatar,
  Badge,
  Banner,
  Card,
  Divider,
  ListCard,
  ListItem,
  Metric,
  SectionHeader,
} from '@/components'
import { describeClientCount, describeContact } from '@/features/clients/clientText'

import { REASON_LABELS, type ReportedRow } from './importText'

const PREVIEW_ROW_COUNT = 5

type Props = { report: ImportReport }

export function ImportFigures({
  report,
  importedLabel,
  skippedLabel,
}: Props & { importedLabel: string; skippedLabel: string }) {
  return (
    <Card className="flex-row">
      <Metric label="In the file" value={report.row_count.toLocaleString()} />
      <Divider vertical />
      <Metric label={importedLabel} value={report.imported_count.toLocaleString()} />
      <Divider vertical />
      <Metric label={skippedLabel} value={report.skipped_rows.length.toLocaleString()} />
    </Card>
  )
}

export function PlanLimitBanner({ report: { remaining_capacity, skipped_rows } }: Props) {
  if (remaining_capacity === null) return null
  const excessCount = skipped_rows.filter(({ reason }) => reason === 'plan_limit').length
  const title = `The free plan has room for ${remaining_capacity} more`
  if (excessCount === 0) return <Banner tone="accent" icon="people-outline" title={title} />

  return (
    <Banner
      title={title}
      message={`${describeClientCount(excessCount)} won’t fit. Import the same file again once you have room: nobody is added twice.`}
    />
  )
}

export function SampleClients({ report }: Props) {
  const { country } = useBusiness()
  if (report.sample_clients.length === 0) return null

  return (
    <>
      <SectionHeader title="How they’ll look" />
      <ListCard>
        {report.sample_clients.map(({ name, email, phone, allergies }, index) => (
          <ListItem
            key={index}
            title={name}
            subtitle={[describeContact({ phone, email: null }, country), email]
              .filter(Boolean)
              .join('\n')}
            leading={<Avatar name={name} />}
            trailing={allergies !== '' && <Badge tone="danger" icon="warning" label="Allergy" />}
          />
        ))}
      </ListCard>
    </>
  )
}

export function SkippedRowsPreview({ report: { skipped_rows } }: Props) {
  if (skipped_rows.length === 0) return null
  const isTruncated = skipped_rows.length > PREVIEW_ROW_COUNT

  return (
    <>
      <SectionHeader
        title="To skip"
        detail={isTruncated ? `First ${PREVIEW_ROW_COUNT} of ${skipped_rows.length}` : undefined}
      />
      <ListCard>
        {skipped_rows.slice(0, PREVIEW_ROW_COUNT).map((row) => (
          <ReportedRowItem key={row.row_number} row={row} isSkipped />
        ))}
      </ListCard>
    </>
  )
}

export function ReportedRowItem({ row, isSkipped }: { row: ReportedRow; isSkipped: boolean }) {
  return (
    <ListItem
      title={row.label}
      subtitle={`Row ${row.row_number} · ${REASON_LABELS[row.reason]}`}
      trailing={isSkipped ? <Badge label="Skipped" /> : <Badge tone="warning" label="Check" />}
    />
  )
}
