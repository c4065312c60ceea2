import { router } from 'expo-router'

import { Button, EmptyState, ListCard, ListItem, ScreenLayout } from '@/components'
import { UpgradeButton } from '@/features/plan/UpgradeButton'

import { FREE_CLIENT_LIMIT } from './useClientLimit'

export function ClientLimitScreen() {
  return (
    <ScreenLayout
      navigation="close"
      navigationTitle="Client limit"
      footer={
        <>
          <UpgradeButton />
          <Button
            label="Choose a client to archive"
            variant="outline"
            onPress={() => router.dismissTo('/clients')}
          />
        </>
      }
    >
      <EmptyState
        motif="clients"
        title="Your client list is full"
        message={`The free plan holds ${FREE_CLIENT_LIMIT} active clients.`}
      />
      <ListCard>
        <ListItem
          icon="archive-outline"
          title="Archive someone to make room"
          subtitle="Their notes, photos and history are all kept."
        />
        <ListItem
          icon="globe-outline"
          title="Your booking page stays open"
          subtitle="New clients can always book online."
        />
      </ListCard>
    </ScreenLayout>
  )
}
