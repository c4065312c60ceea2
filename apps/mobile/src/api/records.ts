import { createId } from '@/offline/ids'

/** The fields that every new record has. The server's answer replaces the timestamps. */
export function createRecordFields(id = createId()) {
  const now = new Date().toISOString()
  return { id, created_at: now, updated_at: now }
}

/** Drops undefined values, so that spreading `values` does not overwrite a default. */
export function omitUndefined<Values extends object>(values: Values): Values {
  return Object.fromEntries(
    Object.entries(values).filter(([, value]) => value !== undefined),
  ) as Values
}
