import { router } from 'expo-router'
import { useState } from 'react'

import type { Look } from '@/api/generated'
import { useLookEdits } from '@/api/looks'
import { ActionSheet, IconButton, navigateBack, useConfirm } from '@/components'

import { usePdfSharing } from '../usePdfSharing'

type Props = { look: Look }

export function LookMenu({ look }: Props) {
  const confirm = useConfirm()
  const { deleteLook } = useLookEdits()
  const { sharePdf, isDownloading } = usePdfSharing(`/looks/${look.id}/pdf`, 'Look.pdf')
  const [isOpen, setIsOpen] = useState(false)

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: 'Delete this look?',
      message: 'Its products, chart and notes are removed. The photos stay with the booking.',
      confirmLabel: 'Delete look',
      destructive: true,
    })
    if (!isConfirmed) return
    navigateBack()
    deleteLook(look)
  }

  return (
    <>
      <IconButton
        variant="inverse"
        icon="ellipsis-horizontal"
        label="More actions"
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title="Look"
        actions={[
          {
            label: 'Share as a PDF',
            subtitle: 'Without private notes or skin data',
            icon: 'share-outline',
            disabled: isDownloading,
            onPress: sharePdf,
          },
          {
            label: 'Open the booking',
            icon: 'calendar-outline',
            onPress: () => router.push(`/bookings/${look.booking_id}`),
          },
          {
            label: 'Delete look',
            icon: 'trash-outline',
            destructive: true,
            onPress: () => void confirmDeletion(),
          },
        ]}
      />
    </>
  )
}
