from datetime import datetime
from urllib.parse import urlsplit

from flask import abort, redirect, request
from flask.typing import ResponseReturnValue

from brushbook.availability.open_slots import is_slot_open
from brushbook.card_payments.holds import find_held_booking
from brushbook.forms.answers import InvalidAnswersError
from brushbook.pages.blueprint import PageBlueprint
from brushbook.pages.book.details_form import InvalidDetailsError, load_booking_values, read_details
from brushbook.pages.book.selection import (
    LOCATION_CHANGED_MESSAGE,
    InvalidSelectionError,
    LocationMissingError,
    Selection,
    read_empty_selection,
    read_selection,
)
from brushbook.pages.book.steps import render_details_step, render_location_step, render_services_step, render_time_step
from brushbook.pages.time_picker import NO_TIME_MESSAGE, SLOT_TAKEN_MESSAGE, read_requested_date, read_start_at
from brushbook.public.operations import CheckoutUnavailableError, SlotUnavailableError, book_slot
from brushbook.public.rate_limits import limit_bookings
from brushbook.sync.idempotency import IdempotencyKeyReusedError

ALREADY_SENT_MESSAGE = (
    "You’ve already booked with this form, so we didn’t send it again. "
    "Look for the email about it, or start again to make another booking."
)
# The Back button then shows the same form with the same idempotency key, which `no-store` would replace.
DETAILS_HEADERS = {"Cache-Control": "private, no-cache"}

blueprint = PageBlueprint("book", __name__, url_prefix="/book")


@blueprint.get("/<slug>", strict_slashes=False)
def show_services(slug: str) -> str:
    return render_services_step(read_empty_selection(slug))


@blueprint.get("/<slug>/location")
def show_locations(slug: str) -> ResponseReturnValue:
    selection = read_selection(slug)
    if not selection.has_location_step:
        return redirect(selection.build_url(".show_times"), 303)
    return render_location_step(selection)


@blueprint.route("/<slug>/time", methods=["GET", "POST"])
def show_times(slug: str) -> str:
    return render_time_step(read_selection(slug), read_requested_date())


@blueprint.route("/<slug>/details", methods=["GET", "POST"])
def show_details(slug: str) -> ResponseReturnValue:
    selection, start_at = read_selection(slug), read_start_at()
    if start_at is None:
        return render_time_step(selection, None, NO_TIME_MESSAGE), 422
    is_open = is_slot_open(selection.business, selection.slot_request, start_at)
    # A held slot may be this visitor's own, who came back from the checkout. Their details will tell.
    if not is_open and find_held_booking(selection.business, start_at) is None:
        return _render_taken_slot(selection, start_at)
    return render_details_step(selection, start_at), DETAILS_HEADERS


@blueprint.post("/<slug>")
@limit_bookings
def submit_booking(slug: str) -> ResponseReturnValue:
    selection, start_at, details = read_selection(slug), read_start_at(), read_details()
    if selection.preview_token:
        abort(403)
    if start_at is None:
        return render_time_step(selection, None, NO_TIME_MESSAGE), 422
    try:
        values = load_booking_values(selection, start_at, details)
        result = book_slot(selection.business, values, details["idempotency_key"])
    except (InvalidDetailsError, InvalidAnswersError) as error:
        return render_details_step(selection, start_at, error.field_errors), 422
    except IdempotencyKeyReusedError:
        return render_details_step(selection, start_at, error=ALREADY_SENT_MESSAGE), 422
    except SlotUnavailableError:
        return _render_taken_slot(selection, start_at)
    except CheckoutUnavailableError as error:
        return redirect(f"{urlsplit(error.manage_url).path}/checkout?retry=1", 303)
    return redirect(result["checkout_url"] or urlsplit(result["manage_url"]).path, 303)


@blueprint.errorhandler(InvalidSelectionError)
def handle_invalid_selection(error: InvalidSelectionError) -> ResponseReturnValue:
    return render_services_step(error.selection, error.visitor_message), 422


@blueprint.errorhandler(LocationMissingError)
def handle_missing_location(error: LocationMissingError) -> ResponseReturnValue:
    """Render the location step instead of the time step while the selection has no location."""
    if "location" in request.values or request.method == "POST":
        return render_location_step(error.selection, LOCATION_CHANGED_MESSAGE), 422
    return render_location_step(error.selection)


def _render_taken_slot(selection: Selection, start_at: datetime) -> ResponseReturnValue:
    return render_time_step(selection, start_at.astimezone(selection.business.zone).date(), SLOT_TAKEN_MESSAGE), 409
