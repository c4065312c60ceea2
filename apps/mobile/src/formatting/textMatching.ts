const PHONE_QUERY = /^[\d\s()+./-]+$/
const MIN_PHONE_DIGIT_COUNT = 3
const MIN_NATIONAL_DIGIT_COUNT = 4
// Letters that Unicode normalization does not decompose.
const PLAIN_LETTERS: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd' }

/** Removes case, accents and repeated whitespace. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøłđ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/’/g, "'")
    .replace(/\s+/g, ' ')
    .trim()
}

/** Returns a test of whether folded text holds every word of `query`, or its phone number. */
export function createTextMatcher(query: string): (foldedText: string) => boolean {
  const terms = foldText(query).split(/[\s,]+/)
  const phoneDigits = extractPhoneDigits(query)
  return (foldedText) =>
    terms.every((term) => foldedText.includes(term)) ||
    (phoneDigits !== null && foldedText.includes(phoneDigits))
}

function extractPhoneDigits(query: string): string | null {
  if (!PHONE_QUERY.test(query)) return null
  const digits = query.replace(/\(0\)|\D/g, '')
  // Numbers are stored in E.164 form, which has no trunk prefix (0) or international prefix (00).
  const nationalDigits = digits.replace(/^0+/, '')
  if (nationalDigits.length >= MIN_NATIONAL_DIGIT_COUNT) return nationalDigits
  return digits.length >= MIN_PHONE_DIGIT_COUNT ? digits : null
}
