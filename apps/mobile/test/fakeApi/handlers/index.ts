import type { Routes } from '../routing'
import { authRoutes } from './auth'
import { availabilityRoutes } from './availability'
import { bookingRoutes } from './bookings'
import { businessRoutes } from './business'
import { clientRoutes } from './clients'
import { mediaRoutes } from './media'
import { serviceRoutes } from './services'

export const routes: Routes = {
  ...authRoutes,
  ...availabilityRoutes,
  ...bookingRoutes,
  ...businessRoutes,
  ...clientRoutes,
  ...mediaRoutes,
  ...serviceRoutes,
}
