export type Fields = Record<string, unknown>
export type Identified = { id: string }

type ChildRow = Identified & Fields
type ChildPatch<Row> = Identified & Partial<Row> & { deleted?: boolean }

/** The changed fields of `Values`. Under each `ChildKey` it lists the changed child rows. */
export type Patch<Values, ChildKey extends keyof Values = never> = Partial<
  Omit<Values, ChildKey>
> & {
  [Key in ChildKey]?: NonNullable<Values[Key]> extends readonly (infer Row)[]
    ? ChildPatch<Row>[]
    : never
}

function getChildRows(fields: object, childKey: string): ChildRow[] {
  return ((fields as Fields)[childKey] ?? []) as ChildRow[]
}

function diffFields(initial: Fields, edited: Fields): Fields {
  return Object.fromEntries(
    Object.entries(edited).filter(
      ([key, value]) =>
        value !== undefined && JSON.stringify(value) !== JSON.stringify(initial[key]),
    ),
  )
}

function diffChildRows(initialRows: ChildRow[], editedRows: ChildRow[]): ChildRow[] {
  const changedRows = editedRows.flatMap((editedRow) => {
    const initialRow = initialRows.find((row) => row.id === editedRow.id) ?? {}
    const changedFields = diffFields(initialRow, editedRow)
    return Object.keys(changedFields).length > 0 ? [{ id: editedRow.id, ...changedFields }] : []
  })
  const deletedRows = initialRows
    .filter((initialRow) => !editedRows.some((row) => row.id === initialRow.id))
    .map(({ id }) => ({ id, deleted: true }))
  return [...changedRows, ...deletedRows]
}

/**
 * Builds a PATCH body from a form's initial and edited values. Rows under `childKeys` are matched
 * by id; any other array is replaced whole. An undefined value is unchanged, and null clears.
 */
export function diffValues<Values extends object, ChildKey extends keyof Values & string = never>(
  initial: Values,
  edited: Values,
  childKeys: readonly ChildKey[] = [],
): Patch<Values, ChildKey> {
  const entries = Object.entries(diffFields(initial as Fields, edited as Fields)).flatMap(
    ([key, value]): [string, unknown][] => {
      if (!childKeys.includes(key as ChildKey)) return [[key, value]]
      const rows = diffChildRows(getChildRows(initial, key), getChildRows(edited, key))
      return rows.length > 0 ? [[key, rows]] : []
    },
  )
  return Object.fromEntries(entries) as Patch<Values, ChildKey>
}

/** Combines two patches of one record into one; `later` wins on each field. */
export function mergePatches(earlier: object, later: Fields, childKeys: readonly string[]): Fields {
  const merged: Fields = { ...earlier, ...later }
  for (const childKey of childKeys.filter((key) => key in later)) {
    const rowsById = new Map(getChildRows(earlier, childKey).map((row) => [row.id, row]))
    for (const row of getChildRows(later, childKey)) {
      rowsById.set(row.id, row.deleted ? row : { ...rowsById.get(row.id), ...row })
    }
    merged[childKey] = [...rowsById.values()]
  }
  return merged
}

/** Applies `patch` as the server does. Child rows that have a `sort` field are ordered by it. */
export function applyPatch<Target extends object>(
  target: Target,
  patch: Fields,
  childKeys: readonly string[] = [],
): Target {
  const merged = mergePatches(target, patch, childKeys)
  for (const childKey of childKeys.filter((key) => key in patch)) {
    merged[childKey] = getChildRows(merged, childKey)
      .filter((row) => !row.deleted)
      .sort((left, right) => Number(left.sort) - Number(right.sort) || 0)
  }
  return merged as Target
}
