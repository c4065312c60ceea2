import { useRenewCalendarFeed, useRevokeCalendarFeed } from '@/api/calendarFeed'
import { getErrorMessage } from '@/api/errorMessages'
import { ListCard, ListItem, SectionHeader, useConfirm, useToast } from '@/components'
import { useIsOnline } from '@/offline/useIsOnline'

export function FeedControls() {
  const renewFeed = useRenewCalendarFeed()
  const revokeFeed = useRevokeCalendarFeed()
  const isOnline = useIsOnline()
  const confirm = useConfirm()
  const showToast = useToast()
  const isDisabled = !isOnline || renewFeed.isPending || revokeFeed.isPending
  const showError = (error: unknown) =>
    showToast({ message: getErrorMessage(error), tone: 'danger' })

  async function confirmRenewal() {
    const isConfirmed = await confirm({
      title: 'Get a new address?',
      message:
        'The current one stops working at once. You’ll need to subscribe again in each calendar.',
      confirmLabel: 'Replace address',
      cancelLabel: 'Keep it',
      icon: 'refresh-outline',
    })
    if (!isConfirmed) return
    await renewFeed.mutateAsync()
    showToast({ message: 'Your new address is ready' })
  }

  async function confirmRevocation() {
    const isConfirmed = await confirm({
      title: 'Turn off the feed?',
      message:
        'Calendars stop updating. They keep the events they have until you unsubscribe there.',
      confirmLabel: 'Turn off',
      cancelLabel: 'Keep it on',
      destructive: true,
    })
    if (!isConfirmed) return
    await revokeFeed.mutateAsync()
    showToast({ message: 'Calendar feed turned off' })
  }

  return (
    <>
      <SectionHeader title="Manage" detail={isOnline ? undefined : 'Needs a connection'} />
      <ListCard>
        <ListItem
          icon="refresh-outline"
          title="Get a new address"
          subtitle="If someone else has this one"
          disabled={isDisabled}
          onPress={() => void confirmRenewal().catch(showError)}
        />
        <ListItem
          icon="power-outline"
          title="Turn off the feed"
          titleColor="danger"
          disabled={isDisabled}
          onPress={() => void confirmRevocation().catch(showError)}
        />
      </ListCard>
    </>
  )
}
