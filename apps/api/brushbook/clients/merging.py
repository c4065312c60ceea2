from typing import Any

from sqlalchemy import update

from brushbook.businesses.models import Business
from brushbook.clients.changes import delete_with_tombstone
from brushbook.clients.models import Client
from brushbook.clients.normalization import normalize_text
from brushbook.clients.references import list_referencing_columns
from brushbook.clients.schemas import ClientUpdateSchema
from brushbook.database.session import db
from brushbook.errors import InvalidFieldError, UnprocessableError
from brushbook.live.changes import record_change
from brushbook.portfolio.consent import unpublish_if_withdrawn
from brushbook.sync.edits import Edit, Values, apply_changes

JOINED_FIELD_NAMES = ("access_notes", "preferences", "allergies", "skin_notes", "private_notes")


def merge_clients(business: Business, client: Client, duplicate: Client) -> Client:
    """Move the details and linked records of `duplicate` to `client`, then delete `duplicate`."""
    if client.id == duplicate.id:
        raise InvalidFieldError("duplicate_id", "Must differ from the id of the client that is kept.")
    changes = _merge_fields(client, duplicate)
    if errors := ClientUpdateSchema().validate(changes):
        field_names = sorted(errors)
        message = f"The merged value of {', '.join(field_names)} exceeds its length limit"
        raise UnprocessableError("merged_notes_too_long", message, {"field_names": field_names})

    apply_changes(client, changes, Edit())
    if duplicate.archived_at is None:
        client.archived_at = None
    if client.possible_duplicate_of_id == duplicate.id:
        client.possible_duplicate_of_id = None
    db.session.flush()
    _move_references(business, client, duplicate)
    unpublish_if_withdrawn(client)
    delete_with_tombstone(duplicate)
    db.session.flush()
    # Columns that are computed from linked records now include the moved ones.
    db.session.refresh(client)
    return client


def _move_references(business: Business, client: Client, duplicate: Client) -> None:
    for column in list_referencing_columns():
        statement = update(column.table).where(column == duplicate.id).values({column: client.id})
        if db.session.connection().execute(statement).rowcount:
            record_change(business.id, column.table.name)


def _merge_fields(client: Client, duplicate: Client) -> Values:
    """Return the changes to `client`. A single value that differs is kept as a line of the private notes."""
    merged: Values = {}
    displaced_lines = []
    for name in ClientUpdateSchema().fields:
        kept_value, other_value = getattr(client, name), getattr(duplicate, name)
        merged[name] = kept_value or other_value
        if name in JOINED_FIELD_NAMES:
            merged[name] = _join_notes(kept_value, other_value)
        elif name == "photo_consent" and False in (kept_value, other_value):
            merged[name] = False
        elif isinstance(kept_value, list):
            merged[name] = list(dict.fromkeys([*kept_value, *other_value]))
        elif _is_different_text(kept_value, other_value):
            displaced_lines.append(f"Other {name.replace('_', ' ')}: {other_value}")
    merged["private_notes"] = _join_notes(merged["private_notes"], "\n".join(displaced_lines))
    return {name: value for name, value in merged.items() if value != getattr(client, name)}


def _join_notes(first: str, second: str) -> str:
    return "\n".join(dict.fromkeys(note for note in (first, second) if note))


def _is_different_text(first: Any, second: Any) -> bool:
    if not (first and second and isinstance(first, str)):
        return False
    return normalize_text(first) != normalize_text(second)
