from datetime import datetime

from sqlalchemy import ColumnElement, false, or_, select
from sqlalchemy.orm import joinedload, selectinload

from brushbook.availability.slots import MINUTES_PER_DAY, Interval, build_local_interval
from brushbook.bookings.conflicts import build_overlap_filter, check_no_conflicts
from brushbook.bookings.descriptions import describe_location
from brushbook.bookings.events import Actor
from brushbook.bookings.items import merge_members_and_items
from brushbook.bookings.mail import notify_details_change, notify_status_change
from brushbook.bookings.models import Booking
from brushbook.bookings.schedule import calculate_duration_min, update_schedule
from brushbook.businesses.models import Business
from brushbook.clients.models import Client
from brushbook.database.pagination import Page, paginate
from brushbook.database.records import check_id_is_unused, get_record_or_404, insert_record
from brushbook.database.session import db
from brushbook.inquiries.models import Inquiry, InquiryStatus
from brushbook.projects.models import Project
from brushbook.series.models import Series
from brushbook.sync.edits import Edit, Values, apply_changes
from brushbook.tokens import generate_token
from brushbook.travel.operations import add_zone_values

NON_COLUMN_NAMES = ("items", "party_members", "end_at", "allow_conflict", "notify_client")


def list_bookings(business: Business, query: Values) -> Page[Booking]:
    statement = (
        select(Booking)
        .where(Booking.business_id == business.id)
        .options(joinedload(Booking.client), selectinload(Booking.items), selectinload(Booking.party_members))
    )
    if "status" in query:
        statement = statement.where(Booking.status.in_(query["status"]))
    if "client_id" in query:
        statement = statement.where(Booking.client_id == get_record_or_404(Client, business, query["client_id"]).id)
    if "project_id" in query:
        statement = statement.where(Booking.project_id == get_record_or_404(Project, business, query["project_id"]).id)
    if query.get("in_series"):
        statement = statement.where(Booking.series_id.is_not(None))
    if query.get("on_inquiry_dates"):
        statement = statement.where(_build_inquiry_dates_filter(business))
    if "start_at" in query and "end_at" in query:
        statement = statement.where(build_overlap_filter(Interval(query["start_at"], query["end_at"])))
    elif "start_at" in query:
        statement = statement.where(Booking.start_at >= query["start_at"])
    elif "end_at" in query:
        statement = statement.where(Booking.start_at < query["end_at"])
    return paginate(statement, (Booking.start_at, Booking.id), query, descending=query["order"] == "desc")


def _build_inquiry_dates_filter(business: Business) -> ColumnElement[bool]:
    dates = db.session.scalars(
        select(Inquiry.date).distinct().where(Inquiry.business_id == business.id, Inquiry.status == InquiryStatus.OPEN)
    )
    intervals = [build_local_interval(day, 0, MINUTES_PER_DAY, business.zone) for day in dates]
    return or_(false(), *map(build_overlap_filter, intervals))


def create_booking(business: Business, values: Values, edit: Edit, actor: Actor = Actor.ARTIST) -> Booking:
    values = add_zone_values(business, values)
    booking = Booking(**_get_column_values(values, values["start_at"]))
    if "id" in values:
        check_id_is_unused(Booking, business, booking.id)
    _apply_relations(business, booking, values, edit)
    insert_record(business, booking)
    if not values.get("allow_conflict"):
        check_no_conflicts(booking)
    if values.get("notify_client", True):
        notify_status_change(booking, None, actor)
    return booking


def update_booking(booking: Booking, changes: Values, edit: Edit, actor: Actor = Actor.ARTIST) -> Booking:
    changes = add_zone_values(booking.business, changes)
    previous_client_id, previous_details = booking.client_id, _get_mailed_details(booking)
    previous_claim = (booking.busy_start_at, booking.busy_end_at, booking.hold_rank)
    with db.session.no_autoflush:
        if "client_id" in changes:
            get_record_or_404(Client, booking.business, changes["client_id"])
        apply_changes(booking, _get_column_values(changes, changes.get("start_at", booking.start_at)), edit)
        _apply_relations(booking.business, booking, changes, edit)

    # An overlap that was saved earlier does not block an edit that leaves the busy interval unchanged.
    is_claim_changed = previous_claim != (booking.busy_start_at, booking.busy_end_at, booking.hold_rank)
    if is_claim_changed and not changes.get("allow_conflict"):
        check_no_conflicts(booking)
    are_details_changed = previous_details != _get_mailed_details(booking)
    if are_details_changed:
        booking.sequence += 1
    if booking.client_id != previous_client_id:
        _replace_manage_link(booking)
        notify_status_change(booking, None, actor)
    elif are_details_changed and changes.get("notify_client", True):
        notify_details_change(booking, actor)
    db.session.flush()
    return booking


def _get_mailed_details(booking: Booking) -> tuple[datetime, datetime, str]:
    return booking.start_at, booking.end_at, describe_location(booking)


def _replace_manage_link(booking: Booking) -> None:
    """The previous client loses access, and the new one does not see the previous one's details."""
    booking.manage_token = generate_token()
    booking.submitted_name = booking.submitted_email = booking.submitted_phone = booking.submitted_address = ""


def _get_column_values(values: Values, start_at: datetime) -> Values:
    column_values = {name: value for name, value in values.items() if name not in NON_COLUMN_NAMES}
    if "end_at" in values:
        column_values["custom_duration_min"] = values["end_at"] and calculate_duration_min(start_at, values["end_at"])
    return column_values


def _apply_relations(business: Business, booking: Booking, values: Values, edit: Edit) -> None:
    booking.client = get_record_or_404(Client, business, booking.client_id)
    if values.get("project_id"):
        get_record_or_404(Project, business, values["project_id"])
    if values.get("series_id"):
        get_record_or_404(Series, business, values["series_id"])
    merge_members_and_items(business, booking, values.get("party_members", []), values.get("items", []), edit)
    update_schedule(booking)
