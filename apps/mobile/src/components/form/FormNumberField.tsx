import { formatDecimal, parseDecimal } from '@/formatting/money'

import { getDeviceLocale } from '../deviceLocale'
import { FormParsedField, type FormInputProps } from './FormParsedField'

type Props = FormInputProps & { maxDecimals?: number }

function getInputProps(maxDecimals: number) {
  const decimals = maxDecimals === 1 ? '1 decimal' : `${maxDecimals} decimals`
  return maxDecimals === 0
    ? ({
        keyboardType: 'number-pad',
        maxLength: 12,
        invalidMessage: 'Enter a whole number',
      } as const)
    : ({
        keyboardType: 'decimal-pad',
        maxLength: 12,
        invalidMessage: `Enter a number with up to ${decimals}`,
      } as const)
}

/** The form value is a non-negative number, or null. */
export function FormNumberField({ maxDecimals = 0, ...props }: Props) {
  const locale = getDeviceLocale()

  function parseNumber(text: string): number | null {
    const decimal = parseDecimal(text, locale, maxDecimals)
    return decimal === null ? null : Number(decimal)
  }

  return (
    <FormParsedField
      {...getInputProps(maxDecimals)}
      {...props}
      parse={parseNumber}
      format={(value) => formatDecimal(String(value), locale)}
    />
  )
}

/** The form value is an exact decimal string such as '1.5', or null. */
export function FormDecimalField({ maxDecimals = 3, ...props }: Props) {
  const locale = getDeviceLocale()

  return (
    <FormParsedField
      {...getInputProps(maxDecimals)}
      {...props}
      parse={(text) => parseDecimal(text, locale, maxDecimals)}
      format={(decimal) => formatDecimal(decimal, locale)}
    />
  )
}
