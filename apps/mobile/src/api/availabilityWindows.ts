import { useListQuery } from '@/offline/queries'
import { useRecordEdits } from '@/offline/useRecordEdits'

import {
  listAvailabilityWindows,
  type AvailabilityWindow,
  type AvailabilityWindowCreate,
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
  const edits = useRecordEdits<AvailabilityWindow, AvailabilityWindowCreate, never>(
    'availability_windows',
    '/availability-windows',
  )
  return {
    createAvailabilityWindow(values: AvailabilityWindowCreate): string {
      const record = buildAvailabilityWindow(values)
      edits.create({ body: values, record, label: 'Add weekly hours' })
      return record.id
    },
    deleteAvailabilityWindow(window: AvailabilityWindow) {
      edits.remove({ id: window.id, label: 'Remove weekly hours' })
    },
  }
}
