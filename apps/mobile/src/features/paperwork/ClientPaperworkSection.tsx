import { View } from 'react-native'

import { useClientSentDocumentsQuery } from '@/api/sentDocuments'
import {
  Button,
  Card,
  ListSkeleton,
  PagedListCard,
  QueryBoundary,
  SectionHeader,
  Text,
} from '@/components'

import { openSendTemplate } from './sendActions'
import { SentDocumentRow } from './SentDocumentRow'

const INITIAL_ROW_COUNT = 10

type Props = { clientId: string }

export function ClientPaperworkSection({ clientId }: Props) {
  const documentsQuery = useClientSentDocumentsQuery(clientId)
  const buttonProps = { variant: 'tonal', size: 'small', className: 'grow' } as const

  return (
    <>
      <SectionHeader title="Contracts and forms" />
      <QueryBoundary compact query={documentsQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {(documents) =>
          documents.length > 0 ? (
            <PagedListCard
              items={documents}
              renderItem={(document) => <SentDocumentRow key={document.id} document={document} />}
              initialRowCount={INITIAL_ROW_COUNT}
              moreLabel="Show earlier contracts and forms"
            />
          ) : (
            <Card>
              <Text color="textSecondary">Nothing sent to sign or fill in yet.</Text>
            </Card>
          )
        }
      </QueryBoundary>
      <View className="flex-row flex-wrap gap-x-3 gap-y-2">
        <Button
          {...buttonProps}
          label="Send contract"
          onPress={() => openSendTemplate('contract', clientId)}
        />
        <Button
          {...buttonProps}
          label="Send form"
          onPress={() => openSendTemplate('intake', clientId)}
        />
      </View>
    </>
  )
}
