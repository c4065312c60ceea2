import { getIn, setIn, type FormikErrors } from 'formik'
import type { ZodType } from 'zod'

/** Adapts a zod schema to formik's `validate`, keeping the first issue of each field. */
export function createValidator(schema: ZodType) {
  return function validate<Values>(values: Values): FormikErrors<Values> {
    let errors: FormikErrors<Values> = {}
    for (const { path, message } of schema.safeParse(values).error?.issues ?? []) {
      // Formik submits unless `errors` has a key, so an issue with no path needs one.
      const name = path.join('.') || 'form'
      if (getIn(errors, name) === undefined) errors = setIn(errors, name, message)
    }
    return errors
  }
}
