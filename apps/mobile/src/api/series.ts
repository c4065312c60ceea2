import { toEpochMs } from '@/formatting/time'
import { useFormatters } from '@/formatting/useFormatters'
import { useListQuery } from '@/offline/queries'
import { useRecordEdits } from '@/offline/useRecordEdits'

import { BOOKING_RESOURCE, compareStartTimes } from './bookings'
import {
  listBookings,
  listSeries,
  type Series,
  type SeriesCreate,
  type SeriesNotice,
} from './generated'
import { createRecordFields, omitUndefined } from './records'

/** A new series with the server's defaults. */
export function buildSeries(values: SeriesCreate): Series {
  return {
    frequency: 'weekly',
    interval: 1,
    ...omitUndefined(values),
    ...createRecordFields(values.id),
  }
}

export function useSeriesListQuery() {
  return useListQuery({ resourceType: 'series', fetchPage: (page) => listSeries({ query: page }) })
}

/** The bookings of every series from today on, so that "all following" is complete offline. */
export function useSeriesBookingsQuery() {
  const format = useFormatters()
  const params = { in_series: true, start_at: format.toInstant(format.getToday(), 0) }
  return useListQuery({
    ...BOOKING_RESOURCE,
    params,
    fetchPage: (page) => listBookings({ query: { ...params, ...page } }),
    filter: ({ series_id, start_at }) =>
      series_id !== null && toEpochMs(start_at) >= toEpochMs(params.start_at),
    compare: compareStartTimes,
  })
}

export function useSeriesEdits() {
  const edits = useRecordEdits<Series, SeriesCreate, never>('series', '/series')
  return {
    createSeries(values: SeriesCreate): string {
      const record = buildSeries(values)
      edits.create({ body: values, record, label: 'Start a series' })
      return record.id
    },
    /** Queue it after the bookings' edits, which are sent with `notify_client: false`. */
    notifyClient(id: string, notice: SeriesNotice) {
      edits.runAction({ id, action: 'notify', body: notice, fields: {}, label: 'Email the dates' })
    },
  }
}
