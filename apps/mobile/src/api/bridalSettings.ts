import { mapQueryResult, useListQuery } from '@/offline/queries'
import { useMutationQueue } from '@/offline/useMutationQueue'

import { getBridalSettings, type BridalSettings, type BridalSettingsUpdate } from './generated'

export function useBridalSettingsQuery() {
  const query = useListQuery({
    resourceType: 'bridal_settings',
    fetchPage: async () => ({ data: { items: [(await getBridalSettings()).data] } }),
    invalidatedBy: ['services'],
  })
  return mapQueryResult(query, ([settings]) => settings as BridalSettings)
}

export function useBridalSettingsEdits() {
  const queue = useMutationQueue()
  return {
    updateBridalSettings({ id }: Pick<BridalSettings, 'id'>, patch: BridalSettingsUpdate) {
      if (Object.keys(patch).length === 0) return
      queue.enqueue({
        method: 'PATCH',
        path: '/bridal-settings',
        body: patch,
        resourceType: 'bridal_settings',
        recordId: id,
        change: { type: 'update', fields: patch },
        label: 'Edit bridal prices and timing',
      })
    },
  }
}
