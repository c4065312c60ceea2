import {
  formatMoneyInput,
  getCurrencySymbol,
  parseMoney,
  type MoneyFormat,
} from '@/formatting/money'

import { FormParsedField, type FormInputProps } from './FormParsedField'

type Props = FormInputProps & { moneyFormat: MoneyFormat }

/** The form value is an amount in minor units, or null. */
export function FormMoneyField({ moneyFormat, ...props }: Props) {
  return (
    <FormParsedField
      keyboardType={moneyFormat.exponent === 0 ? 'number-pad' : 'decimal-pad'}
      prefix={getCurrencySymbol(moneyFormat)}
      {...props}
      parse={(text) => parseMoney(text, moneyFormat)}
      format={(cents) => formatMoneyInput(cents, moneyFormat)}
      invalidMessage={`Enter an amount like ${formatMoneyInput(12550, moneyFormat)}`}
    />
  )
}
