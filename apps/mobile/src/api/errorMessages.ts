import { ApiError } from './ApiError'

const DEFAULT_MESSAGE = 'Something went wrong. Please try again.'

/** The user's words for each error code. */
const ERROR_MESSAGES: Record<string, string> = {
  already_exists: 'That already exists.',
  booking_conflict: 'This time overlaps another booking.',
  child_not_found: 'Part of this was removed on another device.',
  code_invalid: 'That link has expired or was already used. Ask for a new one.',
  email_unverified: 'Confirm your email first. We sent you a link.',
  invalid_credentials: 'That email and password don’t match.',
  invalid_transition: 'Its status has already changed, so this no longer applies.',
  limit_exceeded: 'That is more than Brushbook can save in one go.',
  network_error: 'You’re offline. Check your connection and try again.',
  not_found: 'This no longer exists. It may have been deleted on another device.',
  payload_too_large: 'That is too large to save.',
  plan_limit_reached: 'You’ve reached the limit of the free plan.',
  publish_blocked: 'Add a visible service and a booking window',
  rate_limited: 'Too many attempts. Wait a minute and try again.',
  record_locked: 'This is locked and can’t be changed any more.',
  service_unavailable: 'Brushbook is unavailable right now. Try again in a moment.',
  slug_taken: 'That page address is taken. Try another.',
  timeout: 'That took too long. Check your connection and try again.',
  unexpected_response: 'We couldn’t reach Brushbook. Try again in a moment.',
  unsynced_edits: 'An earlier edit to this hasn’t been saved. Resolve it under Sync first.',
  validation_failed: 'Some details need correcting.',
}

export function getMessageForCode(code: string): string {
  return ERROR_MESSAGES[code] ?? DEFAULT_MESSAGE
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? getMessageForCode(error.code) : DEFAULT_MESSAGE
}
