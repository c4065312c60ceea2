import type { Look, LookProduct } from '@/api/generated'
import { formatDay } from '@/features/documents/documentText'
import type { Formatters } from '@/formatting/useFormatters'

export function joinDetails(details: (string | false | undefined)[]): string {
  return details.filter(Boolean).join(' · ')
}

export function describeProduct({ brand, name }: Pick<LookProduct, 'brand' | 'name'>): string {
  return `${brand} ${name}`.trim()
}

function describeScenes(scenes: string[]): string {
  if (scenes.length === 0) return ''
  return `${scenes.length === 1 ? 'Scene' : 'Scenes'} ${scenes.join(', ')}`
}

export function describeContinuity({ look_number, scenes, story_day }: Look): string {
  return joinDetails([
    look_number && `Look ${look_number}`,
    describeScenes(scenes),
    story_day && `Day ${story_day}`,
  ])
}

export function formatVisitDate({ visit_at }: Look, format: Formatters): string {
  return formatDay(format.toWallClock(visit_at).date, format)
}

export function getLookName({ character, title }: Look): string {
  return [character, title].filter(Boolean).join(', ') || 'Look'
}

export function hasContinuity({ character, look_number, scenes, story_day }: Look): boolean {
  return Boolean(character || look_number || story_day) || scenes.length > 0
}

/** Splits a comma-separated field into its distinct entries. */
export function splitList(text: string): string[] {
  return [...new Set(text.split(/[,;\n]/).map((entry) => entry.trim()))].filter(Boolean)
}
