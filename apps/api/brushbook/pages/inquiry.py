"""The booking page's "Ask about a date" form."""

from flask import abort, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from marshmallow import EXCLUDE

from brushbook.businesses.models import Business, WorkType
from brushbook.database.records import lock_business
from brushbook.inquiries.operations import submit_inquiry
from brushbook.inquiries.schemas import MAX_HEADCOUNT, MAX_MESSAGE_LENGTH, InquiryFormSchema
from brushbook.pages.blueprint import PageBlueprint
from brushbook.pages.book.details_form import ERROR_BY_FIELD_NAME as CONTACT_ERROR_BY_FIELD_NAME
from brushbook.pages.book.selection import Selection, read_empty_selection
from brushbook.projects.models import ProjectKind
from brushbook.public.rate_limits import limit_bookings
from brushbook.web.fields import MAX_NAME_LENGTH

ERROR_BY_FIELD_NAME = {
    **CONTACT_ERROR_BY_FIELD_NAME,
    "kind": "Choose a wedding or a shoot.",
    "date": "Choose today or a later date.",
    "ready_by": "Enter a time, such as 13:00.",
    "headcount": f"Enter a number from 1 to {MAX_HEADCOUNT}.",
    "venue": f"Keep the venue under {MAX_NAME_LENGTH} characters.",
    "message": f"Keep your message under {MAX_MESSAGE_LENGTH:,} characters.",
}
FORM_SCHEMA = InquiryFormSchema(unknown=EXCLUDE)

blueprint = PageBlueprint("inquiry_page", __name__, url_prefix="/book")


@blueprint.get("/<slug>/ask")
def show_form(slug: str) -> str:
    return _render_form(read_empty_selection(slug), {})


@blueprint.post("/<slug>/ask")
@limit_bookings
def submit_form(slug: str) -> ResponseReturnValue:
    selection = read_empty_selection(slug)
    if selection.preview_token:
        abort(403)
    # A browser submits each line break as two characters and counts it as one.
    form = {name: value.replace("\r\n", "\n") for name, value in request.form.items()}
    if errors := _validate_form(selection.business, form):
        return _render_form(selection, errors), 422

    values = FORM_SCHEMA.load(form)
    ready_by = values.pop("ready_by")
    lock_business(selection.business)
    submit_inquiry(selection.business, {**values, "ready_by_min": ready_by.hour * 60 + ready_by.minute})
    return redirect(url_for(".show_confirmation", slug=slug), 303)


@blueprint.get("/<slug>/ask/sent")
def show_confirmation(slug: str) -> str:
    return render_template("inquiry/sent.html", business=read_empty_selection(slug).business)


def _validate_form(business: Business, form: dict[str, str]) -> dict[str, str]:
    invalid_names = set(FORM_SCHEMA.validate(form))
    if "date" not in invalid_names and FORM_SCHEMA.fields["date"].deserialize(form["date"]) < business.today:
        invalid_names.add("date")
    return {name: ERROR_BY_FIELD_NAME[name] for name in invalid_names}


def _get_default_kind(business: Business) -> ProjectKind:
    work_types = set(business.work_types)
    works_on_shoots = bool(work_types & {WorkType.EDITORIAL, WorkType.SPECIAL_EFFECTS})
    return ProjectKind.PRODUCTION if works_on_shoots and WorkType.BRIDAL not in work_types else ProjectKind.WEDDING


def _render_form(selection: Selection, errors: dict[str, str]) -> str:
    return render_template(
        "inquiry/form.html",
        business=selection.business,
        selection=selection,
        form=request.form,
        kind=request.form.get("kind") or _get_default_kind(selection.business),
        errors=errors,
        max_headcount=MAX_HEADCOUNT,
        max_message_length=MAX_MESSAGE_LENGTH,
    )
