import { useFormikContext } from 'formik'

import { FormSwitch, FormTextField, ListCard, SectionHeader } from '@/components'

import { ChoiceChipsField } from './ChoiceChipsField'
import type { ClientFormValues } from './clientForm'

export const EDITOR_SECTIONS = ['contact', 'skin', 'products', 'notes'] as const
export type EditorSection = (typeof EDITOR_SECTIONS)[number]

const SKIN_TYPES = ['Normal', 'Dry', 'Oily', 'Combination', 'Sensitive', 'Mature']
const UNDERTONES = ['Cool', 'Neutral', 'Warm', 'Olive']

/** Without `section`, every field is shown. */
type Props = { section?: EditorSection }

export function ClientFormFields({ section }: Props) {
  const isShown = (candidate: EditorSection) => section === undefined || section === candidate

  return (
    <>
      {isShown('contact') && <ContactFields />}
      {isShown('skin') && <SkinFields />}
      {isShown('products') && (
        <FormTextField
          name="products_used"
          label="Products used"
          hint="One product and shade per line."
          placeholder="Satin foundation, Amber 34"
          multiline
          autoFocus={section === 'products'}
        />
      )}
      {isShown('notes') && (
        <FormTextField
          name="private_notes"
          label="Private notes"
          hint="Only you see these. They never appear on your page, in emails or on invoices."
          multiline
          autoFocus={section === 'notes'}
        />
      )}
    </>
  )
}

function ContactFields() {
  const { values, errors } = useFormikContext<ClientFormValues>()
  // A hidden field with an error would block saving without saying why.
  const hasBillingError = errors.billing_contact ?? errors.billing_email ?? errors.billing_address

  return (
    <>
      <FormTextField
        name="name"
        label={values.is_company ? 'Company name' : 'Name'}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField name="phone" label="Phone" keyboardType="phone-pad" />
      <EmailField name="email" label="Email" />
      <FormTextField name="address" label="Address" autoCapitalize="words" multiline />
      {(values.address !== '' || values.access_notes !== '') && (
        <FormTextField
          name="access_notes"
          label="Parking and access"
          hint="Only you see this."
          multiline
        />
      )}
      <ListCard>
        <FormSwitch
          name="is_company"
          label="This client is a company"
          subtitle="A production, agency or brand"
        />
      </ListCard>
      {(values.is_company || hasBillingError !== undefined) && <BillingFields />}
    </>
  )
}

function BillingFields() {
  return (
    <>
      <SectionHeader title="Billing" />
      <FormTextField name="billing_contact" label="Billing contact" autoCapitalize="words" />
      <EmailField name="billing_email" label="Billing email" />
      <FormTextField
        name="billing_address"
        label="Billing address"
        autoCapitalize="words"
        multiline
      />
    </>
  )
}

function SkinFields() {
  return (
    <>
      <SectionHeader title="Skin and preferences" />
      <FormTextField
        name="allergies"
        label="Allergies"
        hint="Shown as a warning on every booking. Leave empty if there are none."
        multiline
      />
      <ChoiceChipsField name="skin_type" label="Skin type" choices={SKIN_TYPES} />
      <ChoiceChipsField name="undertone" label="Undertone" choices={UNDERTONES} />
      <FormTextField name="skin_notes" label="Skin notes" multiline />
      <FormTextField name="preferences" label="Preferences" multiline />
    </>
  )
}

function EmailField(props: { name: string; label: string }) {
  return (
    <FormTextField
      {...props}
      keyboardType="email-address"
      autoCapitalize="none"
      autoCorrect={false}
    />
  )
}
