import { View } from 'react-native'

import type { CrewContact, Project } from '@/api/generated'
import { Avatar, IconButton, ListCard, ListItem, SectionHeader, useSheetState } from '@/components'
import { useClientContact } from '@/features/bookings/useClientContact'

import { CrewContactSheet } from './CrewContactSheet'

type Props = { project: Project }

export function CrewSection({ project }: Props) {
  const sheet = useSheetState<CrewContact | null>()

  return (
    <>
      <SectionHeader title="Crew" />
      <ListCard>
        {project.crew_contacts.map((contact) => (
          <ContactRow key={contact.id} contact={contact} onPress={() => sheet.open(contact)} />
        ))}
        <ListItem
          icon="add"
          title="Add a crew contact"
          titleColor="primary"
          showChevron={false}
          onPress={() => sheet.open(null)}
        />
      </ListCard>
      <CrewContactSheet
        key={sheet.key}
        project={project}
        contact={sheet.subject ?? null}
        visible={sheet.visible}
        onClose={sheet.close}
      />
    </>
  )
}

function ContactRow({ contact, onPress }: { contact: CrewContact; onPress: () => void }) {
  const { call, message } = useClientContact(contact)
  const { name, role } = contact

  return (
    <ListItem
      leading={<Avatar name={name} size={36} />}
      title={name}
      subtitle={role}
      showChevron={false}
      onPress={onPress}
      actions={
        <View className="flex-row gap-2">
          {call && (
            <IconButton variant="tonal" icon="call-outline" label={`Call ${name}`} onPress={call} />
          )}
          {message && (
            <IconButton
              variant="tonal"
              icon="chatbubble-outline"
              label={`Message ${name}`}
              onPress={message}
            />
          )}
        </View>
      }
    />
  )
}
