import { router } from 'expo-router'

import { useBusiness } from '@/api/business'
import type { Client } from '@/api/generated'
import { Card, DescriptionList, SectionHeader, Text } from '@/components'
import { formatPhone } from '@/formatting/phone'
import { useFormatters } from '@/formatting/useFormatters'

import type { EditorSection } from '../editor/ClientFormFields'

type DetailSectionProps = {
  client: Client
  title: string
  editorSection: EditorSection
  items: { label: string; value: string | null }[]
  emptyText?: string
}

export function DetailSection({
  client,
  title,
  editorSection,
  items,
  emptyText,
}: DetailSectionProps) {
  const isEmpty = items.every(({ value }) => !value)
  const label = isEmpty ? 'Add' : 'Edit'

  return (
    <>
      <SectionHeader
        title={title}
        action={{
          label,
          accessibilityLabel: `${label} ${title.toLowerCase()}`,
          onPress: () => router.push(`/clients/${client.id}/edit?section=${editorSection}`),
        }}
      />
      <Card>
        {isEmpty ? (
          <Text color="textSecondary">{emptyText}</Text>
        ) : (
          <DescriptionList items={items} />
        )}
      </Card>
    </>
  )
}

type Props = { client: Client }

export function ContactSection({ client }: Props) {
  const { country } = useBusiness()
  const format = useFormatters()
  const hasDetails = Boolean(client.phone ?? client.email ?? client.address)

  return (
    <DetailSection
      client={client}
      title="Contact"
      editorSection="contact"
      emptyText="Add a phone number or an email, to reach them and send paperwork."
      items={[
        { label: 'Phone', value: client.phone && formatPhone(client.phone, country) },
        { label: 'Email', value: client.email },
        { label: 'Address', value: client.address },
        { label: 'Parking and access', value: client.access_notes },
        {
          label: 'Added',
          value: hasDetails ? format.formatDate(client.created_at, 'monthYear') : null,
        },
      ]}
    />
  )
}

export function BillingSection({ client }: Props) {
  if (!client.is_company) return null

  return (
    <DetailSection
      client={client}
      title="Billing"
      editorSection="contact"
      emptyText="Who invoices go to, and the address to print on them."
      items={[
        { label: 'Billing contact', value: client.billing_contact },
        { label: 'Billing email', value: client.billing_email },
        { label: 'Billing address', value: client.billing_address },
      ]}
    />
  )
}
