import { useClientDocumentsQuery } from '@/api/documents'
import { Card, ListSkeleton, PagedListCard, QueryBoundary, SectionHeader, Text } from '@/components'

import { DocumentRow } from './DocumentRow'
import { NewDocumentButtons } from './NewDocumentButtons'

const INITIAL_ROW_COUNT = 10

type Props = { clientId: string }

export function ClientMoneySection({ clientId }: Props) {
  const documentsQuery = useClientDocumentsQuery(clientId)

  return (
    <>
      <SectionHeader title="Quotes and invoices" />
      <QueryBoundary compact query={documentsQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {(documents) =>
          documents.length > 0 ? (
            <PagedListCard
              items={documents}
              renderItem={(document) => (
                <DocumentRow key={document.id} document={document} hideClient />
              )}
              initialRowCount={INITIAL_ROW_COUNT}
              moreLabel="Show earlier quotes and invoices"
            />
          ) : (
            <Card>
              <Text color="textSecondary">Nothing quoted or invoiced yet.</Text>
            </Card>
          )
        }
      </QueryBoundary>
      <NewDocumentButtons origin={{ client_id: clientId }} />
    </>
  )
}
