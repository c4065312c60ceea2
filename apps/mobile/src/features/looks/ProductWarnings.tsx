import type { Booking, LookProduct } from '@/api/generated'
import { usePatchTestsQuery } from '@/api/patchTests'
import { Alert } from '@/components'
import { formatDay } from '@/features/documents/documentText'
import { useMemberAllergies } from '@/features/party/useMemberAllergies'
import { findFailedTest } from '@/features/patchTests/patchTestRules'
import { useFormatters } from '@/formatting/useFormatters'

import { findAllergens } from './allergyMatching'
import { filterByPerson, listClientIds, type Person } from './people'

type Props = { booking: Booking; person: Person; products: LookProduct[] }

/** One alert for each product that matches the person's allergies or failed their patch test. */
export function ProductWarnings({ booking, person, products }: Props) {
  const format = useFormatters()
  const getMemberAllergies = useMemberAllergies(booking)
  const allergies = person.member ? getMemberAllergies(person.member) : booking.client.allergies
  const allTests = usePatchTestsQuery(listClientIds(booking)).data ?? []
  const tests = filterByPerson(allTests, booking, person)

  function describeRisk(product: LookProduct): string | undefined {
    const allergens = findAllergens(product, allergies)
    if (allergens.length > 0) return `matches ${person.name}’s allergy: ${allergens.join(', ')}.`
    const failedTest = findFailedTest(tests, product)
    return failedTest && `failed a patch test on ${formatDay(failedTest.tested_on, format)}.`
  }

  return products.map((product) => {
    const message = describeRisk(product)
    return message ? <Alert key={product.id} title={product.name} message={message} /> : null
  })
}
