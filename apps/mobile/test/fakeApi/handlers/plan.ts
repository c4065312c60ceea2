import type { PlanSummary } from '@/api/generated'

import type { FakeApi } from '../FakeApi'
import { HttpError, type Routes } from '../routing'
import { getBusiness } from './business'

export const VALID_RECEIPT = { store: 'app_store', receipt: 'signed-transaction' } as const

function getSummary(api: FakeApi): PlanSummary {
  const { plan } = getBusiness(api)
  return {
    plan,
    status: plan === 'pro' ? 'active' : 'never_purchased',
    store: plan === 'pro' ? 'app_store' : null,
    expires_at: null,
    clients: { count: api.list('clients').length, free_limit: 25 },
    portfolio_items: { count: api.list('portfolio_items').length, free_limit: 50 },
  }
}

export const planRoutes: Routes = {
  'GET /plan': (_request, api) => getSummary(api),
  'POST /plan/receipts': ({ body }, api) => {
    if (body.receipt !== VALID_RECEIPT.receipt) throw new HttpError(422, 'purchase_invalid')
    api.update('businesses', getBusiness(api).id, { plan: 'pro' })
    return getSummary(api)
  },
}
