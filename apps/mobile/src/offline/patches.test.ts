import { applyPatch, diffValues, mergePatches } from './patches'

describe('diffValues', () => {
  test('lists only the changed fields', () => {
    expect(diffValues({ name: 'Dana', notes: '' }, { name: 'Dana', notes: 'Dry' })).toEqual({
      notes: 'Dry',
    })
  })

  test('replaces an array that is not a child key whole', () => {
    expect(diffValues({ tags: ['a', 'b'] }, { tags: ['b'] })).toEqual({ tags: ['b'] })
  })

  test('lists changed, added and deleted child rows', () => {
    const kept = { id: 'kept', name: 'Lashes', qty: 1 }
    const changed = { id: 'changed', name: 'Trial', qty: 1 }
    const added = { id: 'added', name: 'Travel', qty: 1 }
    const initial = { items: [kept, changed, { id: 'deleted', name: 'Hair', qty: 1 }] }

    const patch = diffValues(initial, { items: [kept, { ...changed, qty: 2 }, added] }, ['items'])

    expect(patch).toEqual({
      items: [{ id: 'changed', qty: 2 }, added, { id: 'deleted', deleted: true }],
    })
  })
})

describe('applyPatch', () => {
  const record = {
    items: [
      { id: 'first', sort: 0 },
      { id: 'second', sort: 1 },
    ],
  }

  test('removes a deleted child row and keeps the unlisted ones', () => {
    const patched = applyPatch(record, { items: [{ id: 'first', deleted: true }] }, ['items'])

    expect(patched.items).toEqual([{ id: 'second', sort: 1 }])
  })

  test('orders child rows by sort', () => {
    const patched = applyPatch(record, { items: [{ id: 'first', sort: 2 }] }, ['items'])

    expect(patched.items.map(({ id }) => id)).toEqual(['second', 'first'])
  })
})

test('mergePatches keeps the deletion of a child row', () => {
  const deletion = { id: 'first', deleted: true }

  const merged = mergePatches({ items: [{ id: 'first', qty: 2 }] }, { items: [deletion] }, [
    'items',
  ])

  expect(merged).toEqual({ items: [deletion] })
})
