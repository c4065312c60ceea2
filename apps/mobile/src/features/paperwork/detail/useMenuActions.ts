import { router } from 'expo-router'

import { getErrorMessage } from '@/api/errorMessages'
import type { SentDocument } from '@/api/generated'
import { isComplete, useSentDocumentAction, type SentDocumentAction } from '@/api/sentDocuments'
import { navigateBack, useConfirm, useToast, type SheetAction } from '@/components'
import { useIsOnline } from '@/offline/useIsOnline'

import { openSendTemplate } from '../sendActions'

export function useMenuActions(document: SentDocument): SheetAction[] {
  const { id, type, status, client_id, booking_id, public_url } = document
  const request = useSentDocumentAction(id)
  const confirm = useConfirm()
  const showToast = useToast()
  const disabled = !useIsOnline()
  const deleteLabel = isComplete(document) ? 'Delete answers' : 'Withdraw'

  function runAction(action: SentDocumentAction, onSuccess: () => void) {
    request.mutate(action, {
      onSuccess,
      onError: (error) => showToast({ tone: 'danger', message: getErrorMessage(error) }),
    })
  }

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: `${deleteLabel}?`,
      message: isComplete(document)
        ? 'This can’t be undone. What you copied to the profile stays there.'
        : 'It is deleted, and its link stops working.',
      confirmLabel: deleteLabel,
      destructive: true,
    })
    if (isConfirmed) runAction('delete', navigateBack)
  }

  const actions: (SheetAction | false)[] = [
    {
      label: 'Open client',
      icon: 'person-outline',
      onPress: () => router.push(`/clients/${client_id}`),
    },
    booking_id !== null && {
      label: 'Open booking',
      icon: 'calendar-outline',
      onPress: () => router.push(`/bookings/${booking_id}`),
    },
    isComplete(document) && {
      label: type === 'contract' ? 'Send a new contract' : 'Send a new form',
      icon: 'add',
      onPress: () => openSendTemplate(type, client_id, booking_id),
    },
    public_url !== null && {
      label: 'Revoke link',
      subtitle: 'The link you sent stops working',
      icon: 'unlink-outline',
      disabled,
      onPress: () => runAction('revokeLink', () => showToast({ message: 'Link revoked' })),
    },
    status !== 'signed' && {
      label: deleteLabel,
      icon: 'trash-outline',
      destructive: true,
      disabled,
      onPress: () => void confirmDeletion(),
    },
  ]
  return actions.filter((action) => action !== false)
}
