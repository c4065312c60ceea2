import { useListQuery } from '@/offline/queries'
import { useRecordEdits } from '@/offline/useRecordEdits'

import {
  listAvailabilityWindows,
  type AvailabilityWindow,
  type AvailabilityWindowCreate,
  type AvailabilityWindowUpdate,
} from './generated'
import { createRecordFields } from './records'

export function buildAvailabilityWindow(values: AvailabilityWindowCreate): AvailabilityWindow {
  return { ...values, ...createRecordFields(values.id) }
}

export function useAvailabilityWindowsQuery() {
  return useListQuery({
    resourceType: 'availability_windows',
    fetchPage: (page) => listAvailabilityWindows({ query: page }),
    compare: (left, right) => left.weekday - right.weekday || left.start_min - right.start_min,
  })
}

export function useAvailabilityWindowEdits() {
  const edits = useRecordEdits<
    AvailabilityWindow,
    AvailabilityWindowCreate,
    AvailabilityWindowUpdate
  >('availability_windows', '/availability-windows')
  return {
    createAvailabilityWindow(values: AvailabilityWindowCreate): string {
      const record = buildAvailabilityWindow(values)
      edits.create({ body: values, record, label: 'Add weekly hours' })
      return record.id
    },
    updateAvailabilityWindow(window: AvailabilityWindow, patch: AvailabilityWindowUpdate) {
      edits.update({ id: window.id, baseRecord: window, patch, label: 'Change weekly hours' })
    },
    deleteAvailabilityWindow(window: AvailabilityWindow) {
      edits.remove({ id: window.id, label: 'Remove weekly hours' })
    },
  }
}
