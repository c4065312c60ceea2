import type { z } from 'zod'

import {
  zAvailabilityWindowCreate,
  zBlockedDateCreate,
  zBookingCreate,
  zClientCreate,
  zDocumentCreate,
  zExpenseCreate,
  zExtraHoursCreate,
  zLookCreate,
  zPatchTestCreate,
  zProjectCreate,
  zRateCardCreate,
  zServiceCreate,
  zTemplateCreate,
  zTravelZoneCreate,
} from '@/api/generated/zod.gen'
import type { IconName } from '@/components'

type RecordType = {
  icon: IconName
  /** The screen on which a refused edit can be corrected. */
  getEditPath?: (recordId: string) => string
  /** The body of its create route. With it, a record deleted elsewhere can be restored. */
  createSchema?: z.ZodObject
}

/** What the sync screen knows of each resource type. */
const RECORD_TYPES: Record<string, RecordType> = {
  application_plans: { icon: 'hourglass-outline' },
  activities: { icon: 'notifications-outline' },
  availability_windows: {
    icon: 'time-outline',
    getEditPath: () => '/availability',
    createSchema: zAvailabilityWindowCreate,
  },
  blocked_dates: {
    icon: 'time-outline',
    getEditPath: () => '/availability',
    createSchema: zBlockedDateCreate,
  },
  bookings: {
    icon: 'calendar-outline',
    getEditPath: (id) => `/bookings/${id}/edit`,
    createSchema: zBookingCreate,
  },
  bridal_settings: { icon: 'heart-outline', getEditPath: () => '/bridal-settings' },
  businesses: { icon: 'storefront-outline', getEditPath: () => '/business-profile' },
  clients: {
    icon: 'person-outline',
    getEditPath: (id) => `/clients/${id}/edit`,
    createSchema: zClientCreate,
  },
  documents: {
    icon: 'receipt-outline',
    getEditPath: (id) => `/documents/${id}/edit`,
    createSchema: zDocumentCreate,
  },
  invoice_settings: { icon: 'receipt-outline', getEditPath: () => '/invoice-settings' },
  expenses: {
    icon: 'wallet-outline',
    getEditPath: (id) => `/expenses/${id}`,
    createSchema: zExpenseCreate,
  },
  extra_hours: {
    icon: 'time-outline',
    getEditPath: () => '/availability',
    createSchema: zExtraHoursCreate,
  },
  inquiries: { icon: 'mail-outline' },
  looks: {
    icon: 'color-palette-outline',
    getEditPath: (id) => `/looks/${id}/edit`,
    createSchema: zLookCreate,
  },
  media: { icon: 'image-outline' },
  party_answers: { icon: 'clipboard-outline' },
  patch_tests: { icon: 'bandage-outline', createSchema: zPatchTestCreate },
  photos: { icon: 'camera-outline' },
  portfolio_items: { icon: 'images-outline', getEditPath: (id) => `/portfolio/${id}/edit` },
  projects: {
    icon: 'albums-outline',
    getEditPath: (id) => `/projects/${id}/edit`,
    createSchema: zProjectCreate,
  },
  rate_cards: {
    icon: 'pricetags-outline',
    getEditPath: (id) => `/rate-cards/${id}`,
    createSchema: zRateCardCreate,
  },
  reminder_settings: { icon: 'notifications-outline', getEditPath: () => '/reminders' },
  sent_documents: { icon: 'clipboard-outline', getEditPath: (id) => `/sent-documents/${id}` },
  series: { icon: 'sync-outline' },
  services: {
    icon: 'brush-outline',
    getEditPath: (id) => `/services/${id}`,
    createSchema: zServiceCreate,
  },
  templates: {
    icon: 'document-text-outline',
    getEditPath: (id) => `/templates/${id}`,
    createSchema: zTemplateCreate,
  },
  travel_zones: {
    icon: 'map-outline',
    getEditPath: () => '/travel-zones',
    createSchema: zTravelZoneCreate,
  },
  timelines: { icon: 'time-outline' },
}

export function getRecordType(resourceType: string): RecordType {
  return RECORD_TYPES[resourceType] ?? { icon: 'document-text-outline' }
}
