import { Avatar, IconButton, ScreenLayout } from '@/components'
import { AllergyAlert } from '@/features/bookings/AllergyAlert'
import { identifyPerson } from '@/features/looks/people'
import { PersonLookSection } from '@/features/looks/PersonLookSection'
import { PersonPatchTestsSection } from '@/features/patchTests/PersonPatchTestsSection'

import { MemberAnswersSection } from './MemberAnswersSection'
import { MemberBoundary, type MemberIds, type MemberProps } from './MemberBoundary'
import { MemberDetailsSection } from './MemberDetailsSection'
import { MemberPhotosSection } from './MemberPhotosSection'
import { MemberRecordSection } from './MemberRecordSection'
import { openMemberEditor } from './partyNavigation'
import { useMemberAllergies } from './useMemberAllergies'

export function MemberScreen(ids: MemberIds) {
  return (
    <MemberBoundary {...ids} navigationTitle="Person">
      {(props) => <MemberDetail {...props} />}
    </MemberBoundary>
  )
}

function MemberDetail({ booking, member }: MemberProps) {
  const getAllergies = useMemberAllergies(booking)
  const person = identifyPerson(booking, member)

  return (
    <ScreenLayout
      navigation="back"
      navigationTitle={booking.kind === 'production' ? 'Talent' : 'Party member'}
      title={member.name}
      subtitle={member.role}
      titleLeading={<Avatar hasRing size={56} variant="inverse" name={member.name} />}
      actions={
        <IconButton
          variant="inverse"
          icon="create-outline"
          label={`Edit ${member.name}`}
          onPress={() => openMemberEditor(booking, member)}
        />
      }
    >
      <AllergyAlert allergies={getAllergies(member)} />
      <MemberDetailsSection booking={booking} member={member} />
      <MemberAnswersSection booking={booking} member={member} />
      <PersonLookSection booking={booking} person={person} />
      <MemberPhotosSection booking={booking} member={member} />
      <PersonPatchTestsSection booking={booking} person={person} />
      <MemberRecordSection booking={booking} member={member} />
    </ScreenLayout>
  )
}
