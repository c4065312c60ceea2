import { mapQueryResult, useListQuery } from '@/offline/queries'
import { useOnlineAction } from '@/offline/useOnlineAction'
import { useRecordEdits } from '@/offline/useRecordEdits'

import {
  listTimelines,
  revokeTimelineLink,
  shareTimeline,
  type Booking,
  type Timeline,
  type TimelineCreate,
  type TimelineUpdate,
} from './generated'
import { createRecordFields, omitUndefined } from './records'

/** A new timeline with the server's defaults. */
export function buildTimeline(values: TimelineCreate): Timeline {
  return {
    setup_min: 0,
    touch_up_min: 0,
    earliest_arrival_min: 0,
    ceremony_min: null,
    entries: [],
    delay_min: 0,
    public_url: null,
    ...omitUndefined(values),
    ...createRecordFields(values.id),
  }
}

/** Its data is null for a party without a timeline. Any other booking makes no request. */
export function useTimelineQuery(booking: Booking | undefined) {
  const booking_id = booking?.id
  const query = useListQuery({
    resourceType: 'timelines',
    params: { booking_id },
    fetchPage: (page) => listTimelines({ query: { booking_id, ...page } }),
    filter: (timeline) => timeline.booking_id === booking_id,
    enabled: booking?.kind === 'party',
  })
  return mapQueryResult(query, ([timeline]) => timeline ?? null)
}

export function useUpcomingTimelinesQuery() {
  return useListQuery({
    resourceType: 'timelines',
    params: { upcoming: true },
    fetchPage: (page) => listTimelines({ query: { upcoming: true, ...page } }),
  })
}

export function useTimelineEdits() {
  const edits = useRecordEdits<Timeline, TimelineCreate, TimelineUpdate>('timelines', '/timelines')
  return {
    createTimeline(values: TimelineCreate) {
      edits.create({ body: values, record: buildTimeline(values), label: 'Plan a timeline' })
    },
    updateTimeline(timeline: Timeline, patch: TimelineUpdate) {
      edits.update({ id: timeline.id, baseRecord: timeline, patch, label: 'Edit a timeline' })
    },
    deleteTimeline({ id }: Timeline) {
      edits.remove({ id, label: 'Delete a timeline' })
    },
  }
}

export function useTimelineRequests({ id, booking_id }: Timeline) {
  const path = { timeline_id: id }

  return {
    share: useOnlineAction({
      run: async (_, headers) => (await shareTimeline({ path, headers })).data,
      invalidates: ['timelines'],
      getRecordIds: () => [id, booking_id],
    }),
    revokeLink: useOnlineAction({
      run: (_, headers) => revokeTimelineLink({ path, headers }),
      invalidates: ['timelines'],
    }),
  }
}
