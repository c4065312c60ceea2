import { FakeAccounts } from './FakeAccounts'
import { FakeDatabase } from './FakeDatabase'
import { routes } from './handlers'
import { HttpError, matchRoute, type FakeRequest, type Handler, type Routes } from './routing'

export type IncomingRequest = Pick<FakeRequest, 'method' | 'path' | 'query' | 'body' | 'headers'>
export type FakeResponse = { status: number; body: unknown }

const PUBLIC_PATH_PATTERN = /^\/(auth|public|health|regions)\b/

/** The server, in memory: users, and the records of one business. */
export class FakeApi extends FakeDatabase {
  readonly accounts = new FakeAccounts()
  /** Every request that arrived, oldest first. */
  readonly requests: IncomingRequest[] = []
  private routes: Routes = routes
  private readonly storedResponses = new Map<string, { requestJson: string; body: unknown }>()

  /** Replaces one route: `api.setRoute('GET /clients', ...)`. Returns a function that restores it. */
  setRoute(pattern: string, handler: Handler): () => void {
    const previousRoutes = this.routes
    this.routes = { ...previousRoutes, [pattern]: handler }
    return () => {
      this.routes = previousRoutes
    }
  }

  /** Makes one route answer an error. Returns a function that restores it. */
  failRoute(pattern: string, ...error: ConstructorParameters<typeof HttpError>): () => void {
    return this.setRoute(pattern, () => {
      throw new HttpError(...error)
    })
  }

  handleRequest(request: IncomingRequest): FakeResponse {
    this.requests.push(request)
    try {
      const body = this.runTransaction(() => this.dispatch(request))
      return { status: body === undefined ? 204 : 200, body }
    } catch (error) {
      if (!(error instanceof HttpError)) throw error
      const { status, code, message, details } = error
      return { status, body: { code, message, details } }
    }
  }

  private dispatch(request: IncomingRequest): unknown {
    const { method, path, body, headers } = request
    const route = matchRoute(this.routes, method, path)
    if (!route) throw new HttpError(501, 'not_implemented', { route: `${method} ${path}` })
    if (!PUBLIC_PATH_PATTERN.test(path)) this.accounts.authenticate(headers.authorization)

    const idempotencyKey = headers['idempotency-key']
    const requestJson = JSON.stringify([method, path, body])
    const stored = idempotencyKey ? this.storedResponses.get(idempotencyKey) : undefined
    if (stored?.requestJson === requestJson) return stored.body
    if (stored) throw new HttpError(422, 'idempotency_key_reused')

    const edit = {
      madeAtMs: this.getNowMs() - Math.max(0, Number(headers['mutation-age-ms'] ?? 0)),
      deviceId: headers['device-id'] ?? null,
    }
    const { handler, params } = route
    const responseBody = handler({ ...request, id: params.id ?? '', params, edit }, this)
    if (idempotencyKey)
      this.storedResponses.set(idempotencyKey, { requestJson, body: responseBody })
    return responseBody
  }
}
