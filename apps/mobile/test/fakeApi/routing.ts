import type { Fields } from '@/offline/patches'

import type { FakeApi } from './FakeApi'

/** When an edit was made, on the server's clock, and on which device. */
export type Edit = { madeAtMs: number; deviceId: string | null }

export type FakeRequest = {
  method: string
  path: string
  /** The `:id` segment of the route's pattern, or ''. */
  id: string
  /** Every `:name` segment of the route's pattern. */
  params: Record<string, string>
  query: URLSearchParams
  body: Fields
  headers: Record<string, string | undefined>
  edit: Edit
}

/** Returns the response body. Undefined answers 204. */
export type Handler = (request: FakeRequest, api: FakeApi) => unknown

/** Handlers by method and path pattern: `'POST /bookings/:id/confirm'`. */
export type Routes = Record<string, Handler>

/** Thrown by a handler to answer `{code, message, details}`. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly details: Fields = {},
  ) {
    super(`status=${status} code=${code}`)
  }
}

export function createFieldError(fieldPath: string): HttpError {
  return new HttpError(422, 'validation_failed', { fields: { [fieldPath]: ['Invalid value.'] } })
}

/** Of the patterns that match, the one with the fewest `:name` segments wins. */
export function matchRoute(routes: Routes, method: string, path: string) {
  const matches = Object.entries(routes).flatMap(([pattern, handler]) => {
    const expression = new RegExp(`^${pattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`)
    const match = expression.exec(`${method} ${path}`)
    return match ? [{ handler, params: { ...match.groups } }] : []
  })
  return matches.sort(
    (left, right) => Object.keys(left.params).length - Object.keys(right.params).length,
  )[0]
}
