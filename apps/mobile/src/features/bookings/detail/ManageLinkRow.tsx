import { ActivityIndicator } from 'react-native'

import { useAdapters } from '@/adapters'
import { getErrorMessage } from '@/api/errorMessages'
import { getManageLink, renewManageLink, revokeManageLink, type Booking } from '@/api/generated'
import { Button, ListItem, useConfirm, useToast } from '@/components'
import { useIsOnline } from '@/offline/useIsOnline'
import { useOnlineAction, type ActionHeaders } from '@/offline/useOnlineAction'
import { colors } from '@/theme'

/** Creates a new link if the previous one was revoked. */
async function fetchManageUrl(booking_id: string, headers: ActionHeaders) {
  const { data } = await getManageLink({ path: { booking_id } })
  return data.url ?? (await renewManageLink({ path: { booking_id }, headers })).data.url
}

type Props = { booking: Booking }

/** Shares or revokes the client's link to the page where they see and change the booking. */
export function ManageLinkRow({ booking }: Props) {
  const { sharing } = useAdapters()
  const isOnline = useIsOnline()
  const confirm = useConfirm()
  const showToast = useToast()
  const fetchLink = useOnlineAction({ run: fetchManageUrl, getRecordIds: (id) => [id] })
  const revokeLink = useOnlineAction({
    run: (booking_id: string, headers) => revokeManageLink({ path: { booking_id }, headers }),
    getRecordIds: (id) => [id],
  })
  const isPending = fetchLink.isPending || revokeLink.isPending
  const showError = (error: unknown) =>
    showToast({ message: getErrorMessage(error), tone: 'danger' })

  async function shareLink() {
    const url = await fetchLink.mutateAsync(booking.id)
    if (url) await sharing.shareText({ title: 'Your booking', message: url })
  }

  async function confirmRevocation() {
    const isConfirmed = await confirm({
      title: 'Turn off this link?',
      message: `The link that ${booking.client.name} has will stop working. Sharing again makes a new one.`,
      confirmLabel: 'Turn off link',
      cancelLabel: 'Keep it',
      destructive: true,
    })
    if (!isConfirmed) return
    await revokeLink.mutateAsync(booking.id)
    showToast({ message: 'Link turned off' })
  }

  return (
    <ListItem
      icon="share-outline"
      title="Share booking link"
      subtitle={isOnline ? 'Their page for this booking' : 'Needs a connection'}
      trailing={isPending && <ActivityIndicator color={colors.primary} />}
      disabled={!isOnline || isPending}
      onPress={() => void shareLink().catch(showError)}
      actions={
        <Button
          variant="ghost"
          size="small"
          className="-mr-3"
          label="Turn off"
          accessibilityLabel="Turn off booking link"
          disabled={!isOnline || isPending}
          onPress={() => void confirmRevocation().catch(showError)}
        />
      }
    />
  )
}
