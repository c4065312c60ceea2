import { useState } from 'react'

import { useAdapters } from '@/adapters'
import { getErrorMessage } from '@/api/errorMessages'
import type { Timeline } from '@/api/generated'
import { useTimelineRequests } from '@/api/timelines'
import { ActionSheet, Button, useToast, type SheetAction } from '@/components'
import { usePdfSharing } from '@/features/sharing/usePdfSharing'
import { useIsOnline } from '@/offline/useIsOnline'

type Props = { timeline: Timeline }

export function SendTimelineButton({ timeline }: Props) {
  const { sharing } = useAdapters()
  const isOnline = useIsOnline()
  const showToast = useToast()
  const { share, revokeLink } = useTimelineRequests(timeline)
  const { sharePdf, isDownloading } = usePdfSharing({
    path: `/timelines/${timeline.id}/pdf`,
    fileName: 'Timeline.pdf',
    recordIds: [timeline.id, timeline.booking_id],
  })
  const [isOpen, setIsOpen] = useState(false)
  const showError = (error: unknown) =>
    showToast({ tone: 'danger', message: getErrorMessage(error) })

  async function shareLink() {
    const { public_url } = await share.mutateAsync()
    if (public_url) await sharing.shareText({ title: 'Your timeline', message: public_url })
  }

  async function turnOffLink() {
    await revokeLink.mutateAsync()
    showToast({ message: 'Link turned off' })
  }

  const actions: (SheetAction | false)[] = [
    {
      label: 'Share a live link',
      subtitle: 'It follows every change you save',
      icon: 'link-outline',
      onPress: () => void shareLink().catch(showError),
    },
    {
      label: 'Share a PDF',
      subtitle: 'To print, or for the planner',
      icon: 'document-outline',
      onPress: sharePdf,
    },
    timeline.public_url !== null && {
      label: 'Turn off the link',
      subtitle: 'Sharing again makes a new one',
      icon: 'unlink-outline',
      destructive: true,
      onPress: () => void turnOffLink().catch(showError),
    },
  ]

  return (
    <>
      <Button
        className="flex-1"
        label="Send timeline"
        disabled={!isOnline}
        loading={share.isPending || isDownloading || revokeLink.isPending}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title="Send timeline"
        message="It shows names and times, never allergies or notes."
        actions={actions.filter((action) => action !== false)}
      />
    </>
  )
}
