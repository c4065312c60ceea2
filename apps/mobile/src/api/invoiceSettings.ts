import { mapQueryResult, useListQuery } from '@/offline/queries'
import { useMutationQueue } from '@/offline/useMutationQueue'

import { getInvoiceSettings, type InvoiceSettings, type InvoiceSettingsUpdate } from './generated'

export function useInvoiceSettingsQuery() {
  const query = useListQuery({
    resourceType: 'invoice_settings',
    fetchPage: async () => ({ data: { items: [(await getInvoiceSettings()).data] } }),
  })
  return mapQueryResult(query, ([settings]) => settings as InvoiceSettings)
}

export function useInvoiceSettingsEdits() {
  const queue = useMutationQueue()
  return {
    updateInvoiceSettings({ id }: InvoiceSettings, patch: InvoiceSettingsUpdate) {
      if (Object.keys(patch).length === 0) return
      queue.enqueue({
        method: 'PATCH',
        path: '/invoice-settings',
        body: patch,
        resourceType: 'invoice_settings',
        recordId: id,
        change: { type: 'update', fields: patch },
        label: 'Edit invoice settings',
      })
    },
  }
}
