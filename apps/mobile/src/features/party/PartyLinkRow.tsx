import { useState } from 'react'
import { ActivityIndicator } from 'react-native'

import { useAdapters } from '@/adapters'
import { getErrorMessage } from '@/api/errorMessages'
import type { Booking } from '@/api/generated'
import { usePartyLinkRequests } from '@/api/partyAnswers'
import { useTemplatesQuery } from '@/api/templates'
import { ActionSheet, ListItem, useToast, type SheetAction } from '@/components'
import { useIsOnline } from '@/offline/useIsOnline'
import { colors } from '@/theme'

type Props = { booking: Booking }

export function PartyLinkRow({ booking }: Props) {
  const { sharing } = useAdapters()
  const isOnline = useIsOnline()
  const showToast = useToast()
  const forms = useTemplatesQuery().data?.filter(({ type }) => type === 'intake') ?? []
  const { share, revoke } = usePartyLinkRequests(booking.id)
  const [isOpen, setIsOpen] = useState(false)
  const isPending = share.isPending || revoke.isPending
  const showError = (error: unknown) =>
    showToast({ tone: 'danger', message: getErrorMessage(error) })

  async function shareLink(templateId: string | null) {
    const url = await share.mutateAsync(templateId)
    await sharing.shareText({ title: 'A few questions before the day', message: url })
  }

  async function turnOffLink() {
    await revoke.mutateAsync()
    showToast({ message: 'Link turned off' })
  }

  const actions: SheetAction[] = [
    {
      label: 'Standard questions',
      subtitle: 'Allergies, skin type and the look they’d like',
      icon: 'clipboard-outline',
      onPress: () => void shareLink(null).catch(showError),
    },
    ...forms.map(({ id, title }): SheetAction => ({
      label: title,
      icon: 'document-text-outline',
      onPress: () => void shareLink(id).catch(showError),
    })),
    {
      label: 'Turn off the link',
      subtitle: 'Answers you have stay',
      icon: 'unlink-outline',
      destructive: true,
      onPress: () => void turnOffLink().catch(showError),
    },
  ]

  return (
    <>
      <ListItem
        icon="share-outline"
        title="Share one form with everyone"
        subtitle={isOnline ? 'Nobody sees another person’s answers' : 'Needs a connection'}
        trailing={isPending && <ActivityIndicator color={colors.primary} />}
        showChevron={false}
        disabled={!isOnline || isPending}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title="What should it ask?"
        message={`You get one link, which ${booking.client.name} can forward.`}
        actions={actions}
      />
    </>
  )
}
