import { makeClient } from '@test/factories'

import { listClientRows } from './clientRows'

const amara = makeClient({ name: 'Amara' })
const zuri = makeClient({ name: 'Zuri' })

test('a recent client is listed first and once', () => {
  const rows = listClientRows([amara, zuri], [zuri.id, zuri.id])

  expect(rows).toEqual(['Recent', zuri, 'Everyone else', amara])
})

test('a recent client who was archived is not listed', () => {
  expect(listClientRows([amara], [zuri.id])).toEqual([amara])
})
