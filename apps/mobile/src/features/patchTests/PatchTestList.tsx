import type { PatchTest } from '@/api/generated'
import { ListCard, ListItem, useSheetState } from '@/components'
import { formatDay } from '@/features/documents/documentText'
import { joinDetails } from '@/features/looks/lookText'
import type { PersonKey } from '@/features/looks/people'
import { useFormatters } from '@/formatting/useFormatters'

import { PatchTestBadge } from './PatchTestBadge'
import { getLastValidDate } from './patchTestRules'
import { PatchTestSheet } from './PatchTestSheet'

type Props = {
  person: PersonKey & { name: string }
  tests: PatchTest[]
  /** The date on which the tests must be valid. */
  date: string
}

export function PatchTestList({ person, tests, date }: Props) {
  const format = useFormatters()
  const sheet = useSheetState<PatchTest | undefined>()

  return (
    <>
      <ListCard>
        {tests.map((test) => (
          <ListItem
            key={test.id}
            title={test.product}
            subtitle={joinDetails([
              formatDay(test.tested_on, format),
              test.site,
              test.result === 'passed' && `until ${formatDay(getLastValidDate(test), format)}`,
            ])}
            trailing={<PatchTestBadge test={test} date={date} />}
            showChevron={false}
            onPress={() => sheet.open(test)}
          />
        ))}
        <ListItem
          icon="bandage-outline"
          title="Record a patch test"
          titleColor="primary"
          accessibilityLabel={`Record a patch test for ${person.name}`}
          showChevron={false}
          onPress={() => sheet.open(undefined)}
        />
      </ListCard>
      <PatchTestSheet
        key={sheet.key}
        visible={sheet.visible}
        person={person}
        test={sheet.subject}
        onClose={sheet.close}
      />
    </>
  )
}
