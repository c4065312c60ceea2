import { isLocked } from '@/api/documentChanges'
import type { Document } from '@/api/generated'
import type { SheetAction } from '@/components'

import type { DocumentCommands } from './useDocumentCommands'

export function listMenuActions(document: Document, commands: DocumentCommands): SheetAction[] {
  const { type, status } = document
  const isIssued = status !== 'draft' && status !== 'void'
  const isConvertible = type === 'quote' && status !== 'void' && !document.invoice_id
  const disabled = !commands.isOnline

  const actions: (SheetAction | false)[] = [
    !isLocked(document) && { label: 'Edit', icon: 'create-outline', onPress: commands.edit },
    { label: 'Share PDF', icon: 'share-outline', disabled, onPress: commands.sharePdf },
    isConvertible &&
      status !== 'accepted' && {
        label: 'Mark as accepted',
        icon: 'checkmark-circle-outline',
        disabled,
        onPress: commands.accept,
      },
    isConvertible && {
      label: 'Record a deposit',
      icon: 'cash-outline',
      disabled,
      onPress: commands.recordPayment,
    },
    { label: 'Duplicate', icon: 'copy-outline', disabled, onPress: commands.duplicate },
    isIssued &&
      !document.public_url && {
        label: 'Renew link',
        icon: 'link-outline',
        disabled,
        onPress: commands.renewLink,
      },
    document.public_url !== null && {
      label: 'Revoke link',
      icon: 'unlink-outline',
      disabled,
      onPress: commands.revokeLink,
    },
    isIssued &&
      status !== 'paid' && {
        label: `Void ${type}`,
        icon: 'ban-outline',
        destructive: true,
        disabled,
        onPress: commands.voidDocument,
      },
    status === 'draft' && {
      label: 'Delete draft',
      icon: 'trash-outline',
      destructive: true,
      onPress: commands.deleteDraft,
    },
  ]
  return actions.filter((action) => action !== false)
}
