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
  const actions: SheetAction[] = [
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
      <OverflowMenu title={client.name} actions={actions} />
      <DeleteClientSheet
        client={client}
        visible={isDeleteOpen}
        onClose={() => setIsDeleteOpen(false)}
      />
    </>
  )
}
