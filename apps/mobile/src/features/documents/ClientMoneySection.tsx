import { useClientDocumentsQuery } from '@/api/documents'
import { Card, ListCard, ListSkeleton, QueryBoundary, SectionHeader, Text } from '@/components'

import { DocumentRow } from './DocumentRow'
import { NewDocumentButtons } from './NewDocumentButtons'

type Props = { clientId: string }

export function ClientMoneySection({ clientId }: Props) {
  const documentsQuery = useClientDocumentsQuery(clientId)

  return (
    <>
      <SectionHeader title="Quotes and invoices" />
      <QueryBoundary compact query={documentsQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {(documents) =>
          documents.length > 0 ? (
            <ListCard>
              {documents.map((document) => (
                <DocumentRow key={document.id} document={document} hideClient />
              ))}
            </ListCard>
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
