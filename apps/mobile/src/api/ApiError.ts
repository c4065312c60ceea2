import { AxiosError, isAxiosError } from 'axios'
import { z } from 'zod'

export type ErrorDetails = Record<string, unknown>

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.unknown()).nullish(),
})
const fieldErrorsSchema = z.record(z.string(), z.array(z.string())).catch({})

/** The error of every API call. `status` is null when no response arrived. */
export class ApiError extends Error {
  override readonly name = 'ApiError'

  constructor(
    readonly code: string,
    message: string,
    readonly status: number | null = null,
    readonly details: ErrorDetails = {},
  ) {
    super(message)
  }

  /** The messages of a `validation_failed` error, by field path. */
  get fieldErrors(): Record<string, string[]> {
    return getFieldErrors(this.details)
  }

  /** Whether the same request may succeed later. */
  get isTransient(): boolean {
    if (this.status === null || this.code === 'unexpected_response') return true
    return this.status >= 500 || [401, 408, 429].includes(this.status)
  }
}

export function getFieldErrors(details: ErrorDetails): Record<string, string[]> {
  return fieldErrorsSchema.parse(details.fields)
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error
  if (!isAxiosError(error)) return new ApiError('unexpected_error', String(error))

  if (!error.response) {
    const isTimeout = error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT
    return new ApiError(isTimeout ? 'timeout' : 'network_error', error.message)
  }

  const { status, data } = error.response
  const body = errorBodySchema.safeParse(data).data
  if (body) return new ApiError(body.code, body.message, status, body.details ?? {})
  // A proxy or a captive portal answered in place of the server.
  const code = status === 413 ? 'body_too_large' : 'unexpected_response'
  return new ApiError(code, error.message, status)
}
