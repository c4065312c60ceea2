import type { Service } from '@/api/generated'
import {
  buildWindows,
  listDayPeriods,
  type WeeklyWindow,
} from '@/features/availability/weeklyHours'
import type { WorkType } from '@/features/businessProfile/WorkTypesField'
import type { MoneyFormat } from '@/formatting/money'

import { suggestPriceCents } from './localPrices'

type StarterOptions = Partial<Pick<Service, 'offered_at' | 'patch_test_lead_h'>> & {
  /** Who is booked for this service when a wedding inquiry is accepted. */
  weddingRole?: 'bride' | 'party'
}

/** A null price means by quote. */
export type StarterService = StarterOptions & {
  key: string
  name: string
  duration_min: number
  buffer_min: number
  price_cents: number | null
}

type ServiceDefaults = StarterOptions & {
  name: string
  durationMin: number
  bufferMin: number
  usdPrice: number | null
}

type Starter = {
  services: ServiceDefaults[]
  weekdays: number[]
  startHour: number
  endHour: number
}

const STARTERS: Record<WorkType, Starter> = {
  bridal: {
    services: [
      { name: 'Bridal trial', durationMin: 90, bufferMin: 15, usdPrice: 150 },
      {
        name: 'Bridal makeup',
        durationMin: 90,
        bufferMin: 30,
        usdPrice: 300,
        weddingRole: 'bride',
      },
      {
        name: 'Bridal party makeup',
        durationMin: 45,
        bufferMin: 10,
        usdPrice: 110,
        weddingRole: 'party',
      },
    ],
    weekdays: [5, 6, 0],
    startHour: 7,
    endHour: 16,
  },
  freelance: {
    services: [
      { name: 'Event makeup', durationMin: 60, bufferMin: 15, usdPrice: 120 },
      { name: 'Makeup lesson', durationMin: 90, bufferMin: 15, usdPrice: 150 },
    ],
    weekdays: [2, 3, 4, 5, 6],
    startHour: 9,
    endHour: 18,
  },
  mobile: {
    services: [
      {
        name: 'Makeup at your home',
        durationMin: 60,
        bufferMin: 30,
        usdPrice: 140,
        offered_at: 'mobile',
      },
      { name: 'Group glam', durationMin: 180, bufferMin: 30, usdPrice: null, offered_at: 'mobile' },
    ],
    weekdays: [3, 4, 5, 6],
    startHour: 10,
    endHour: 19,
  },
  editorial: {
    services: [
      { name: 'Headshot makeup', durationMin: 60, bufferMin: 15, usdPrice: 140 },
      {
        name: 'Half-day shoot',
        durationMin: 240,
        bufferMin: 30,
        usdPrice: 450,
        offered_at: 'mobile',
      },
      {
        name: 'Full-day shoot',
        durationMin: 480,
        bufferMin: 30,
        usdPrice: null,
        offered_at: 'mobile',
      },
    ],
    weekdays: [1, 2, 3, 4, 5],
    startHour: 8,
    endHour: 18,
  },
  special_effects: {
    services: [
      { name: 'Character makeup', durationMin: 120, bufferMin: 30, usdPrice: 200 },
      {
        name: 'Wounds and ageing',
        durationMin: 90,
        bufferMin: 30,
        usdPrice: 160,
        patch_test_lead_h: 48,
      },
      {
        name: 'Prosthetic application',
        durationMin: 180,
        bufferMin: 45,
        usdPrice: null,
        patch_test_lead_h: 48,
      },
    ],
    weekdays: [1, 2, 3, 4, 5, 6],
    startHour: 9,
    endHour: 18,
  },
}

export function listStarterServices(
  workTypes: readonly WorkType[],
  moneyFormat: MoneyFormat,
): StarterService[] {
  return workTypes
    .flatMap((workType) => STARTERS[workType].services)
    .map(({ name, durationMin, bufferMin, usdPrice, ...options }) => ({
      ...options,
      key: name,
      name,
      duration_min: durationMin,
      buffer_min: bufferMin,
      price_cents: usdPrice === null ? null : suggestPriceCents(usdPrice, moneyFormat),
    }))
}

/** The union of each kind's hours. */
export function listStarterWindows(workTypes: readonly WorkType[]): WeeklyWindow[] {
  const windows = workTypes.flatMap((workType) => {
    const { weekdays, startHour, endHour } = STARTERS[workType]
    return buildWindows(weekdays, [{ start_min: startHour * 60, end_min: endHour * 60 }])
  })
  const weekdays = [...new Set(windows.map(({ weekday }) => weekday))]
  return weekdays.flatMap((weekday) => buildWindows([weekday], listDayPeriods(windows, weekday)))
}
