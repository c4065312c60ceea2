import { useFormikContext } from 'formik'
import { useState } from 'react'

import { FormTextField, ListCard, ListItem, SectionHeader } from '@/components'

import type { DocumentFormValues } from './documentFormValues'

export function BillingFields() {
  const { po_number, bill_to_name, bill_to_address } = useFormikContext<DocumentFormValues>().values
  const [isExpanded, setIsExpanded] = useState(
    Boolean(po_number || bill_to_name || bill_to_address),
  )

  if (!isExpanded) {
    return (
      <ListCard>
        <ListItem
          icon="business-outline"
          title="Billing details"
          subtitle="PO number, or bill a company or another payer"
          onPress={() => setIsExpanded(true)}
        />
      </ListCard>
    )
  }
  return (
    <>
      <SectionHeader title="Billing details" />
      <FormTextField name="po_number" label="PO number" autoCapitalize="characters" />
      <FormTextField
        name="bill_to_name"
        label="Bill to"
        hint="Leave empty to bill the client."
        autoCapitalize="words"
      />
      <FormTextField name="bill_to_address" label="Billing address" multiline />
    </>
  )
}
