import { useBusiness } from '@/api/business'
import type { ClientSummary } from '@/api/generated'
import { Divider, IconButton, ListItem } from '@/components'
import { useClientContact } from '@/features/bookings/useClientContact'
import { formatPhone } from '@/formatting/phone'

type Props = { contact: Pick<ClientSummary, 'name' | 'phone' | 'email'> }

/** The phone number and email of someone who may have no profile. Pressing either one uses it. */
export function ContactRow({ contact: { name, phone, email } }: Props) {
  const { country } = useBusiness()
  const { call, message } = useClientContact({ phone, email: null })
  const sendMail = useClientContact({ phone: null, email }).message

  return (
    <>
      {phone ? (
        <ListItem
          icon="call-outline"
          title={formatPhone(phone, country)}
          accessibilityLabel={`Call ${name}`}
          onPress={call ?? undefined}
          actions={
            message && (
              <IconButton
                variant="tonal"
                icon="chatbubble-outline"
                label={`Message ${name}`}
                onPress={message}
              />
            )
          }
        />
      ) : null}
      {phone && email ? <Divider /> : null}
      {email && sendMail ? (
        <ListItem
          icon="mail-outline"
          title={email}
          accessibilityLabel={`Email ${name}`}
          showChevron={false}
          onPress={sendMail}
        />
      ) : null}
    </>
  )
}
