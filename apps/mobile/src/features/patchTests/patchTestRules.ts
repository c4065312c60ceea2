import type { LookProduct, PatchTest } from '@/api/generated'
import { foldText } from '@/formatting/textMatching'
import { addMonthsToDate } from '@/formatting/time'

export type TestStatus = PatchTest['result'] | 'expired'

export function getLastValidDate({ tested_on, validity_months }: PatchTest): string {
  return addMonthsToDate(tested_on, validity_months)
}

/** A failure never expires. */
export function getTestStatus(test: PatchTest, date: string): TestStatus {
  return test.result !== 'failed' && date > getLastValidDate(test) ? 'expired' : test.result
}

/** The product's latest finished test, if it failed. `tests` are one person's, latest first. */
export function findFailedTest(
  tests: PatchTest[],
  { brand, name }: Pick<LookProduct, 'brand' | 'name'>,
): PatchTest | undefined {
  const productText = foldText(`${brand} ${name}`)
  const latestTest = tests.find(
    ({ product, result }) => result !== 'pending' && productText.includes(foldText(product)),
  )
  return latestTest?.result === 'failed' ? latestTest : undefined
}
