import { useFormikContext } from 'formik'

import type { Client } from '@/api/generated'
import { useTravelZonesQuery } from '@/api/travelZones'
import { Button, FormMoneyField, FormTextField, Select } from '@/components'
import type { BookingFormValues } from '@/features/bookings/editor/bookingFormValues'
import { useFormatters } from '@/formatting/useFormatters'

import { applySavedAddress, applyZone } from './travelFormValues'
import { describeFee, describeTrip } from './travelText'

type Props = { client: Client | undefined }

/** A studio booking shows none of these, unless one still has a value. */
export function TravelFields({ client }: Props) {
  const format = useFormatters()
  const zones = useTravelZonesQuery().data ?? []
  const { values, setValues } = useFormikContext<BookingFormValues>()
  const { location_type, travel_fee_cents, access_notes } = values
  if (location_type === 'studio' && !travel_fee_cents && access_notes === '') return null

  const selectZone = (id: string | null) =>
    void setValues(
      applyZone(
        values,
        zones.find((zone) => zone.id === id),
      ),
    )

  return (
    <>
      {client?.address && client.address !== values.address ? (
        <Button
          variant="tonal"
          size="small"
          icon="bookmark-outline"
          label="Use the client’s saved address"
          onPress={() => void setValues(applySavedAddress(values, client))}
        />
      ) : null}
      <FormTextField
        name="access_notes"
        label="Parking and access"
        placeholder="Where to park, door code, which floor"
        hint="Only you see this."
        multiline
      />
      {zones.length > 0 && (
        <Select
          label="Travel zone"
          placeholder="Sets the fee and travel time"
          options={zones.map((zone) => ({
            value: zone.id,
            label: zone.name,
            subtitle: `${describeFee(zone, format)} · ${describeTrip(zone)}`,
          }))}
          value={values.travel_zone_id}
          onChange={selectZone}
          onClear={() => selectZone(null)}
        />
      )}
      <FormMoneyField name="travel_fee_cents" label="Travel fee" moneyFormat={format.moneyFormat} />
    </>
  )
}
