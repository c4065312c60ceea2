import type { FormikProps } from 'formik'
import { useEffect, useEffectEvent } from 'react'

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

/** Services are taken at today's duration and price, and a deleted one is left out. */
function getRepeatValues(booking: Booking, services: Service[]): Partial<BookingFormValues> {
  const { location_type, address, travel_before_min, travel_after_min } = booking
  const items = booking.items.flatMap((item) => {
    if (!item.service_id) return { ...toItemValues(item), id: createId(), party_member_id: null }
    const service = services.find(({ id }) => id === item.service_id)
    return service ? createItem(service) : []
  })
  return { items, location_type, address, travel_before_min, travel_after_min }
}

function hasOwnDetails({ kind, items, location_type, address }: BookingFormValues): boolean {
  return (
    kind !== 'single' ||
    items.length > 0 ||
    location_type !== EMPTY_FORM_VALUES.location_type ||
    address !== ''
  )
}

/** Copies the services and location of the client's latest appointment into a blank form. */
export function useRepeatBookingPrefill(formik: FormikProps<BookingFormValues>): void {
  const services = useServicesQuery().data
  const latestBooking = useClientBookingsQuery(formik.values.client_id || undefined).data?.find(
    ({ kind, status }) => kind === 'single' && status !== 'cancelled',
  )

  const applyPrefill = useEffectEvent(() => {
    if (!latestBooking || !services || hasOwnDetails(formik.values)) return
    const values = { ...formik.values, ...getRepeatValues(latestBooking, services) }
    // A prefill alone is not an unsaved change.
    if (formik.dirty) void formik.setValues(values)
    else formik.resetForm({ values })
  })

  const sourceId = services && latestBooking?.id
  useEffect(() => {
    if (sourceId) applyPrefill()
  }, [sourceId])
}
