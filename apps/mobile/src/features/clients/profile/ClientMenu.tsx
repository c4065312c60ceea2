import { useClientContact } from '@/features/bookings/useClientContact'
import { router } from 'expo-router'
import { useState } from 'react'

import type { Client } from '@/api/generated'
import { OverflowMenu, type SheetAction } from '@/components'

import { DeleteClientSheet } from './DeleteClientSheet'
import { useClientArchiving } from './useClientArchiving'

type Props = { client: Client }

export function ClientMenu({ client }: Props) {
  const [isDeleteOpen, setIsDeleteOpen] = useState(false)
  const { archive, restore } = useClientArchiving(client)
  const sendMail = useClientContact({ phone: null, email: client.email }).message
  const actions: (SheetAction | null)[] = [
    sendMail && { label: 'Write an email', icon: 'mail-outline', onPress: sendMail },
    {
      label: 'Merge with another client',
      subtitle: 'Combine two profiles of the same person',
      icon: 'git-merge-outline',
      onPress: () => router.push(`/clients/${client.id}/merge`),
    },
    client.archived_at === null
      ? {
          label: 'Archive',
          subtitle: 'Hide from your list and keep everything',
          icon: 'archive-outline',
          onPress: archive,
        }
      : { label: 'Restore', icon: 'arrow-undo-outline', onPress: restore },
    {
      label: 'Delete',
      icon: 'trash-outline',
      destructive: true,
      onPress: () => setIsDeleteOpen(true),
    },
  ]

  return (
    <>
      <OverflowMenu title={client.name} actions={actions.filter((action) => action !== null)} />
      <DeleteClientSheet
        client={client}
        visible={isDeleteOpen}
        onClose={() => setIsDeleteOpen(false)}
      />
    </>
  )
}
