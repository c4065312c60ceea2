import { useListQuery } from '@/offline/queries'
import { useRecordEdits } from '@/offline/useRecordEdits'

import {
  listExtraHours,
  type ExtraHours,
  type ExtraHoursCreate,
  type ExtraHoursUpdate,
} from './generated'
import { createRecordFields } from './records'

export function buildExtraHours(values: ExtraHoursCreate): ExtraHours {
  return { ...values, ...createRecordFields(values.id) }
}

export function useExtraHoursQuery() {
  return useListQuery({
    resourceType: 'extra_hours',
    fetchPage: (page) => listExtraHours({ query: page }),
    compare: (left, right) =>
      Date.parse(left.date) - Date.parse(right.date) || left.start_min - right.start_min,
  })
}

export function useExtraHoursEdits() {
  const edits = useRecordEdits<ExtraHours, ExtraHoursCreate, ExtraHoursUpdate>(
    'extra_hours',
    '/extra-hours',
  )
  return {
    createExtraHours(values: ExtraHoursCreate): string {
      const record = buildExtraHours(values)
      edits.create({ body: values, record, label: 'Add extra hours' })
      return record.id
    },
    updateExtraHours(extraHours: ExtraHours, patch: ExtraHoursUpdate) {
      edits.update({
        id: extraHours.id,
        baseRecord: extraHours,
        patch,
        label: 'Change extra hours',
      })
    },
    deleteExtraHours(extraHours: ExtraHours) {
      edits.remove({ id: extraHours.id, label: 'Remove extra hours' })
    },
  }
}
