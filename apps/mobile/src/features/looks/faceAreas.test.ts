import { buildProduct } from '@/api/looks'

import { applyProductColors } from './faceAreas'

const TEAL = '#38877F'
const INK = '#223B46'
const tealShadow = buildProduct({ area: 'eyes', color: TEAL })
const inkShadow = buildProduct({ area: 'eyes', color: INK })

test('the first eye product colours the lids and the second the creases', () => {
  expect(applyProductColors({}, [], [tealShadow, inkShadow])).toEqual({
    lid_left: TEAL,
    lid_right: TEAL,
    crease_left: INK,
    crease_right: INK,
  })
})

test('a region that was coloured by hand keeps its colour', () => {
  expect(applyProductColors({ lid_left: INK }, [], [tealShadow])).toEqual({
    lid_left: INK,
    lid_right: TEAL,
  })
})

test('removing a product clears its regions', () => {
  expect(applyProductColors({ lid_left: TEAL, lid_right: TEAL }, [tealShadow], [])).toEqual({})
})
