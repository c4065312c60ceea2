import type { ReactNode } from 'react'

import type { SentDocument } from '@/api/generated'
import { Badge, OverflowMenu, ScreenLayout } from '@/components'
import { useRefreshScreen } from '@/offline/useRefreshScreen'

import { getStatusBadge } from '../sentDocumentText'
import { useMenuActions } from './useMenuActions'

type Props = { document: SentDocument; footer?: ReactNode; children: ReactNode }

export function SentDocumentLayout({ document, footer, children }: Props) {
  const menuActions = useMenuActions(document)
  const refreshScreen = useRefreshScreen()

  return (
    <ScreenLayout
      navigation="back"
      navigationTitle={document.type === 'contract' ? 'Contract' : 'Intake form'}
      overline={document.client_name}
      title={document.title}
      titleTrailing={<Badge {...getStatusBadge(document)} />}
      actions={<OverflowMenu title={document.title} actions={menuActions} />}
      footer={footer}
      onRefresh={refreshScreen}
    >
      {children}
    </ScreenLayout>
  )
}
