import { hasErrorCode } from '@/api/ApiError'
import { MAX_IMPORT_MEGABYTES, type ImportField } from '@/api/clientImport'
import { getErrorMessage } from '@/api/errorMessages'
import type { ImportWarning, SkippedRow } from '@/api/generated'

export type ReportedRow = SkippedRow | ImportWarning

export const FIELD_LABELS: Record<ImportField, string> = {
  ignore: 'Don’t import',
  name: 'Full name',
  first_name: 'First name',
  middle_name: 'Middle name',
  last_name: 'Last name',
  email: 'Email',
  phone: 'Phone',
  address: 'Address',
  access_notes: 'Parking and access',
  allergies: 'Allergies',
  skin_type: 'Skin type',
  undertone: 'Undertone',
  skin_notes: 'Skin notes',
  preferences: 'Preferences',
  products_used: 'Products used',
  private_notes: 'Private notes',
  photo_consent: 'Photo consent',
  company: 'Company name',
  is_company: 'Is a company',
  billing_contact: 'Billing contact',
  billing_email: 'Billing email',
  billing_address: 'Billing address',
  is_deposit_exempt: 'Pays no deposit',
  is_booking_blocked: 'Can’t book online',
  is_archived: 'Is archived',
}

export const REASON_LABELS: Record<ReportedRow['reason'], string> = {
  no_name: 'No name',
  total_row: 'A totals line, not a client',
  already_exists: 'Already one of your clients',
  repeated_in_file: 'Appears earlier in this file',
  too_long: 'A name or note is too long',
  plan_limit: 'Over the free plan’s client limit',
  invalid_email: 'The email isn’t valid, so it went into private notes',
  rounded_phone: 'The spreadsheet rounded the phone number, so it went into private notes',
}

export function describeImportError(error: unknown): string {
  if (hasErrorCode(error, 'import_malformed_row')) {
    return `Row ${String(error.details.row_number)} can’t be read. Check it for a stray quotation mark, then choose the file again.`
  }
  if (hasErrorCode(error, 'body_too_large')) {
    return `That file is over ${MAX_IMPORT_MEGABYTES} MB. Split it, or export it without photos.`
  }
  return getErrorMessage(error)
}
