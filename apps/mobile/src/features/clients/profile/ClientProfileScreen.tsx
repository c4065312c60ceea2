import { router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'

import { useBusiness } from '@/api/business'
import { getAllergyAlert } from '@/api/clients'
import type { Client } from '@/api/generated'
import { Avatar, Banner, ChipTabs, IconButton, ScreenLayout } from '@/components'
import { UnreviewedFormsAlert } from '@/features/paperwork/UnreviewedFormsAlert'
import { ClientPhotos } from '@/features/photos/ClientPhotos'
import { useClientAvatar } from '@/features/photos/useClientAvatar'
import { useRefreshScreen } from '@/offline/useRefreshScreen'

import { ClientBoundary } from '../ClientBoundary'
import { describeContact } from '../clientText'
import { ArchivedAlert } from './ArchivedAlert'
import { ClientMenu } from './ClientMenu'
import { ContactActions } from './ContactActions'
import { DocumentsTab } from './DocumentsTab'
import { HistoryTab } from './HistoryTab'
import { NotesTab } from './NotesTab'
import { OverviewTab } from './OverviewTab'
import { parseProfileTab, PROFILE_TABS, type ProfileTab } from './profileTabs'
import { SkinTab } from './SkinTab'

export function ClientProfileScreen() {
  const { id, tab } = useLocalSearchParams<{ id: string; tab?: string }>()

  return (
    <ClientBoundary clientId={id} navigationTitle="Client">
      {(client) => <ClientProfile client={client} initialTab={parseProfileTab(tab)} />}
    </ClientBoundary>
  )
}

type Props = { client: Client; initialTab: ProfileTab }

function ClientProfile({ client, initialTab }: Props) {
  const [tab, setTab] = useState(initialTab)
  const { country } = useBusiness()
  const refreshScreen = useRefreshScreen()
  const avatarSource = useClientAvatar(client.id)
  const allergies = getAllergyAlert(client)
  const subtitleParts = [client.is_company && 'Company', describeContact(client, country)]

  return (
    <ScreenLayout
      navigation="back"
      navigationTitle="Client"
      title={client.name}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      titleLeading={
        <Avatar name={client.name} source={avatarSource} size={64} variant="inverse" hasRing />
      }
      actions={
        <>
          <IconButton
            variant="inverse"
            icon="create-outline"
            label="Edit client"
            onPress={() => router.push(`/clients/${client.id}/edit`)}
          />
          <ClientMenu client={client} />
        </>
      }
      headerContent={<ContactActions client={client} />}
      onRefresh={refreshScreen}
    >
      <ChipTabs options={PROFILE_TABS} value={tab} onChange={setTab} />
      <ArchivedAlert client={client} />
      {allergies !== '' && <Banner tone="danger" title="Allergies" message={allergies} />}
      <UnreviewedFormsAlert clientId={client.id} />
      {tab === 'overview' && <OverviewTab client={client} onOpenTab={setTab} />}
      {tab === 'skin' && <SkinTab client={client} />}
      {tab === 'history' && <HistoryTab client={client} />}
      {tab === 'photos' && <ClientPhotos client={client} />}
      {tab === 'documents' && <DocumentsTab client={client} />}
      {tab === 'notes' && <NotesTab client={client} />}
    </ScreenLayout>
  )
}
