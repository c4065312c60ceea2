"""Copies the answers that the artist approves to the client's profile."""

from collections.abc import Collection

from brushbook.clients.merging import JOINED_FIELD_NAMES
from brushbook.clients.operations import update_client
from brushbook.clients.schemas import ClientUpdateSchema
from brushbook.clock import get_now
from brushbook.errors import ConflictError, UnprocessableError
from brushbook.forms.answers import ProfileField, is_negative, list_answer_rows
from brushbook.forms.models import SentDocument, SentDocumentStatus
from brushbook.sync.edits import Edit, Values

CLIENT_SCHEMA = ClientUpdateSchema()


def review_form(form: SentDocument, field_ids: Collection[str]) -> SentDocument:
    """Apply the answers to `field_ids` and mark the form as reviewed, which ends its allergy alert."""
    if form.status is not SentDocumentStatus.SUBMITTED:
        raise ConflictError("form_not_submitted", f"SentDocument id={form.id} has status={form.status}")
    changes = _build_profile_changes(form, field_ids)
    if errors := CLIENT_SCHEMA.validate(changes):
        field_names = sorted(errors)
        message = f"The new value of {', '.join(field_names)} exceeds its length limit"
        raise UnprocessableError("answer_too_long", message, {"field_names": field_names})
    # The changes build on the current profile, so they count as made now, even when they were queued.
    update_client(form.business, form.client, CLIENT_SCHEMA.load(changes), Edit())
    form.reviewed_at = form.reviewed_at or get_now()
    form.client.mark_updated()
    return form


def _build_profile_changes(form: SentDocument, field_ids: Collection[str]) -> Values:
    """Notes and allergies are appended to, so that an answer never erases what the artist recorded."""
    changes: Values = {}
    for row in list_answer_rows(form.fields, form.answers):
        name = row.profile_field
        if name is None or row.field_id not in field_ids:
            continue
        if name == ProfileField.PHOTO_CONSENT:
            changes[name] = form.answers[row.field_id]
        elif not is_negative(row.text):
            current_text = changes.get(name, getattr(form.client, name))
            changes[name] = _append_line(current_text, row.text) if name in JOINED_FIELD_NAMES else row.text
    return changes


def _append_line(text: str, line: str) -> str:
    is_recorded = f"\n{line.casefold()}\n" in f"\n{text.casefold()}\n"
    return text if is_recorded else f"{text}\n{line}".strip()
