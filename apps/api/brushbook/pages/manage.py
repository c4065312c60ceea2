"""The client's own page of a booking: see it, add it to a calendar, move it or cancel it."""

from collections.abc import Callable
from dataclasses import replace
from datetime import date

from flask import Response, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue

from brushbook.bookings.calendar_file import CALENDAR_FILENAME, CALENDAR_MIMETYPE, build_client_calendar_file
from brushbook.bookings.descriptions import describe_location, describe_services
from brushbook.bookings.models import Booking, BookingKind
from brushbook.card_payments.payables import list_target_amounts
from brushbook.errors import NotFoundError
from brushbook.pages.blueprint import PageBlueprint
from brushbook.pages.paperwork import render_paperwork_page
from brushbook.pages.time_picker import (
    NO_TIME_MESSAGE,
    SLOT_TAKEN_MESSAGE,
    build_time_picker,
    read_requested_date,
    read_start_at,
)
from brushbook.payments.deposits import get_booking_deposit
from brushbook.public import client_changes
from brushbook.public.client_changes import ChangeNotAllowedError, get_booking_by_token, lock_booking_by_token
from brushbook.public.operations import SlotUnavailableError
from brushbook.public.prices import PriceSummary, summarize_booking_prices
from brushbook.public.rate_limits import limit_client_changes

CHANGE_NOT_ALLOWED_MESSAGE = "This booking can no longer be changed online."

blueprint = PageBlueprint("manage", __name__, url_prefix="/manage")


def render_booking_page(token: str) -> ResponseReturnValue | None:
    booking = client_changes.find_booking_by_token(token)
    return None if booking is None else _render_overview(booking)


# Each kind of token that opens at /manage/<token> has a renderer, which returns None for any other token.
MANAGE_PAGE_RENDERERS: tuple[Callable[[str], ResponseReturnValue | None], ...] = (
    render_booking_page,
    render_paperwork_page,
)


@blueprint.get("/<token>")
def show_page(token: str) -> ResponseReturnValue:
    for render_page in MANAGE_PAGE_RENDERERS:
        if page := render_page(token):
            return page
    raise NotFoundError("token is unknown or revoked")


@blueprint.get("/<token>/calendar.ics")
def download_calendar_file(token: str) -> Response:
    content = build_client_calendar_file(get_booking_by_token(token))
    headers = {"Content-Disposition": f"attachment; filename={CALENDAR_FILENAME}"}
    return Response(content, headers=headers, mimetype=CALENDAR_MIMETYPE)


@blueprint.get("/<token>/move")
def show_move_form(token: str) -> str:
    booking = get_booking_by_token(token)
    client_changes.check_client_can_change(booking)
    return _render_move_form(booking, read_requested_date())


@blueprint.post("/<token>/move")
@limit_client_changes
def move_booking(token: str) -> ResponseReturnValue:
    start_at = read_start_at()
    booking = lock_booking_by_token(token)
    if start_at is None:
        return _render_move_form(booking, None, NO_TIME_MESSAGE), 422
    try:
        client_changes.move_booking(booking, start_at)
    except SlotUnavailableError:
        return _render_move_form(booking, start_at.astimezone(booking.business.zone).date(), SLOT_TAKEN_MESSAGE), 409
    return redirect(url_for(".show_page", token=token, moved=1), 303)


@blueprint.get("/<token>/cancel")
def show_cancel_form(token: str) -> str:
    booking = get_booking_by_token(token)
    client_changes.check_client_can_change(booking)
    return _render_template("manage/cancel.html", booking)


@blueprint.post("/<token>/cancel")
@limit_client_changes
def cancel_booking(token: str) -> ResponseReturnValue:
    client_changes.cancel_booking(lock_booking_by_token(token))
    return redirect(url_for(".show_page", token=token), 303)


@blueprint.errorhandler(ChangeNotAllowedError)
def handle_refused_change(error: ChangeNotAllowedError) -> ResponseReturnValue:
    return _render_overview(error.booking, CHANGE_NOT_ALLOWED_MESSAGE), 409


def _render_overview(booking: Booking, error: str | None = None) -> str:
    return _render_template(
        "manage/overview.html",
        booking,
        prices=_summarize_prices(booking),
        card_amounts=list_target_amounts(booking),
        can_change=client_changes.can_client_change(booking),
        change_deadline=client_changes.get_change_deadline(booking),
        is_moved="moved" in request.args,
        error=error,
    )


def _render_move_form(booking: Booking, requested_date: date | None, error: str | None = None) -> str:
    business = booking.business
    shown_date = requested_date or booking.start_at.astimezone(business.zone).date()
    picker = build_time_picker(business, client_changes.build_move_request(booking), shown_date, booking.id)
    return _render_template("manage/move.html", booking, picker=picker, error=error)


def _render_template(template_name: str, booking: Booking, **context: object) -> str:
    return render_template(
        template_name,
        business=booking.business,
        booking=booking,
        services_text=describe_services(booking),
        location_text=describe_location(booking),
        **context,
    )


def _summarize_prices(booking: Booking) -> PriceSummary | None:
    """A party or a production is priced by its quote or invoice."""
    if booking.kind is not BookingKind.SINGLE:
        return None
    deposit = get_booking_deposit(booking)
    prices = summarize_booking_prices(booking, deposit)
    # Whether the booking itself asks for a deposit depends on the client's record, which the visitor must not see.
    return prices if deposit.document else replace(prices, deposit_cents=0)
