import { router } from 'expo-router'

import type { SentDocument } from '@/api/generated'
import { Badge, ListItem } from '@/components'
import { useFormatters } from '@/formatting/useFormatters'

import { describeLatestEvent, getStatusBadge } from './sentDocumentText'

type Props = { document: SentDocument }

export function SentDocumentRow({ document }: Props) {
  const format = useFormatters()

  return (
    <ListItem
      title={document.title}
      subtitle={describeLatestEvent(document, format)}
      trailing={<Badge {...getStatusBadge(document)} />}
      showChevron={false}
      onPress={() => router.push(`/sent-documents/${document.id}`)}
    />
  )
}
