import { useFormikContext } from 'formik'

import type { Booking } from '@/api/generated'
import { Banner, Button, FormTextField, ScreenLayout } from '@/components'
import { EventTitleField } from '@/features/projects/EventTitleField'

import { ClientFields } from './ClientFields'
import { KindField, StatusField } from './choiceFields'
import { LocationFields } from './LocationFields'
import { PartyFields } from './PartyFields'
import { ServiceFields } from './ServiceFields'
import { TimeFields } from './TimeFields'

type Props = {
  /** The booking as the form's current values would save it. */
  draft: Booking
  isNew?: boolean
  /** Offers the planner for several days or a hold. */
  onPlanProduction?: () => void
}

export function BookingForm({ draft, isNew = false, onPlanProduction }: Props) {
  const { submitForm, isSubmitting } = useFormikContext()

  return (
    <ScreenLayout
      navigation="close"
      navigationTitle={isNew ? 'New booking' : 'Edit booking'}
      footer={
        <Button label="Save booking" disabled={isSubmitting} onPress={() => void submitForm()} />
      }
    >
      <KindField />
      {onPlanProduction && draft.kind === 'production' && (
        <Banner
          tone="info"
          icon="bookmark-outline"
          title="Plan a production"
          message="Pick several dates, hold them, and use your rate card."
          onPress={onPlanProduction}
        />
      )}
      <ClientFields draft={draft} />
      <EventTitleField />
      <ServiceFields draft={draft} />
      <TimeFields draft={draft} />
      <PartyFields />
      <LocationFields />
      {isNew && <StatusField />}
      <FormTextField name="notes" label="Notes" hint="Only you see these." multiline />
    </ScreenLayout>
  )
}
