"""The intake forms that the chosen services ask for on the last step."""

from dataclasses import dataclass

from flask import request

from brushbook.forms.answers import Answer
from brushbook.forms.completion import BOOKING_ANSWERS_KEY, get_answer_prefix
from brushbook.forms.models import Template
from brushbook.forms.templates import list_required_forms
from brushbook.pages.book.selection import Selection
from brushbook.pages.form_inputs import read_answers


@dataclass(frozen=True)
class IntakeForm:
    template: Template
    prefix: str
    answers: dict[str, Answer]


def read_intake_forms(selection: Selection) -> list[IntakeForm]:
    """Return each form with the answers that this request posted."""
    prefixes = {template: get_answer_prefix(template) for template in list_required_forms(selection.services)}
    return [
        IntakeForm(template, prefix, read_answers(template.fields, prefix)) for template, prefix in prefixes.items()
    ]


def list_typed_answers() -> list[tuple[str, str]]:
    """Return the posted `(name, value)` pairs, which the time step carries in hidden inputs."""
    return [(name, value) for name, value in request.form.items(multi=True) if name.startswith(BOOKING_ANSWERS_KEY)]
