import type { Routes } from '../routing'
import { accountRoutes } from './account'
import { activityRoutes } from './activities'
import { authRoutes } from './auth'
import { availabilityRoutes } from './availability'
import { bookingRoutes } from './bookings'
import { bridalRoutes } from './bridal'
import { businessRoutes } from './business'
import { calendarFeedRoutes } from './calendarFeed'
import { cardPaymentRoutes } from './cardPayments'
import { clientRoutes } from './clients'
import { documentRoutes } from './documents'
import { expenseRoutes } from './expenses'
import { lookRoutes } from './looks'
import { mediaRoutes } from './media'
import { planRoutes } from './plan'
import { projectRoutes } from './projects'
import { paperworkRoutes } from './paperwork'
import { rateCardRoutes } from './rateCards'
import { reminderRoutes } from './reminders'
import { searchRoutes } from './search'
import { seriesRoutes } from './series'
import { serviceRoutes } from './services'
import { travelZoneRoutes } from './travelZones'

export const routes: Routes = {
  ...accountRoutes,
  ...activityRoutes,
  ...authRoutes,
  ...availabilityRoutes,
  ...bookingRoutes,
  ...bridalRoutes,
  ...businessRoutes,
  ...calendarFeedRoutes,
  ...cardPaymentRoutes,
  ...clientRoutes,
  ...documentRoutes,
  ...expenseRoutes,
  ...lookRoutes,
  ...mediaRoutes,
  ...planRoutes,
  ...projectRoutes,
  ...paperworkRoutes,
  ...rateCardRoutes,
  ...reminderRoutes,
  ...searchRoutes,
  ...seriesRoutes,
  ...serviceRoutes,
  ...travelZoneRoutes,
}
