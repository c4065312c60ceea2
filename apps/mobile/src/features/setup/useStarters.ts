import { useState } from 'react'

import { buildWindows, type Period, type WeeklyWindow } from '@/features/availability/weeklyHours'
import type { WorkType } from '@/features/businessProfile/WorkTypesField'
import type { MoneyFormat } from '@/formatting/money'

import { listStarterServices, listStarterWindows, type StarterService } from './starters'

export type StarterChoice = StarterService & { isIncluded: boolean }

/** The suggestions for `workTypes`, with the artist's edits applied. */
export function useStarters(workTypes: WorkType[], moneyFormat: MoneyFormat) {
  const [editedServices, setEditedServices] = useState<Record<string, StarterChoice>>({})
  const [editedWindows, setEditedWindows] = useState<WeeklyWindow[] | null>(null)
  const windows = editedWindows ?? listStarterWindows(workTypes)

  return {
    isEdited: editedWindows !== null || Object.keys(editedServices).length > 0,
    services: listStarterServices(workTypes, moneyFormat).map(
      (service) => editedServices[service.key] ?? { ...service, isIncluded: true },
    ),
    windows,
    updateService: (service: StarterChoice) =>
      setEditedServices({ ...editedServices, [service.key]: service }),
    replaceHours: (weekdays: number[], periods: Period[]) =>
      setEditedWindows([
        ...windows.filter(({ weekday }) => !weekdays.includes(weekday)),
        ...buildWindows(weekdays, periods),
      ]),
  }
}
