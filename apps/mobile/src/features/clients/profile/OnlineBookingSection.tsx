import { useClientEdits } from '@/api/clients'
import type { Client } from '@/api/generated'
import { ListCard, SectionHeader, Switch } from '@/components'

type Props = { client: Client }

export function OnlineBookingSection({ client }: Props) {
  const { updateClient } = useClientEdits()

  return (
    <>
      <SectionHeader title="Online booking" />
      <ListCard>
        <Switch
          label="No deposit needed"
          subtitle="When they book with this name and email."
          value={client.is_deposit_exempt}
          onChange={(is_deposit_exempt) => updateClient(client, { is_deposit_exempt })}
        />
        <Switch
          label="Block online booking"
          subtitle="With this email or phone, every time shows as just taken. You can still book them."
          value={client.is_booking_blocked}
          onChange={(is_booking_blocked) => updateClient(client, { is_booking_blocked })}
        />
      </ListCard>
    </>
  )
}
