import { buildExpense, type ExpenseValues } from '@/api/expenses'
import { zExpenseCreate } from '@/api/generated/zod.gen'

import { createCollectionRoutes } from '../collection'

export const expenseRoutes = createCollectionRoutes({
  table: 'expenses',
  path: '/expenses',
  build: (body: ExpenseValues) => buildExpense(body),
  createSchema: zExpenseCreate,
  filter: ({ booking_id, project_id, date }, query, api) =>
    (!query.has('booking_id') || query.get('booking_id') === booking_id) &&
    (!query.has('project_id') ||
      query.get('project_id') === project_id ||
      (booking_id !== null &&
        query.get('project_id') === api.get('bookings', booking_id).project_id)) &&
    (query.get('start_date') ?? date) <= date &&
    date <= (query.get('end_date') ?? date),
})
