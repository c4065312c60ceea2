import { useListQuery } from '@/offline/queries'
import { useRecordEdits } from '@/offline/useRecordEdits'

import {
  listBlockedDates,
  type BlockedDate,
  type BlockedDateCreate,
  type BlockedDateUpdate,
} from './generated'
import { createRecordFields, omitUndefined } from './records'

export function buildBlockedDate(values: BlockedDateCreate): BlockedDate {
  return {
    end_date: null,
    start_min: null,
    end_min: null,
    reason: '',
    ...omitUndefined(values),
    ...createRecordFields(values.id),
  }
}

export function useBlockedDatesQuery() {
  return useListQuery({
    resourceType: 'blocked_dates',
    fetchPage: (page) => listBlockedDates({ query: page }),
    compare: (left, right) => Date.parse(left.date) - Date.parse(right.date),
  })
}

export function useBlockedDateEdits() {
  const edits = useRecordEdits<BlockedDate, BlockedDateCreate, BlockedDateUpdate>(
    'blocked_dates',
    '/blocked-dates',
  )
  return {
    createBlockedDate(values: BlockedDateCreate): string {
      const record = buildBlockedDate(values)
      edits.create({ body: values, record, label: 'Block time off' })
      return record.id
    },
    updateBlockedDate(blockedDate: BlockedDate, patch: BlockedDateUpdate) {
      edits.update({ id: blockedDate.id, baseRecord: blockedDate, patch, label: 'Change time off' })
    },
    deleteBlockedDate(blockedDate: BlockedDate) {
      edits.remove({ id: blockedDate.id, label: 'Remove time off' })
    },
  }
}
