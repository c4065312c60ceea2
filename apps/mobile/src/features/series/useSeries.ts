import type { Booking } from '@/api/generated'
import { useSeriesBookingsQuery, useSeriesListQuery } from '@/api/series'
import { toEpochMs } from '@/formatting/time'

/** The series of `booking`, with its bookings from today on that can still change. */
export function useSeries(booking: Booking) {
  const series = useSeriesListQuery().data?.find(
    ({ id, client_id }) => id === booking.series_id && client_id === booking.client_id,
  )
  const upcomingBookings = (useSeriesBookingsQuery().data ?? []).filter(
    ({ series_id, client_id, status }) =>
      series_id === series?.id &&
      client_id === series.client_id &&
      (status === 'confirmed' || status === 'requested'),
  )
  const followingBookings = upcomingBookings.filter(
    ({ start_at }) => toEpochMs(start_at) > toEpochMs(booking.start_at),
  )
  return { series, upcomingBookings, followingBookings }
}
