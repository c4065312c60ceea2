import { useBusiness } from '@/api/business'
import { FormikProvider, useFormik } from 'formik'
import { useState } from 'react'

import { useBookingQuery } from '@/api/bookings'
import type { Booking, PartyMember } from '@/api/generated'
import {
  Button,
  Card,
  createValidator,
  Field,
  FormTextField,
  FormTimeField,
  ScreenLayout,
  useUnsavedChangesGuard,
} from '@/components'
import { BookingBoundary } from '@/features/bookings/BookingBoundary'
import { ItemList } from '@/features/bookings/editor/ItemList'
import { ChoiceChipsField } from '@/features/clients/editor/ChoiceChipsField'
import { useSaveTimeline } from '@/features/timeline/useSaveTimeline'

import { MemberBoundary, type MemberIds } from './MemberBoundary'
import {
  createMemberFormValues,
  memberFormSchema,
  toMemberFormValues,
  toMemberPatch,
} from './memberForm'
import { BRIDE_ROLE } from './members'

const PARTY_ROLES = [
  BRIDE_ROLE,
  'Maid of honor',
  'Bridesmaid',
  'Mother of the bride',
  'Mother of the groom',
  'Groom',
  'Flower girl',
  'Guest',
]

export function NewMemberScreen({ bookingId }: { bookingId: string }) {
  const bookingQuery = useBookingQuery(bookingId)

  return (
    <BookingBoundary query={bookingQuery} navigationTitle="Add person">
      {(booking) => <MemberForm booking={booking} />}
    </BookingBoundary>
  )
}

export function EditMemberScreen(ids: MemberIds) {
  return (
    <MemberBoundary {...ids} navigationTitle="Edit person">
      {(props) => <MemberForm {...props} />}
    </MemberBoundary>
  )
}

function MemberForm({ booking, member }: { booking: Booking; member?: PartyMember }) {
  const { country } = useBusiness()
  const { savePartyPatch } = useSaveTimeline(booking)
  const [initialValues] = useState(() =>
    member
      ? toMemberFormValues(booking, member, country)
      : createMemberFormValues(booking, country),
  )
  const formik = useFormik({
    initialValues,
    validate: createValidator(memberFormSchema),
    onSubmit: saveMember,
  })
  const { leaveScreen } = useUnsavedChangesGuard(formik.dirty)
  const isParty = booking.kind === 'party'

  async function saveMember() {
    const patch = toMemberPatch(member ? initialValues : null, formik.values)
    if (await savePartyPatch(patch)) leaveScreen()
  }

  return (
    <FormikProvider value={formik}>
      <ScreenLayout
        navigation="close"
        navigationTitle={member ? 'Edit person' : 'Add person'}
        footer={
          <Button
            label="Save person"
            disabled={formik.isSubmitting}
            onPress={() => void formik.submitForm()}
          />
        }
      >
        <FormTextField name="name" label="Name" autoCapitalize="words" />
        {isParty ? (
          <ChoiceChipsField name="role" label="Role" choices={PARTY_ROLES} />
        ) : (
          <FormTextField name="role" label="Role" />
        )}
        <Field label="Services">
          <Card padded={false} className="px-4">
            <ItemList memberId={initialValues.id} addLabel="Add service" />
          </Card>
        </Field>
        <FormTextField name="allergies" label="Allergies" hint="Only you see these." multiline />
        {isParty && (
          <FormTimeField
            name="ready_by_min"
            label="Ready earlier, by"
            hint="Only if they must leave before the others."
            clearable
          />
        )}
        <FormTextField name="phone" label="Phone" keyboardType="phone-pad" />
        <FormTextField
          name="email"
          label="Email"
          keyboardType="email-address"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </ScreenLayout>
    </FormikProvider>
  )
}
