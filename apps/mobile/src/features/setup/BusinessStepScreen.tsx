import { useFormikContext } from 'formik'

import { Button, FormTextField, SectionHeader, TextField, useFormField } from '@/components'
import { suggestSlug, type BusinessFormValues } from '@/features/businessProfile/businessForm'
import { RegionFields } from '@/features/businessProfile/RegionFields'
import { SlugField } from '@/features/businessProfile/SlugField'

import { SetupAccountMenu } from './SetupAccountMenu'
import { StepLayout } from './StepLayout'
import { useRegions } from './useRegions'

export function BusinessStepScreen() {
  const { values, setValues, handleSubmit } = useFormikContext<BusinessFormValues>()
  const regions = useRegions()
  const nameField = useFormField<string>('name')

  function changeName(name: string) {
    const isSlugEdited = values.slug !== suggestSlug(values.name)
    void setValues({ ...values, name, slug: isSlugEdited ? values.slug : suggestSlug(name) })
  }

  function changeCountry(country: string) {
    const currency = regions.countries.find(({ code }) => code === country)?.currency
    void setValues({ ...values, country, currency: currency ?? values.currency })
  }

  return (
    <StepLayout
      stepNumber={1}
      title="Your"
      titleItalic="business"
      footer={<Button label="Continue" trailingIcon="arrow-forward" onPress={handleSubmit} />}
    >
      <FormTextField name="artist_name" label="Your name" autoComplete="name" maxLength={200} />
      <TextField
        label="Business name"
        autoCapitalize="words"
        maxLength={200}
        value={values.name}
        error={nameField.error}
        onChangeText={changeName}
        onBlur={nameField.markTouched}
      />
      <SlugField slug={values.slug} hint="The end of the link that clients book you from." />
      <SectionHeader title="Where you work" />
      <RegionFields regions={regions} onCountryChange={changeCountry} />
      <SetupAccountMenu />
    </StepLayout>
  )
}
