import { parsePhoneNumberFromString } from 'libphonenumber-js/min'

/** Formats an E.164 number, nationally when it belongs to `country`. Other text is unchanged. */
export function formatPhone(phone: string, country: string): string {
  const number = parsePhoneNumberFromString(phone, { extract: false })
  if (!number) return phone
  const isDomestic = number.getPossibleCountries().some((candidate) => candidate === country)
  return isDomestic ? number.formatNational() : number.formatInternational()
}
