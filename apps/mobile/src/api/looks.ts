import { useQuery } from '@tanstack/react-query'

import { createId } from '@/offline/ids'
import { useListQuery, useRecordQuery } from '@/offline/queries'
import { useRecordEdits } from '@/offline/useRecordEdits'

import {
  getLook,
  listLooks,
  listUsedProducts,
  type Booking,
  type Look,
  type LookCreate,
  type LookProduct,
  type LookUpdate,
} from './generated'
import { useMediaPrefetch } from './media'
import { getMemberClientId } from './partyMembers'
import { useUpcomingPhotosQuery } from './photos'
import { createRecordFields, omitUndefined } from './records'

const MAX_REFERENCE_PHOTO_COUNT = 200
// A look's person and date come from its booking.
const LOOK_RESOURCE = { resourceType: 'looks', invalidatedBy: ['bookings', 'clients'] }

export type FaceArea = LookProduct['area']

export function buildProduct(values: Partial<LookProduct>): LookProduct {
  const defaults = { sort: 0, name: '', brand: '', shade: '', color: null, tags: [] }
  return { id: createId(), area: 'other', ...defaults, ...omitUndefined(values) }
}

/** A new look with the server's defaults and the fields that it derives from `booking`. */
export function buildLook(values: LookCreate, booking: Booking): Look {
  const member = booking.party_members.find(({ id }) => id === values.party_member_id)
  const clientId = member ? getMemberClientId(booking, member) : booking.client_id
  return {
    party_member_id: null,
    title: '',
    notes: '',
    face_colors: {},
    character: '',
    look_number: '',
    scenes: [],
    story_day: '',
    continuity_notes: '',
    ...omitUndefined(values),
    ...createRecordFields(values.id),
    products: (values.products ?? []).map(buildProduct),
    client_id: clientId ?? booking.client_id,
    member_name: member && clientId === null ? member.name : '',
    person_name: (member ?? booking.client).name,
    booking_client_id: booking.client_id,
    project_id: booking.project_id,
    visit_at: booking.start_at,
  }
}

function compareLatestFirst(left: Look, right: Look): number {
  return Date.parse(right.visit_at) - Date.parse(left.visit_at)
}

export function useLookQuery(id: string) {
  return useRecordQuery({
    ...LOOK_RESOURCE,
    id,
    fetchRecord: (look_id) => getLook({ path: { look_id } }),
  })
}

/** The looks of these clients and of their guests and talent, latest visit first. */
export function useClientLooksQuery(clientIds: string[]) {
  return useListQuery({
    ...LOOK_RESOURCE,
    params: { client_ids: clientIds },
    fetchPage: (page) => listLooks({ query: { client_ids: clientIds, ...page } }),
    filter: (look) => clientIds.includes(look.client_id),
    compare: compareLatestFirst,
  })
}

/** Latest visit first. */
export function useProjectLooksQuery(projectId: string) {
  return useListQuery({
    ...LOOK_RESOURCE,
    params: { project_id: projectId },
    fetchPage: (page) => listLooks({ query: { project_id: projectId, ...page } }),
    filter: (look) => look.project_id === projectId,
    compare: compareLatestFirst,
  })
}

/** The distinct products of recent looks, last used first. */
export function useUsedProductsQuery() {
  return useQuery({
    queryKey: ['used-products'],
    queryFn: async () => (await listUsedProducts()).data.items,
    meta: { invalidatedBy: ['looks'] },
  })
}

/** Keeps the looks of everyone with an upcoming booking, and their continuity photos. */
export function useLookPrefetch(): void {
  useUsedProductsQuery()
  useListQuery({
    ...LOOK_RESOURCE,
    params: { upcoming: true },
    fetchPage: (page) => listLooks({ query: { upcoming: true, ...page } }),
  })
  const referenceMediaIds = (useUpcomingPhotosQuery().data ?? [])
    .filter(({ angle, width }) => angle !== null && width !== null)
    .slice(-MAX_REFERENCE_PHOTO_COUNT)
    .map((photo) => photo.media_id)
  useMediaPrefetch(referenceMediaIds, 'large')
}

export function useLookEdits() {
  const edits = useRecordEdits<Look, LookCreate, LookUpdate>('looks', '/looks', ['products'])
  return {
    createLook(values: LookCreate, booking: Booking): string {
      const record = buildLook(values, booking)
      edits.create({ body: values, record, label: `Add a look for ${record.person_name}` })
      return record.id
    },
    updateLook(look: Look, patch: LookUpdate) {
      const label = `Edit the look of ${look.person_name}`
      edits.update({ id: look.id, baseRecord: look, patch, label })
    },
    deleteLook(look: Look) {
      edits.remove({ id: look.id, label: `Delete a look of ${look.person_name}` })
    },
  }
}
