import { router } from 'expo-router'
import { View } from 'react-native'

import type { Client } from '@/api/generated'
import { Button, Card, Divider, EmptyState, IconTile, Text } from '@/components'

type Props = { client: Client }

export function NotesTab({ client }: Props) {
  const openEditor = () => router.push(`/clients/${client.id}/edit?section=notes`)

  if (!client.private_notes.trim()) {
    return (
      <EmptyState
        compact
        title="No private notes"
        message="How to prepare, what to avoid, what to ask next time. Only you see these."
        action={{
          label: 'Add notes',
          variant: 'tonal',
          icon: 'lock-closed-outline',
          onPress: openEditor,
        }}
      />
    )
  }
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon="lock-closed-outline" />
        <Text variant="bodyStrong" className="flex-1">
          Only you see these
        </Text>
        <Button
          size="small"
          variant="tonal"
          label="Edit"
          accessibilityLabel="Edit notes"
          onPress={openEditor}
        />
      </View>
      <Divider />
      <Text selectable>{client.private_notes}</Text>
    </Card>
  )
}
