import unicodedata

import phonenumbers


def normalize_text(text: str) -> str:
    """Return `text` without case, accents or repeated whitespace, for comparing and sorting."""
    decomposed = unicodedata.normalize("NFKD", text.casefold())
    return " ".join("".join(character for character in decomposed if not unicodedata.combining(character)).split())


def normalize_phone(phone: str | None, country: str) -> str | None:
    """Return `phone` in E.164 form, or as typed when it is not a complete number without an extension."""
    if not phone:
        return None
    try:
        number = phonenumbers.parse(phone, country)
    except phonenumbers.NumberParseException:
        return phone
    is_complete = phonenumbers.is_possible_number_with_reason(number) == phonenumbers.ValidationResult.IS_POSSIBLE
    if not is_complete or number.extension:
        return phone
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
