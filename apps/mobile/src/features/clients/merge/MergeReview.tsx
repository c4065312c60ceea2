import { router } from 'expo-router'
import { useState } from 'react'
import { Pressable, View } from 'react-native'

import { useBusiness } from '@/api/business'
import { useMergeClients } from '@/api/clients'
import { getErrorMessage } from '@/api/errorMessages'
import type { Client } from '@/api/generated'
import {
  Alert,
  Avatar,
  Button,
  Icon,
  ListCard,
  ListItem,
  ScreenLayout,
  SectionHeader,
  Text,
  useToast,
} from '@/components'
import { useFormatters } from '@/formatting/useFormatters'
import { useIsOnline } from '@/offline/useIsOnline'

import { describeContact } from '../clientText'

type Props = { client: Client; otherClient: Client; onChangeClient: () => void }

export function MergeReview({ client, otherClient, onChangeClient }: Props) {
  const [keptId, setKeptId] = useState(client.id)
  const duplicateId = keptId === client.id ? otherClient.id : client.id
  const merge = useMergeClients()
  const isOnline = useIsOnline()
  const showToast = useToast()

  function openMergedClient() {
    // The screens below this one may show the client that no longer exists.
    router.dismissTo('/clients')
    router.push(`/clients/${keptId}`)
    showToast({ message: 'Clients merged' })
  }

  return (
    <ScreenLayout
      navigation="close"
      navigationTitle="Merge clients"
      footer={
        <View className="gap-2">
          {merge.error && <Alert message={getErrorMessage(merge.error)} />}
          {!isOnline && <Alert tone="warning" message="Merging needs a connection." />}
          <Button
            label="Merge into one client"
            loading={merge.isPending}
            disabled={!isOnline}
            onPress={() => merge.mutate({ keptId, duplicateId }, { onSuccess: openMergedClient })}
          />
        </View>
      }
    >
      <SectionHeader
        title="Whose details to keep"
        action={{ label: 'Change', accessibilityLabel: 'Change client', onPress: onChangeClient }}
      />
      <View role="radiogroup" className="gap-3">
        {[client, otherClient].map((candidate) => (
          <ClientOption
            key={candidate.id}
            client={candidate}
            isSelected={candidate.id === keptId}
            onSelect={() => setKeptId(candidate.id)}
          />
        ))}
      </View>
      <SectionHeader title="Nothing is lost" detail="Can’t be undone" />
      <ListCard>
        <ListItem
          icon="calendar-outline"
          title="One history"
          subtitle="Bookings, photos, paperwork and payments all move over."
        />
        <ListItem
          icon="reader-outline"
          title="Both sets of notes"
          subtitle="Allergies, notes and products are combined. A different name, phone or email goes into the private notes."
        />
      </ListCard>
    </ScreenLayout>
  )
}

type ClientOptionProps = { client: Client; isSelected: boolean; onSelect: () => void }

function ClientOption({ client, isSelected, onSelect }: ClientOptionProps) {
  const { country } = useBusiness()
  const format = useFormatters()
  const lines = [
    client.email,
    describeContact({ phone: client.phone, email: null }, country),
    `Added ${format.formatDate(client.created_at, 'medium')}`,
  ]

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      className={`flex-row items-center gap-3 rounded-xl border-[1.5px] bg-surface p-4 active:opacity-70 ${isSelected ? 'border-primary' : 'border-border'}`}
    >
      <Avatar name={client.name} />
      <View className="flex-1">
        <Text variant="bodyStrong">{client.name}</Text>
        {lines.filter(Boolean).map((line) => (
          <Text
            key={line}
            variant="small"
            color="textSecondary"
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {line}
          </Text>
        ))}
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'primary' : 'borderStrong'}
      />
    </Pressable>
  )
}
