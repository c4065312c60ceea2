"""Renders the steps: services, location if the artist travels, time, details."""

from datetime import date, datetime

from flask import render_template, request

from brushbook.bookings.statuses import BookingStatus
from brushbook.pages.book.details_form import calculate_policy_hash, read_details
from brushbook.pages.book.intake_forms import list_typed_answers, read_intake_forms
from brushbook.pages.book.selection import Selection
from brushbook.pages.time_picker import build_time_picker
from brushbook.portfolio.gallery import list_public_items
from brushbook.public import catalog
from brushbook.public.operations import choose_initial_status
from brushbook.public.schemas import MAX_ADDRESS_LENGTH, MAX_MESSAGE_LENGTH

STRIP_LOOK_COUNT = 6


def render_services_step(selection: Selection, error: str | None = None) -> str:
    business = selection.business
    services = catalog.list_visible_services(business)
    return render_template(
        "book/services.html",
        business=business,
        selection=selection,
        services=[service for service in services if not service.is_add_on],
        add_ons=[service for service in services if service.is_add_on],
        looks=list_public_items(business, STRIP_LOOK_COUNT),
        checked_ids=request.values.getlist("service_id"),
        policies=catalog.list_policies(business),
        cutoff_text=catalog.describe_change_cutoff(business),
        error=error,
    )


def render_location_step(selection: Selection, error: str | None = None) -> str:
    typed_fields = _list_typed_fields()
    return render_template(
        "book/location.html",
        business=selection.business,
        selection=selection,
        checked_key=request.values.get("location"),
        form_method="post" if typed_fields else "get",
        hidden_fields=[*selection.list_service_fields(), *typed_fields],
        error=error,
    )


def render_time_step(selection: Selection, requested_date: date | None, error: str | None = None) -> str:
    typed_fields = _list_typed_fields()
    return render_template(
        "book/time.html",
        business=selection.business,
        selection=selection,
        picker=build_time_picker(selection.business, selection.slot_request, requested_date),
        form_method="post" if typed_fields else "get",
        hidden_fields=[*selection.list_fields(), *typed_fields],
        error=error,
    )


def render_details_step(
    selection: Selection, start_at: datetime, field_errors: dict[str, str] | None = None, error: str | None = None
) -> str:
    business = selection.business
    return render_template(
        "book/details.html",
        business=business,
        selection=selection,
        start_at=start_at.astimezone(business.zone),
        details=read_details(),
        intake_forms=read_intake_forms(selection),
        max_message_length=MAX_MESSAGE_LENGTH,
        max_address_length=MAX_ADDRESS_LENGTH,
        policies=catalog.list_policies(business),
        policy_hash=calculate_policy_hash(business),
        is_request=choose_initial_status(business, selection.services) is BookingStatus.REQUESTED,
        field_errors=field_errors or {},
        error=error,
    )


def _list_typed_fields() -> list[tuple[str, str]]:
    """After a POST, a step's forms post too, and carry the details that the visitor has typed."""
    return [*read_details().items(), *list_typed_answers()] if request.method == "POST" else []
