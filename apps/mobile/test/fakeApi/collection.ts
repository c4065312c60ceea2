import type { z } from 'zod'

import { applyPatch, type Fields, type Identified } from '@/offline/patches'

import type { FakeApi } from './FakeApi'
import { createFieldError, HttpError, type FakeRequest, type Routes } from './routing'

type CollectionOptions<Item, CreateBody> = {
  table: string
  path: string
  /** Builds a new record from a create's body; the app's own `build…` function fits. */
  build: (body: CreateBody, api: FakeApi) => Item
  /** The generated schema of the create body, against which bodies are validated. */
  createSchema?: z.ZodObject
  childKeys?: readonly string[]
  filter?: (record: Item, query: URLSearchParams, api: FakeApi) => boolean
  compare?: (left: Item, right: Item) => number
  /** Throws an HttpError to refuse a create or an update. */
  validate?: (record: Item, api: FakeApi) => void
}

export function paginate<Item>(records: Item[], query: URLSearchParams) {
  const startIndex = Number(query.get('cursor') ?? 0)
  const endIndex = startIndex + Number(query.get('limit') ?? 50)
  return {
    items: records.slice(startIndex, endIndex),
    next_cursor: endIndex < records.length ? String(endIndex) : null,
  }
}

export function validateBody(schema: z.ZodType | undefined, body: Fields): void {
  const issue = schema?.safeParse(body).error?.issues[0]
  if (issue) throw createFieldError(issue.path.join('.'))
}

/** The part of a PATCH body that wins, field by field, on the record and on its child rows. */
export function selectLatestPatch(
  { id, body, edit }: FakeRequest,
  api: FakeApi,
  childKeys: readonly string[] = [],
): Fields {
  const patch = api.selectLatestFields(id, body, edit)
  for (const childKey of childKeys.filter((key) => key in body)) {
    patch[childKey] = (body[childKey] as (Identified & Fields)[]).map((row) =>
      row.deleted ? row : { ...api.selectLatestFields(row.id, row, edit), id: row.id },
    )
  }
  return patch
}

/** Refuses a change to a child row that does not exist and lacks `requiredField`. */
export function checkChildRows(rows: object[], requiredField: string): void {
  if (rows.some((row) => !(row as Fields)[requiredField]))
    throw new HttpError(409, 'child_not_found')
}

/** The list, create, read, update and delete routes of one table. */
export function createCollectionRoutes<Item extends Identified, CreateBody>(
  options: CollectionOptions<Item, CreateBody>,
): Routes {
  const { table, path, build, createSchema, childKeys, filter, compare, validate } = options
  return {
    [`GET ${path}`]: ({ query }, api) => {
      const records = (api.list(table) as Item[]).filter(
        (item) => filter?.(item, query, api) ?? true,
      )
      return paginate(compare ? records.sort(compare) : records, query)
    },
    [`POST ${path}`]: ({ body }, api) => {
      validateBody(createSchema, body)
      const record = build(body as CreateBody, api)
      validate?.(record, api)
      return api.insert(table, record)
    },
    [`GET ${path}/:id`]: ({ id }, api) => api.get(table, id),
    [`PATCH ${path}/:id`]: (request, api) => {
      validateBody(createSchema?.partial(), request.body)
      const patch = selectLatestPatch(request, api, childKeys)
      const record = applyPatch(api.get(table, request.id), patch, childKeys)
      validate?.(record as Item, api)
      return api.update(table, request.id, record)
    },
    [`DELETE ${path}/:id`]: ({ id }, api) => api.remove(table, id),
  }
}
