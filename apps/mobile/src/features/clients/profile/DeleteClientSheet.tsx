import { View } from 'react-native'

import { useClientDeletionPreviewQuery, useClientEdits } from '@/api/clients'
import type { Client } from '@/api/generated'
import {
  Alert,
  BottomSheet,
  Button,
  Icon,
  navigateBack,
  Skeleton,
  Text,
  useToast,
} from '@/components'

import { listDeletionItems } from './deletionItems'
import { useClientArchiving } from './useClientArchiving'

type Props = { client: Client; visible: boolean; onClose: () => void }

export function DeleteClientSheet({ client, visible, onClose }: Props) {
  const { data, isFetching, isPaused, isError } = useClientDeletionPreviewQuery(client.id, visible)
  // Counts from an earlier opening may be outdated.
  const preview = isPaused || isError ? undefined : data
  const { deleteClient } = useClientEdits()
  const showToast = useToast()

  if (preview?.is_archived_instead) {
    return <ArchiveInsteadSheet client={client} visible={visible} onClose={onClose} />
  }

  function confirmDeletion() {
    deleteClient(client)
    onClose()
    navigateBack()
    showToast({ message: `${client.name} is deleted` })
  }

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      icon="trash-outline"
      tone="danger"
      title={`Delete ${client.name}?`}
      message="This can’t be undone. It deletes:"
      footer={
        <View className="gap-2">
          <Button
            variant="destructive"
            label="Delete client"
            disabled={isFetching}
            onPress={confirmDeletion}
          />
          <Button variant="ghost" label="Keep client" onPress={onClose} />
        </View>
      }
    >
      {isFetching ? <Skeleton height={72} /> : <DeletionList counts={preview?.record_counts} />}
    </BottomSheet>
  )
}

function DeletionList({ counts }: { counts?: Record<string, number> }) {
  return (
    <View className="gap-3">
      {listDeletionItems(counts).map(({ icon, label }) => (
        <View key={label} className="flex-row items-center gap-3">
          <Icon name={icon} size={20} color="danger" />
          <Text className="flex-1">{label}</Text>
        </View>
      ))}
      {!counts && (
        <Alert
          tone="info"
          message="If they have paid you or signed a contract, they’ll be archived instead and nothing is removed."
        />
      )}
    </View>
  )
}

function ArchiveInsteadSheet({ client, visible, onClose }: Props) {
  const { archive } = useClientArchiving(client)

  function confirmArchiving() {
    onClose()
    archive()
  }

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      icon="archive-outline"
      title="This client can’t be deleted"
      message="They have a payment or a signed contract, which your records need. Archiving takes them off your list and removes nothing."
      footer={
        <View className="gap-2">
          {client.archived_at === null && (
            <Button label="Archive instead" onPress={confirmArchiving} />
          )}
          <Button variant="ghost" label="Close" onPress={onClose} />
        </View>
      }
    />
  )
}
