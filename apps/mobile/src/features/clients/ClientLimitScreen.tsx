import { ScreenLayout } from '@/components'

import { ClientLimitNotice } from './ClientLimitNotice'

export function ClientLimitScreen() {
  return (
    <ScreenLayout navigation="close" navigationTitle="Client limit">
      <ClientLimitNotice />
    </ScreenLayout>
  )
}
