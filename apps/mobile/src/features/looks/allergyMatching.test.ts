import { buildProduct } from '@/api/looks'

import { findAllergens } from './allergyMatching'

const LATEX_NOTE = 'Latex. Use latex-free lash glue and sponges.'

test.each([
  [LATEX_NOTE, { name: 'Liquid Latex' }, ['latex']],
  [LATEX_NOTE, { name: 'Lash glue', tags: ['LATEX'] }, ['latex']],
  [LATEX_NOTE, { name: 'Latex-free lash glue' }, []],
  [LATEX_NOTE, { name: 'Lash glue', tags: ['latex free'] }, []],
  ['Reacts to parabens', { name: 'Primer', tags: ['methylparaben'] }, ['parabens']],
  ['Nuts and lanolin', { name: 'Lanolin balm', tags: ['nut oil'] }, ['nuts', 'lanolin']],
  ['Sensitive skin, no known allergies', { name: 'Skin tint' }, []],
  ['Red dye', { name: 'Powdered bronzer' }, []],
  ['', { name: 'Liquid latex' }, []],
])('%j against %j matches %j', (allergies, product, expectedAllergens) => {
  expect(findAllergens(buildProduct(product), allergies)).toEqual(expectedAllergens)
})
