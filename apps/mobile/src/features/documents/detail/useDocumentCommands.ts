import { router } from 'expo-router'
import { useState } from 'react'

import { useDocumentAction, useDocumentEdits, type DocumentAction } from '@/api/documents'
import { getErrorMessage } from '@/api/errorMessages'
import type { Document } from '@/api/generated'
import { navigateBack, useConfirm, useToast } from '@/components'
import { useIsOnline } from '@/offline/useIsOnline'

import { useDocumentPdfSharing } from './useDocumentPdfSharing'

export type DocumentCommands = ReturnType<typeof useDocumentCommands>

/** What the artist can do with a document, with the confirmations and messages of each. */
export function useDocumentCommands(document: Document) {
  const isOnline = useIsOnline()
  const confirm = useConfirm()
  const showToast = useToast()
  const request = useDocumentAction(document.id)
  const { deleteDraft } = useDocumentEdits()
  const { sharePdf, isDownloading } = useDocumentPdfSharing(document)
  const [openSheet, setOpenSheet] = useState<'send' | 'payment' | null>(null)

  function runAction(action: DocumentAction, successMessage: string) {
    request.mutate(action, {
      onSuccess: (result) => {
        showToast({ message: successMessage })
        if (result.id !== document.id) router.push(`/documents/${result.id}`)
      },
      onError: (error) => showToast({ tone: 'danger', message: getErrorMessage(error) }),
    })
  }

  async function confirmVoid() {
    const paymentNote =
      document.totals_cents.paid > 0 ? ' What was paid moves to the next invoice for this job.' : ''
    const isConfirmed = await confirm({
      title: `Void ${document.number}?`,
      message: `It stays in your records, with nothing to pay. This can’t be undone.${paymentNote}`,
      confirmLabel: `Void ${document.type}`,
      cancelLabel: 'Keep it',
      destructive: true,
    })
    if (isConfirmed) runAction('void', `${document.number} is void`)
  }

  async function confirmRevokeLink() {
    const isConfirmed = await confirm({
      title: 'Revoke the link?',
      message: 'It stops working for everyone who has it. You can make a new one at any time.',
      confirmLabel: 'Revoke link',
      cancelLabel: 'Keep it',
      destructive: true,
    })
    if (isConfirmed) runAction('revokeLink', 'Link revoked')
  }

  async function confirmDelete() {
    const isConfirmed = await confirm({
      title: 'Delete this draft?',
      message: 'Its number won’t be used again.',
      confirmLabel: 'Delete draft',
      cancelLabel: 'Keep it',
      destructive: true,
    })
    if (!isConfirmed) return
    deleteDraft(document)
    navigateBack()
  }

  return {
    isOnline,
    isDownloading,
    pendingAction: request.isPending ? request.variables : null,
    openSheet,
    closeSheet: () => setOpenSheet(null),
    send: () => setOpenSheet('send'),
    recordPayment: () => setOpenSheet('payment'),
    edit: () => router.push(`/documents/${document.id}/edit`),
    openInvoice: () => router.push(`/documents/${document.invoice_id}`),
    sharePdf,
    accept: () => runAction('accept', 'Quote marked as accepted'),
    convert: () => runAction('convert', 'Invoice drafted from the quote'),
    duplicate: () => runAction('duplicate', 'Copied to a new draft'),
    renewLink: () => runAction('renewLink', 'New link ready to send'),
    revokeLink: () => void confirmRevokeLink(),
    voidDocument: () => void confirmVoid(),
    deleteDraft: () => void confirmDelete(),
  }
}
