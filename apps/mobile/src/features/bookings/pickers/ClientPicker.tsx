import { useState } from 'react'

import { useClientQuery } from '@/api/clients'
import { BottomSheet, PickerField } from '@/components'

import { ClientOptions } from './ClientOptions'
import { NewClientSheet } from './NewClientSheet'

type Props = {
  label: string
  value: string | null
  onChange: (clientId: string) => void
  error?: string
  /** Opens the list at once while no client is chosen. */
  autoOpen?: boolean
}

export function ClientPicker({ label, value, onChange, error, autoOpen = false }: Props) {
  const client = useClientQuery(value || undefined).data
  const [isListOpen, setIsListOpen] = useState(autoOpen && !value)
  const [newClientName, setNewClientName] = useState<string | null>(null)

  function selectClient(clientId: string) {
    setIsListOpen(false)
    setNewClientName(null)
    onChange(clientId)
  }

  return (
    <>
      <PickerField
        label={label}
        error={error}
        placeholder="Choose a client"
        valueText={client?.name}
        onPress={() => setIsListOpen(true)}
      />
      <BottomSheet
        visible={isListOpen}
        onClose={() => setIsListOpen(false)}
        title="Who is it for?"
        body="fixed"
      >
        <ClientOptions selectedId={value} onSelect={selectClient} onCreate={setNewClientName} />
      </BottomSheet>
      {newClientName !== null && (
        <NewClientSheet
          initialName={newClientName}
          onCreated={selectClient}
          onClose={() => setNewClientName(null)}
        />
      )}
    </>
  )
}
