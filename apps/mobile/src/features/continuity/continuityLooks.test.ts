import { makeBooking, makeClient, makeInstant } from '@test/factories'
import { makeLook } from '@test/lookFactories'

import { listReferenceLooks, searchLooks } from './continuityLooks'

const client = makeClient()

function makeDayLook(dayOffset: number, values: object) {
  return makeLook(makeBooking({ client, start_at: makeInstant('07:00', dayOffset) }), values)
}

test.each([
  ['iso', ['ball']],
  ['14', ['ball']],
  ['scene 22', ['ball']],
  ['22a', ['ball']],
  ['41', ['storm']],
  ['4', []],
  ['', ['ball', 'storm']],
])('%j finds %j', (query, expectedTitles) => {
  const looks = [
    makeDayLook(0, { character: 'Isolde', title: 'ball', scenes: ['14', '22A'] }),
    makeDayLook(1, { character: 'Marlow', title: 'storm', scenes: ['40-43', '140'] }),
  ]

  expect(searchLooks(looks, query).map(({ title }) => title)).toEqual(expectedTitles)
})

test('the best reference is the earliest day with the same look number', () => {
  const today = makeDayLook(0, { look_number: '2' })
  const otherLook = makeDayLook(-1, { look_number: '3' })
  const repeat = makeDayLook(-2, { look_number: '2' })
  const original = makeDayLook(-9, { look_number: '2' })

  expect(listReferenceLooks([today, otherLook, repeat, original], today)).toEqual([
    original,
    repeat,
    otherLook,
  ])
})
