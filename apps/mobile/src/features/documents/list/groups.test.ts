import { makeDocument } from '@test/documentFactories'
import { makeClient } from '@test/factories'

import { describeLateness } from './groups'

test.each([
  ['2027-04-12', 'Over 60 days late'],
  ['2027-04-13', '31–60 days late'],
  ['2027-05-12', '31–60 days late'],
  ['2027-05-13', '1–30 days late'],
  ['2027-06-11', '1–30 days late'],
  ['2027-06-12', 'Due within a week'],
  ['2027-06-19', 'Due within a week'],
  ['2027-06-20', 'Due later'],
])('on 12 June an invoice due %s is "%s"', (due_date, expectedTitle) => {
  const invoice = makeDocument(makeClient(), { due_date })

  expect(describeLateness(invoice, '2027-06-12')).toBe(expectedTitle)
})
