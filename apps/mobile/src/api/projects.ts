import { useListQuery, useRecordQuery } from '@/offline/queries'
import { useRecordEdits } from '@/offline/useRecordEdits'

import { BOOKING_RESOURCE, compareStartTimes } from './bookings'
import {
  getProject,
  listBookings,
  listProjects,
  type Project,
  type ProjectCreate,
  type ProjectUpdate,
} from './generated'
import { createRecordFields, omitUndefined } from './records'

export const PROJECT_CHILD_KEYS = ['crew_contacts', 'attachments'] as const

type ProjectValues = Omit<ProjectCreate, (typeof PROJECT_CHILD_KEYS)[number]>

/** A new project with the server's defaults. */
export function buildProject(values: ProjectValues): Project {
  return {
    kind: 'wedding',
    payer_id: null,
    notes: '',
    rates: null,
    po_number: '',
    net_days: null,
    crew_contacts: [],
    attachments: [],
    ...omitUndefined(values),
    ...createRecordFields(values.id),
  }
}

export function useProjectQuery(id: string | null | undefined) {
  return useRecordQuery({
    resourceType: 'projects',
    id: id ?? undefined,
    fetchRecord: (project_id) => getProject({ path: { project_id } }),
  })
}

export function useClientProjectsQuery(clientId: string) {
  return useListQuery({
    resourceType: 'projects',
    params: { client_id: clientId },
    fetchPage: (page) => listProjects({ query: { client_id: clientId, ...page } }),
    filter: (project) => project.client_id === clientId,
  })
}

export function useUpcomingProjectsQuery() {
  return useListQuery({
    resourceType: 'projects',
    params: { upcoming: true },
    fetchPage: (page) => listProjects({ query: { upcoming: true, ...page } }),
    invalidatedBy: ['bookings'],
  })
}

/** Earliest first, of any status. */
export function useProjectBookingsQuery(projectId: string) {
  return useListQuery({
    ...BOOKING_RESOURCE,
    params: { project_id: projectId },
    fetchPage: (page) => listBookings({ query: { project_id: projectId, ...page } }),
    filter: (booking) => booking.project_id === projectId,
    compare: compareStartTimes,
  })
}

export function useProjectEdits() {
  const edits = useRecordEdits<Project, ProjectCreate, ProjectUpdate>(
    'projects',
    '/projects',
    PROJECT_CHILD_KEYS,
  )
  return {
    createProject(values: ProjectValues): string {
      const record = buildProject(values)
      edits.create({ body: values, record, label: `Add ${record.title}` })
      return record.id
    },
    updateProject(project: Project, patch: ProjectUpdate) {
      edits.update({ id: project.id, baseRecord: project, patch, label: `Edit ${project.title}` })
    },
    deleteProject(project: Project) {
      edits.remove({ id: project.id, label: `Delete ${project.title}` })
    },
  }
}
