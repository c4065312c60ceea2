import type { Project } from '@/api/generated'

export const PROJECT_KIND_LABELS: Record<Project['kind'], string> = {
  wedding: 'Wedding',
  production: 'Production',
}

export function getDefaultProjectTitle(kind: Project['kind'], clientName: string): string {
  const suffix = kind === 'wedding' ? '’s wedding' : ' shoot'
  return clientName.slice(0, 200 - suffix.length) + suffix
}
