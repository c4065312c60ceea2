// How the booking editor's location fields follow one another.
import type { Booking, Client, TravelZone } from '@/api/generated'
import type { BookingFormValues } from '@/features/bookings/editor/bookingFormValues'

export function applyZone(
  values: BookingFormValues,
  zone: TravelZone | undefined,
): BookingFormValues {
  return {
    ...values,
    travel_zone_id: zone?.id ?? null,
    travel_fee_cents: zone?.fee_cents ?? null,
    travel_before_min: zone?.travel_min ?? 0,
    travel_after_min: zone?.travel_min ?? 0,
  }
}

export function applySavedAddress(values: BookingFormValues, client: Client): BookingFormValues {
  return {
    ...values,
    address: client.address,
    access_notes: values.access_notes || client.access_notes,
  }
}

/** A house call starts with the client's saved address. The studio drops what was filled in. */
export function applyLocationType(
  previousValues: BookingFormValues,
  location_type: Booking['location_type'],
  client: Client | undefined,
): BookingFormValues {
  let values = { ...previousValues, location_type }
  if (location_type === 'mobile' && client && values.address === '') {
    return applySavedAddress(values, client)
  }
  if (location_type !== 'studio') return values
  if (values.travel_zone_id !== null) values = applyZone(values, undefined)
  if (values.address === client?.address) values = { ...values, address: '' }
  if (values.access_notes === client?.access_notes) values = { ...values, access_notes: '' }
  return values
}
