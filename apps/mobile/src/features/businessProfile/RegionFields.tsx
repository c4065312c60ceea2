import { useFormikContext } from 'formik'
import { useMemo } from 'react'
import { View } from 'react-native'

import type { Regions } from '@/api/generated'
import { FormNumberField, FormSelect, Select, useFormField } from '@/components'
import { formatTimeZoneName } from '@/formatting/time'

import type { BusinessFormValues } from './businessForm'

function buildOptions({ countries, currencies, timezones }: Regions) {
  return {
    countries: countries.map(({ code, name }) => ({ value: code, label: name })),
    currencies: currencies.map(({ code, name }) => ({ value: code, label: `${name} (${code})` })),
    timezones: timezones.map((name) => ({
      value: name,
      label: formatTimeZoneName(name),
      subtitle: name.replace(/_/g, ' '),
    })),
  }
}

type Props = { regions: Regions; onCountryChange: (countryCode: string) => void }

export function RegionFields({ regions, onCountryChange }: Props) {
  const { values } = useFormikContext<BusinessFormValues>()
  const { error: countryError } = useFormField('country')
  const options = useMemo(() => buildOptions(regions), [regions])

  return (
    <>
      <Select
        label="Country"
        options={options.countries}
        value={values.country}
        error={countryError}
        onChange={onCountryChange}
      />
      <FormSelect name="currency" label="Currency" options={options.currencies} />
      <View className="flex-row gap-3">
        <FormSelect
          name="timezone"
          label="Time zone"
          className="flex-[3]"
          options={options.timezones}
        />
        <FormNumberField
          name="tax_percent"
          label="Tax rate"
          placeholder="0"
          suffix="%"
          maxDecimals={3}
          className="flex-[2]"
        />
      </View>
    </>
  )
}
