import { router } from 'expo-router'
import { View } from 'react-native'

import { isUnpaidInvoice } from '@/api/documentChanges'
import type { Document } from '@/api/generated'
import { ListItem, Text } from '@/components'
import { useFormatters } from '@/formatting/useFormatters'

import { DocumentStatusBadge } from './DocumentStatusBadge'
import { describeDocument, TYPE_LABELS } from './documentText'

type Props = {
  document: Document
  /** Titles the row with its type, for a screen that already names the client. */
  hideClient?: boolean
}

/** Shows the balance of an unpaid invoice, and the total of any other document. */
export function DocumentRow({ document, hideClient = false }: Props) {
  const format = useFormatters()
  const { balance, total } = document.totals_cents

  return (
    <ListItem
      title={hideClient ? TYPE_LABELS[document.type] : document.client.name}
      subtitle={describeDocument(document, format)}
      trailing={
        <View className="ml-auto items-end gap-1">
          <Text variant="bodyStrong" color={document.status === 'void' ? 'textSecondary' : 'text'}>
            {format.formatMoney(isUnpaidInvoice(document) ? balance : total)}
          </Text>
          <DocumentStatusBadge status={document.status} />
        </View>
      }
      showChevron={false}
      onPress={() => router.push(`/documents/${document.id}`)}
    />
  )
}
