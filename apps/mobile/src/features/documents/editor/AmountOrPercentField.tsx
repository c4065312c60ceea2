import { useFormikContext } from 'formik'
import { Pressable } from 'react-native'

import { FormMoneyField, FormNumberField, Icon, Text } from '@/components'
import { getCurrencySymbol } from '@/formatting/money'
import { useFormatters } from '@/formatting/useFormatters'

import type { DocumentFormValues } from './documentFormValues'

type Props = { name: 'discount' | 'deposit'; label: string; maxPercentDecimals: number }

/** Edits `<name>_cents` or `<name>_percent`. Switching the unit empties both. */
export function AmountOrPercentField({ name, label, maxPercentDecimals }: Props) {
  const { moneyFormat } = useFormatters()
  const { values, setValues } = useFormikContext<DocumentFormValues>()
  const isPercent = values[`${name}_unit`] === 'percent'

  function switchUnit() {
    void setValues({
      ...values,
      [`${name}_unit`]: isPercent ? 'amount' : 'percent',
      [`${name}_cents`]: null,
      [`${name}_percent`]: null,
    })
  }

  const unitButton = (
    <Pressable
      role="button"
      aria-label={`Enter the ${name} as ${isPercent ? 'an amount' : 'a percentage'}`}
      hitSlop={6}
      onPress={switchUnit}
      className="-mr-2 min-h-8 min-w-11 flex-row items-center justify-center gap-1 rounded-sm bg-primarySoft px-2 active:opacity-70"
    >
      <Text variant="label" weight="semibold" color="primary">
        {isPercent ? '%' : getCurrencySymbol(moneyFormat)}
      </Text>
      <Icon name="swap-horizontal" size={14} color="primary" />
    </Pressable>
  )
  const fieldProps = { label, placeholder: '0', trailing: unitButton, className: 'flex-1' }

  return isPercent ? (
    <FormNumberField {...fieldProps} name={`${name}_percent`} maxDecimals={maxPercentDecimals} />
  ) : (
    <FormMoneyField {...fieldProps} name={`${name}_cents`} prefix="" moneyFormat={moneyFormat} />
  )
}
