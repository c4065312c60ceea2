import type { FormikProps } from 'formik'
import { useEffect, useEffectEvent, useRef } from 'react'

import { useClientBookingsQuery } from '@/api/bookings'
import type { Booking, Service } from '@/api/generated'
import { useServicesQuery } from '@/api/services'
import { createId } from '@/offline/ids'

import {
  createItem,
  EMPTY_FORM_VALUES,
  toItemValues,
  type BookingFormValues,
} from './bookingFormValues'

function pickRepeatFields(values: BookingFormValues | Booking) {
  return {
    items: values.items,
    location_type: values.location_type,
    address: values.address,
    access_notes: values.access_notes,
    travel_zone_id: values.travel_zone_id,
    travel_fee_cents: values.travel_fee_cents || null,
    travel_before_min: values.travel_before_min,
    travel_after_min: values.travel_after_min,
  }
}

const EMPTY_FIELDS = pickRepeatFields(EMPTY_FORM_VALUES)

/** Services are taken at today's duration and price, and a deleted one is left out. */
export function copyRepeatFields(booking: Booking, services: Service[]) {
  const items = booking.items.flatMap((item) => {
    if (!item.service_id) return { ...toItemValues(item), id: createId(), party_member_id: null }
    const service = services.find(({ id }) => id === item.service_id)
    return service ? createItem(service) : []
  })
  return { ...pickRepeatFields(booking), items }
}

/**
 * Copies the services and location of the client's latest appointment into the form. Choosing
 * another client replaces them, unless the artist has changed them.
 */
export function useRepeatBookingPrefill(formik: FormikProps<BookingFormValues>): void {
  const services = useServicesQuery().data
  const latestBooking = useClientBookingsQuery(formik.values.client_id || undefined).data?.find(
    ({ kind, status }) => kind === 'single' && status !== 'cancelled',
  )
  const lastPrefillJson = useRef(JSON.stringify(EMPTY_FIELDS))

  const applyPrefill = useEffectEvent(() => {
    const isEdited = JSON.stringify(pickRepeatFields(formik.values)) !== lastPrefillJson.current
    if (isEdited || formik.values.kind !== 'single') return

    const fields =
      latestBooking && services ? copyRepeatFields(latestBooking, services) : EMPTY_FIELDS
    const values = { ...formik.values, ...fields }
    lastPrefillJson.current = JSON.stringify(fields)
    // A prefill alone is not an unsaved change.
    if (formik.dirty) void formik.setValues(values)
    else formik.resetForm({ values })
  })

  const sourceId = services && latestBooking?.id
  useEffect(() => applyPrefill(), [sourceId])
}
