import { useState, type ReactNode } from 'react'

import type { SentDocument } from '@/api/generated'
import { ActionSheet, Badge, IconButton, ScreenLayout } from '@/components'
import { useRefreshScreen } from '@/offline/useRefreshScreen'

import { getStatusBadge } from '../sentDocumentText'
import { useMenuActions } from './useMenuActions'

type Props = { document: SentDocument; footer?: ReactNode; children: ReactNode }

export function SentDocumentLayout({ document, footer, children }: Props) {
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  const menuActions = useMenuActions(document)
  const refreshScreen = useRefreshScreen()

  return (
    <ScreenLayout
      navigation="back"
      navigationTitle={document.type === 'contract' ? 'Contract' : 'Intake form'}
      overline={document.client_name}
      title={document.title}
      titleTrailing={<Badge {...getStatusBadge(document)} />}
      actions={
        <IconButton
          variant="inverse"
          icon="ellipsis-horizontal"
          label="More actions"
          onPress={() => setIsMenuOpen(true)}
        />
      }
      footer={footer}
      onRefresh={refreshScreen}
    >
      {children}
      <ActionSheet
        visible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={document.title}
        actions={menuActions}
      />
    </ScreenLayout>
  )
}
