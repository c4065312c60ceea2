"""The fields that a column can be mapped to, and the headers that name them."""

import re
from enum import StrEnum

from brushbook.clients.normalization import normalize_text


class ImportField(StrEnum):
    IGNORE = "ignore"
    NAME = "name"
    FIRST_NAME = "first_name"
    MIDDLE_NAME = "middle_name"
    LAST_NAME = "last_name"
    EMAIL = "email"
    PHONE = "phone"
    ADDRESS = "address"
    ACCESS_NOTES = "access_notes"
    ALLERGIES = "allergies"
    SKIN_TYPE = "skin_type"
    UNDERTONE = "undertone"
    SKIN_NOTES = "skin_notes"
    PREFERENCES = "preferences"
    PRODUCTS_USED = "products_used"
    PRIVATE_NOTES = "private_notes"
    PHOTO_CONSENT = "photo_consent"
    COMPANY = "company"
    IS_COMPANY = "is_company"
    BILLING_CONTACT = "billing_contact"
    BILLING_EMAIL = "billing_email"
    BILLING_ADDRESS = "billing_address"
    IS_DEPOSIT_EXEMPT = "is_deposit_exempt"
    IS_BOOKING_BLOCKED = "is_booking_blocked"
    IS_ARCHIVED = "is_archived"


NAME_FIELDS = {ImportField.NAME, ImportField.FIRST_NAME, ImportField.LAST_NAME, ImportField.COMPANY}

# Matched against a header's letters only, without case or accents: "E-mail 1 - Value" is "emailvalue".
HEADER_PATTERNS = {
    ImportField.NAME: r"(full|display|contact)?name|clients?|customers?|contact|nomcomplet|nombrecompleto",
    ImportField.FIRST_NAME: r"(first|given|fore|f)name|first|vorname|prenom|nombre|nome|voornaam",
    ImportField.MIDDLE_NAME: r"(middle|additional)name",
    ImportField.LAST_NAME: r"(last|family|sur|l)name|last|nachname|nom(defamille)?|apellidos?|cognome|achternaam",
    ImportField.EMAIL: r"(primary|home|work|contact)?e?mail(address|adresse|value)?|courriel|correo(electronico)?",
    ImportField.PHONE: (
        r"(primary|home|work|business|day|evening|contact|other)?"
        r"(phone|mobile|cell|tel|telephone|telefono?|handy|portable|movil|whatsapp)(phone)?(number|no|nummer|value)?"
        r"|contactnumber"
    ),
    ImportField.ADDRESS: (
        r"(home|street|mailing|postal)?address(line|formatted)?|adresse|direccion"
        r"|(home)?(street|city|town|state|province|county|zip(code)?|post(al)?code)"
    ),
    ImportField.ACCESS_NOTES: r"(parking(and)?)?access(notes)?|parking(notes)?",
    ImportField.ALLERGIES: r"(known)?allerg(y|ies|ens|ien|ias)(notes|(and)?sensitivities)?|sensitivities",
    ImportField.SKIN_TYPE: r"skin(type)?",
    ImportField.UNDERTONE: r"(skin)?undertones?",
    ImportField.SKIN_NOTES: r"skin(notes?|concerns|conditions?)",
    ImportField.PREFERENCES: r"(makeup)?preferences?",
    ImportField.PRODUCTS_USED: r"products?(used)?",
    ImportField.PRIVATE_NOTES: r"(private|internal|general)?(notes?|memo|comments?|remarks?)|notiz(en)?|notas?",
    ImportField.PHOTO_CONSENT: r"(photo|portfolio)(consent|release)",
    ImportField.COMPANY: r"(company|organi[sz]ation|business)(name)?|firma|empresa|societe",
    ImportField.IS_COMPANY: r"iscompany",
    ImportField.BILLING_CONTACT: r"billing(contact|name)",
    ImportField.BILLING_EMAIL: r"billingemail(address)?",
    ImportField.BILLING_ADDRESS: r"billingaddress",
    ImportField.IS_DEPOSIT_EXEMPT: r"depositexempt",
    ImportField.IS_BOOKING_BLOCKED: r"(booking)?blocked",
    ImportField.IS_ARCHIVED: r"(is)?archived",
}
HEADER_EXPRESSIONS = {
    field: re.compile(rf"(clients?|customers?)?({pattern})") for field, pattern in HEADER_PATTERNS.items()
}


def match_header(header: str) -> ImportField:
    letters = re.sub(r"\(.*\)|[^a-z@]", "", normalize_text(header[:100]))
    matches = (field for field, expression in HEADER_EXPRESSIONS.items() if expression.fullmatch(letters))
    return next(matches, ImportField.IGNORE)
