import { useListQuery } from '@/offline/queries'
import { useRecordEdits } from '@/offline/useRecordEdits'

import {
  listPatchTests,
  type PatchTest,
  type PatchTestCreate,
  type PatchTestUpdate,
} from './generated'
import { createRecordFields, omitUndefined } from './records'

type NewPatchTest = PatchTestCreate & Pick<PatchTest, 'validity_months'>

/** A new patch test with the server's defaults. */
export function buildPatchTest(values: NewPatchTest): PatchTest {
  return {
    member_name: '',
    site: '',
    result: 'pending',
    notes: '',
    ...omitUndefined(values),
    ...createRecordFields(values.id),
  }
}

/** The tests of these clients and of their guests and talent, latest first. */
export function usePatchTestsQuery(clientIds: string[]) {
  return useListQuery({
    resourceType: 'patch_tests',
    params: { client_ids: clientIds },
    fetchPage: (page) => listPatchTests({ query: { client_ids: clientIds, ...page } }),
    filter: (test) => clientIds.includes(test.client_id),
    compare: (left, right) => right.tested_on.localeCompare(left.tested_on),
  })
}

export function useUpcomingPatchTestsQuery() {
  return useListQuery({
    resourceType: 'patch_tests',
    params: { upcoming: true },
    fetchPage: (page) => listPatchTests({ query: { upcoming: true, ...page } }),
    invalidatedBy: ['bookings'],
  })
}

export function usePatchTestEdits() {
  const edits = useRecordEdits<PatchTest, PatchTestCreate, PatchTestUpdate>(
    'patch_tests',
    '/patch-tests',
  )
  return {
    createPatchTest(values: NewPatchTest) {
      const record = buildPatchTest(values)
      edits.create({ body: values, record, label: `Add a patch test of ${record.product}` })
    },
    updatePatchTest(test: PatchTest, patch: PatchTestUpdate) {
      const label = `Edit the patch test of ${test.product}`
      edits.update({ id: test.id, baseRecord: test, patch, label })
    },
    deletePatchTest(test: PatchTest) {
      edits.remove({ id: test.id, label: `Delete the patch test of ${test.product}` })
    },
  }
}
