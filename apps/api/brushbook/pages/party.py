"""The page on which each member of a party fills in the intake form. It never shows a stored answer."""

from flask import redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from marshmallow import EXCLUDE, Schema

from brushbook.database.records import lock_business
from brushbook.forms.answers import InvalidAnswersError, load_answers
from brushbook.pages.blueprint import PageBlueprint
from brushbook.pages.form_inputs import read_answers
from brushbook.party.models import PartyLink
from brushbook.party.operations import get_link_by_token_or_404, submit_answer
from brushbook.party.questions import list_fields
from brushbook.web.fields import MAX_NAME_LENGTH, Line, Name
from brushbook.web.rate_limits import limit_by_address_and_account

ANSWER_PREFIX = "answer-"
ERROR_BY_FIELD_NAME = {
    "name": f"Enter your name, in up to {MAX_NAME_LENGTH} characters.",
    "phone": "Enter a phone number, or leave this empty.",
}

blueprint = PageBlueprint("party_page", __name__, url_prefix="/party")


class PersonSchema(Schema):
    name = Name(required=True)
    phone = Line(40, load_default="")


PERSON_SCHEMA = PersonSchema(unknown=EXCLUDE)


@blueprint.get("/<token>")
def show_form(token: str) -> str:
    return _render_form(get_link_by_token_or_404(token), {})


@blueprint.post("/<token>")
@limit_by_address_and_account("60/hour", "100/hour", lambda: request.path)
def submit_form(token: str) -> ResponseReturnValue:
    link = get_link_by_token_or_404(token)
    fields, form = list_fields(link), request.form.to_dict()
    errors = {name: ERROR_BY_FIELD_NAME[name] for name in PERSON_SCHEMA.validate(form)}
    try:
        answers = load_answers(fields, read_answers(fields, ANSWER_PREFIX), ANSWER_PREFIX)
    except InvalidAnswersError as error:
        errors |= error.field_errors
    if errors:
        return _render_form(link, errors), 422

    lock_business(link.booking.business)
    submit_answer(link, **PERSON_SCHEMA.load(form), answers=answers)
    return redirect(url_for(".show_confirmation", token=token), 303)


@blueprint.get("/<token>/sent")
def show_confirmation(token: str) -> str:
    return render_template("party/sent.html", business=get_link_by_token_or_404(token).booking.business, token=token)


def _render_form(link: PartyLink, errors: dict[str, str]) -> str:
    fields = list_fields(link)
    return render_template(
        "party/form.html",
        business=link.booking.business,
        client_name=link.booking.client.name,
        start_at=link.booking.start_at,
        fields=fields,
        answers=read_answers(fields, ANSWER_PREFIX),
        prefix=ANSWER_PREFIX,
        errors=errors,
    )
