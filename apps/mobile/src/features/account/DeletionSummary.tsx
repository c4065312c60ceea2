import { router } from 'expo-router'
import { useContext } from 'react'

import { BusinessContext } from '@/api/business'
import { Alert, Card, IconTile, Link, Text } from '@/components'

type Props = { email: string }

export function DeletionSummary({ email }: Props) {
  const business = useContext(BusinessContext)

  return (
    <>
      <Card className="gap-2">
        <IconTile round icon="trash-outline" tone="danger" size={48} />
        <Text role="heading" variant="title2" className="mt-1">
          This can’t be undone
        </Text>
        <Text color="textSecondary">
          It erases {email} with all its clients, bookings, invoices, contracts and photos.
        </Text>
        {business && (
          <>
            <Text color="textSecondary">
              Your booking page and every link you’ve sent stop working. Clients with upcoming
              bookings aren’t told.
            </Text>
            <Link
              icon="download-outline"
              label="Export your data first"
              className="-mb-2"
              onPress={() => router.push('/account/export')}
            />
          </>
        )}
      </Card>
      {business?.plan === 'pro' && (
        <Alert
          tone="warning"
          title="Cancel Pro too."
          message="Deleting your account doesn’t end the subscription. Cancel it in your app store."
        />
      )}
    </>
  )
}
