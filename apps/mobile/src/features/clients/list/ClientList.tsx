import { router } from 'expo-router'
import { useMemo } from 'react'
import { View } from 'react-native'

import type { Client } from '@/api/generated'
import { Banner, Button, EmptyState, ScreenList } from '@/components'

import { filterClients, findDuplicatePairs } from '../clientMatching'
import { ClientRow } from '../ClientRow'

type Props = {
  clients: Client[]
  searchText: string
  isArchive: boolean
  onRefresh: () => unknown
}

export function ClientList({ clients, searchText, isArchive, onRefresh }: Props) {
  const matches = useMemo(() => filterClients(clients, searchText), [clients, searchText])
  const duplicateCount = useMemo(() => findDuplicatePairs(clients).length, [clients])
  const query = searchText.trim()
  const showsDuplicates = duplicateCount > 0 && !isArchive && query === ''

  return (
    <ScreenList
      grouped
      data={matches}
      keyExtractor={(client) => client.id}
      renderItem={({ item }) => (
        <ClientRow client={item} onPress={() => router.push(`/clients/${item.id}`)} />
      )}
      onRefresh={onRefresh}
      ListHeaderComponent={showsDuplicates ? <DuplicatesBanner count={duplicateCount} /> : null}
      ListEmptyComponent={<EmptyClientList query={query} isArchive={isArchive} />}
    />
  )
}

function DuplicatesBanner({ count }: { count: number }) {
  return (
    <View className="mb-3">
      <Banner
        tone="accent"
        icon="git-merge-outline"
        title={count === 1 ? '1 possible duplicate' : `${count} possible duplicates`}
        onPress={() => router.push('/clients/duplicates')}
      />
    </View>
  )
}

function EmptyClientList({ query, isArchive }: { query: string; isArchive: boolean }) {
  if (query) {
    return (
      <EmptyState
        compact
        motif="search"
        title={`No ${isArchive ? 'archived' : 'active'} client matches “${query}”`}
        message="Try part of a name, a phone number or an email."
      />
    )
  }
  if (isArchive) {
    return (
      <EmptyState
        motif="clients"
        title="Nobody is archived"
        message="Archive a client you no longer see. Everything about them is kept."
      />
    )
  }
  return (
    <EmptyState
      motif="clients"
      title="Start your client book"
      message="Keep allergies, products, photos and paperwork together, client by client."
      action={{ label: 'Add a client', icon: 'add', onPress: () => router.push('/clients/new') }}
    >
      <Button
        variant="ghost"
        label="Import from a file"
        onPress={() => router.push('/clients/import')}
      />
    </EmptyState>
  )
}
