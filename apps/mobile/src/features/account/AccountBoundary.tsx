import type { ReactNode } from 'react'

import { useAccountQuery } from '@/api/account'
import type { Account } from '@/api/generated'
import { FormSkeleton, QueryBoundary, ScreenLayout } from '@/components'

type Props = { navigationTitle: string; children: (account: Account) => ReactNode }

/** Gives a screen that depends on the account its loading, offline and error states. */
export function AccountBoundary({ navigationTitle, children }: Props) {
  const accountQuery = useAccountQuery()
  if (accountQuery.data) return children(accountQuery.data)

  return (
    <ScreenLayout navigation="close" navigationTitle={navigationTitle}>
      <QueryBoundary query={accountQuery} skeleton={<FormSkeleton />}>
        {() => null}
      </QueryBoundary>
    </ScreenLayout>
  )
}
