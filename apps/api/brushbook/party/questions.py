from brushbook.forms.answers import FieldType, FormField, ProfileField
from brushbook.party.models import PartyLink

FIELD_DEFAULTS: FormField = {"type": FieldType.TEXT, "required": False, "options": [], "multiple": False}
STANDARD_FIELDS: list[FormField] = [
    {
        **FIELD_DEFAULTS,
        "id": "allergies",
        "label": "Do you have any allergies or sensitivities? Write “none” if not.",
        "required": True,
        "profile_field": ProfileField.ALLERGIES,
    },
    {
        **FIELD_DEFAULTS,
        "id": "skin_type",
        "label": "How would you describe your skin?",
        "type": FieldType.CHOICE,
        "options": ["Dry", "Normal", "Combination", "Oily", "Sensitive"],
        "profile_field": ProfileField.SKIN_TYPE,
    },
    {**FIELD_DEFAULTS, "id": "look", "label": "What look would you like?", "profile_field": ProfileField.PREFERENCES},
]


def list_fields(link: PartyLink) -> list[FormField]:
    return link.template.fields if link.template else STANDARD_FIELDS
