from sqlalchemy import exists, select

from brushbook.bookings.models import Booking
from brushbook.bookings.upcoming import select_upcoming
from brushbook.businesses.models import Business
from brushbook.database.pagination import Page, paginate
from brushbook.database.records import add_record, get_record_or_404
from brushbook.database.session import db
from brushbook.errors import ConflictError, InvalidFieldError, NotFoundError
from brushbook.sync.edits import Edit, Values, apply_changes
from brushbook.timelines.models import Timeline
from brushbook.tokens import generate_token


def list_timelines(business: Business, query: Values) -> Page[Timeline]:
    statement = select(Timeline).where(Timeline.business_id == business.id)
    if "booking_id" in query:
        booking = get_record_or_404(Booking, business, query["booking_id"])
        statement = statement.where(Timeline.booking_id == booking.id)
    if query.get("upcoming"):
        statement = statement.where(Timeline.booking_id.in_(select_upcoming(Booking.id, business)))
    return paginate(statement, (Timeline.created_at, Timeline.id), query)


def create_timeline(business: Business, values: Values) -> Timeline:
    booking = get_record_or_404(Booking, business, values["booking_id"])
    if db.session.scalar(select(exists().where(Timeline.booking_id == booking.id))):
        raise ConflictError("timeline_exists", f"Booking id={booking.id} already has a timeline")
    timeline = Timeline(**values)
    _validate_artist_indexes(timeline)
    return add_record(business, timeline)


def update_timeline(timeline: Timeline, changes: Values, edit: Edit) -> Timeline:
    apply_changes(timeline, changes, edit)
    _validate_artist_indexes(timeline)
    return timeline


def delete_timeline(timeline: Timeline) -> None:
    db.session.delete(timeline)


def share_timeline(timeline: Timeline) -> Timeline:
    timeline.public_token = timeline.public_token or generate_token()
    return timeline


def revoke_link(timeline: Timeline) -> Timeline:
    timeline.public_token = None
    return timeline


def get_timeline_by_token_or_404(token: str) -> Timeline:
    timeline = db.session.scalar(select(Timeline).where(Timeline.public_token == token))
    if timeline is None:
        raise NotFoundError("No timeline has this token")
    return timeline


def _validate_artist_indexes(timeline: Timeline) -> None:
    artist_count = len(timeline.artist_names)
    if any((entry["artist_index"] or 0) >= artist_count for entry in timeline.entries):
        raise InvalidFieldError("entries", f"Each artist_index must be below artist_count={artist_count}.")
