import type { TemplatePreview } from '@/api/generated'
import { Alert, CardSkeleton, QueryBoundary } from '@/components'
import type { QueryState } from '@/components/QueryBoundary'

import { ContractText } from './ContractText'
import { describeUnknownFields, MERGE_FIELDS } from './mergeFields'

type Props = { query: QueryState<TemplatePreview | null> }

export function isResolved({ unknown_fields, missing_fields }: TemplatePreview): boolean {
  return unknown_fields.length === 0 && missing_fields.length === 0
}

/** The contract's text, under the merge fields that would stop it from being sent. */
export function ContractPreview({ query }: Props) {
  return (
    <QueryBoundary compact query={query} skeleton={<CardSkeleton />}>
      {(preview) =>
        preview && (
          <>
            <MergeFieldAlerts preview={preview} />
            <ContractText sections={preview.sections} />
          </>
        )
      }
    </QueryBoundary>
  )
}

function MergeFieldAlerts({ preview }: { preview: TemplatePreview }) {
  const { unknown_fields, missing_fields } = preview
  const missing = missing_fields.map((name) => MERGE_FIELDS[name])
  const sources = [...new Set(missing.map(({ source }) => source))]

  return (
    <>
      {unknown_fields.length > 0 && (
        <Alert title={describeUnknownFields(unknown_fields)} message="Correct the template." />
      )}
      {sources.map((source) => {
        const labels = missing.filter((field) => field.source === source).map(({ label }) => label)
        return (
          <Alert
            key={source}
            title={`No value for ${labels.join(', ').toLowerCase()}.`}
            message={`This comes from ${source}.`}
          />
        )
      })}
    </>
  )
}
