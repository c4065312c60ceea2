import { useState } from 'react'
import { z } from 'zod'

import { useBusiness } from '@/api/business'
import { buildDocument } from '@/api/documentChanges'
import { useClientDocumentsQuery, type DocumentType } from '@/api/documents'
import { useProjectExpensesQuery } from '@/api/expenses'
import type { Document, Project } from '@/api/generated'
import { useInvoiceSettingsQuery } from '@/api/invoiceSettings'
import { useProjectBookingsQuery } from '@/api/projects'
import { FormSkeleton, QueryBoundary, ScreenLayout } from '@/components'
import { buildNewDraft } from '@/features/documents/editor/newDraft'
import { DraftEditor } from '@/features/documents/editor/NewDocumentScreen'
import { ProjectBoundary } from '@/features/projects/ProjectBoundary'
import { useFormatters } from '@/formatting/useFormatters'

import { listUnbilledLines } from './expenseAmounts'

// The parameters come from a URL, so an invalid one is ignored.
const paramsSchema = z.object({
  project_id: z.string().catch(''),
  type: z.enum(['invoice', 'quote']).catch('invoice'),
})

type Props = { params: object }

/** A new quote or invoice that starts with a project's unbilled expenses. */
export function BillProjectExpensesScreen({ params }: Props) {
  const { project_id, type } = paramsSchema.parse(params)

  return (
    <ProjectBoundary projectId={project_id} navigationTitle={`New ${type}`}>
      {(project) => <ExpenseDraftEditor project={project} type={type} />}
    </ProjectBoundary>
  )
}

function ExpenseDraftEditor({ project, type }: { project: Project; type: DocumentType }) {
  const business = useBusiness()
  const today = useFormatters().getToday()
  const clientId = project.payer_id ?? project.client_id
  const settingsQuery = useInvoiceSettingsQuery()
  const bookingIds = (useProjectBookingsQuery(project.id).data ?? []).map(({ id }) => id)
  const expensesQuery = useProjectExpensesQuery(project.id, bookingIds)
  const documents = useClientDocumentsQuery(clientId).data ?? []
  // Set once, so that a refetch cannot replace the form.
  const [draft, setDraft] = useState<Document | null>(null)

  const { data: settings } = settingsQuery
  if (!draft && settings && expensesQuery.data) {
    const emptyDraft = buildNewDraft({ type, business, settings, today, clientId })
    const line_items = listUnbilledLines(expensesQuery.data, documents)
    const terms = {
      po_number: project.po_number,
      net_days: project.net_days ?? emptyDraft.net_days,
    }
    setDraft(
      buildDocument({ ...emptyDraft, ...terms, booking_ids: bookingIds, line_items }, emptyDraft),
    )
  }

  if (draft) return <DraftEditor draft={draft} />
  return (
    <ScreenLayout navigation="close" navigationTitle={`New ${type}`}>
      <QueryBoundary<unknown>
        query={settings ? expensesQuery : settingsQuery}
        skeleton={<FormSkeleton />}
      >
        {() => <FormSkeleton />}
      </QueryBoundary>
    </ScreenLayout>
  )
}
