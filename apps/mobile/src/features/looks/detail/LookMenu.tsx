import { router } from 'expo-router'

import type { Look } from '@/api/generated'
import { useLookEdits } from '@/api/looks'
import { navigateBack, OverflowMenu, useConfirm } from '@/components'
import { usePdfSharing } from '@/features/sharing/usePdfSharing'

type Props = { look: Look }

export function LookMenu({ look }: Props) {
  const confirm = useConfirm()
  const { deleteLook } = useLookEdits()
  const { sharePdf, isDownloading } = usePdfSharing({
    path: `/looks/${look.id}/pdf`,
    fileName: 'Look.pdf',
  })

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
    <OverflowMenu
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
  )
}
