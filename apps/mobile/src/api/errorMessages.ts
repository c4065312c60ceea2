import { ApiError } from './ApiError'

const DEFAULT_MESSAGE = 'Something went wrong. Please try again.'

/** The user's words for each error code. */
const ERROR_MESSAGES: Record<string, string> = {
  already_converted: 'This quote already has an invoice.',
  already_exists: 'That already exists.',
  answer_too_long: 'An answer is too long for the profile. Copy it there yourself.',
  application_plan_already_exists:
    'This day was planned on another device. Edit that plan instead.',
  body_too_large: 'That is too large to save.',
  booking_closed: 'This booking is cancelled or was missed, so it takes no paperwork.',
  booking_conflict: 'This time overlaps another booking.',
  booking_not_missed: 'This booking has been reopened, so there is no fee to charge.',
  card_payments_unavailable: 'Card payments aren’t offered yet.',
  child_not_found: 'Part of this was removed on another device.',
  client_email_missing: 'Add an email address, or share the link instead.',
  code_invalid: 'That link has expired or was already used. Ask for a new one.',
  consent_required: 'Confirm the client’s consent before publishing this photo.',
  consent_withdrawn: 'This client withdrew their consent, so the photo stays private.',
  corrupt_file: 'This file is damaged and can’t be opened.',
  country_unsupported: 'Stripe doesn’t take businesses in your country yet.',
  currency_locked: 'Your currency can’t change once you have quotes, invoices or payments.',
  currency_unsupported: 'Cards can’t be taken in your currency.',
  deposit_exceeds_total: 'The deposit is more than the total.',
  discount_exceeds_subtotal: 'The discount is more than the subtotal.',
  document_empty: 'Add a line item first.',
  document_locked: 'This has been paid, accepted or voided, so it can’t be changed.',
  document_not_draft: 'This has already been sent. Void it and make a new one instead.',
  email_taken: 'That email now belongs to another account.',
  email_unverified: 'Confirm your email first. We sent you a link.',
  expense_invoiced: 'This expense is on an invoice. Remove its line there first.',
  export_not_ready: 'Your export isn’t ready yet. Try again in a moment.',
  file_missing: 'This file is no longer on this phone.',
  file_not_saved: 'This phone couldn’t store the file. Free up some space and try again.',
  file_too_large: 'This file is larger than 40 MB.',
  form_not_submitted: 'This form hasn’t been filled in yet.',
  hold_not_challenged: 'This hold was confirmed or released, or its challenge has ended.',
  import_empty: 'There are no clients in that file.',
  import_no_name_column: 'Choose the column that holds names.',
  import_too_many_rows: 'That file has over 20,000 rows. Split it and import each part.',
  import_unreadable:
    'That file can’t be read. Save it as CSV, Excel (.xlsx) or vCard and try again.',
  inquiry_not_open: 'This inquiry has already been answered.',
  invalid_credentials: 'That email and password don’t match.',
  invalid_transition: 'Its status has already changed, so this no longer applies.',
  limit_exceeded: 'That is more than Brushbook can save in one go.',
  look_already_exists: 'This person’s look was recorded on another device. Edit that one instead.',
  merge_fields_unresolved: 'A merge field is unknown or has no value. Check the preview.',
  merged_notes_too_long: 'Together their notes are too long. Shorten one set, then merge.',
  network_error: 'You’re offline. Check your connection and try again.',
  not_an_image: 'This has to be a photo, not a PDF.',
  not_found: 'This no longer exists. It may have been deleted on another device.',
  number_already_used: 'That number has been used. Choose a higher one.',
  paperwork_empty: 'Choose at least one step.',
  payment_disputed: 'A disputed payment can’t be refunded. Answer the dispute in Stripe.',
  payment_not_manual: 'Only a payment that you recorded yourself can be changed here.',
  payment_not_received: 'This payment was reversed or never arrived.',
  payment_provider_refused: 'Stripe refused this. Your Stripe dashboard will say why.',
  payment_provider_unavailable:
    'Stripe isn’t answering. Try again in a moment; nothing will happen twice.',
  plan_limit_reached: 'You’ve reached the limit of the free plan.',
  publish_blocked: 'Add a visible service and a booking window',
  purchase_invalid: 'The store couldn’t confirm this purchase. Tap Restore to try again.',
  purchase_of_another_business: 'That subscription belongs to another Brushbook account.',
  quote_expired: 'This quote has expired. Extend its date, then send it.',
  rate_limited: 'Too many attempts. Wait a minute and try again.',
  record_locked: 'This is locked and can’t be changed any more.',
  refund_exceeds_payment: 'That is more than is left to refund.',
  sent_document_locked: 'This has been signed or filled in, so it can’t be changed.',
  service_unavailable: 'Brushbook is unavailable right now. Try again in a moment.',
  slug_taken: 'That page address is taken. Try another.',
  storage_full:
    'Brushbook’s storage is full. Your file is safe on this phone, and we’ll keep trying.',
  template_empty: 'This template is empty. Add its terms or questions first.',
  store_unavailable: 'We couldn’t reach the store. Any purchase is safe, and we’ll check again.',
  source_already_invoiced: 'One of these lines is already on another invoice. Remove it here.',
  timeline_exists: 'This booking got a timeline on another device. Discard this one to see it.',
  timeout: 'That took too long. Check your connection and try again.',
  too_many_pixels: 'This photo is larger than 110 megapixels.',
  total_too_large: 'The total is too large.',
  unexpected_response: 'We couldn’t reach Brushbook. Try again in a moment.',
  unsupported_file: 'This file type isn’t supported. Use a JPEG, PNG, WebP or HEIC photo.',
  unsynced_edits: 'An earlier edit to this hasn’t been saved. Resolve it under Sync first.',
  validation_failed: 'Some details need correcting.',
  wrong_password: 'That isn’t your current password.',
}

export function getMessageForCode(code: string): string {
  return ERROR_MESSAGES[code] ?? DEFAULT_MESSAGE
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? getMessageForCode(error.code) : DEFAULT_MESSAGE
}
