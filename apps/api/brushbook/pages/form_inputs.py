"""Reads what the `form_fields` macro of templates/sign/parts.html submits."""

from collections.abc import Sequence

from flask import request

from brushbook.forms.answers import Answer, FieldType, FormField


def read_answers(fields: Sequence[FormField], prefix: str) -> dict[str, Answer]:
    """Return the posted answers by field id, not yet validated. Each input's name is `prefix` and the id."""
    return {field["id"]: _read_answer(field, f"{prefix}{field['id']}") for field in fields}


def _read_answer(field: FormField, name: str) -> Answer:
    if field["type"] == FieldType.CHECKBOX:
        return name in request.form
    if field["type"] == FieldType.CHOICE and field["multiple"]:
        return request.form.getlist(name)
    # A browser submits each line break as two characters and counts it as one.
    return request.form.get(name, "").replace("\r\n", "\n")
