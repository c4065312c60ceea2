"""Overlap checks. The caller of a check holds the business lock."""

from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, func, select

from brushbook.availability.slots import Interval
from brushbook.bookings.models import Booking
from brushbook.bookings.statuses import BLOCKING_STATUSES, BookingStatus
from brushbook.businesses.models import Business
from brushbook.database.session import db
from brushbook.errors import ConflictError

# The expression of the GiST index.
BUSY_RANGE = func.tstzrange(Booking.busy_start_at, Booking.busy_end_at)
# Built once, because every slot request runs it.
BUSY_INTERVALS_STATEMENT = select(Booking.id, Booking.busy_start_at, Booking.busy_end_at).where(
    Booking.business_id == bindparam("business_id"),
    Booking.status.in_(BLOCKING_STATUSES),
    BUSY_RANGE.bool_op("&&")(func.tstzrange(bindparam("start"), bindparam("end"))),
)


def build_overlap_filter(interval: Interval) -> ColumnElement[bool]:
    """Match bookings whose busy interval overlaps `interval`."""
    return BUSY_RANGE.bool_op("&&")(func.tstzrange(interval.start, interval.end))


def list_busy_intervals(business: Business, interval: Interval, ignored_booking_id: UUID | None) -> list[Interval]:
    parameters = {"business_id": business.id, "start": interval.start, "end": interval.end}
    rows = db.session.execute(BUSY_INTERVALS_STATEMENT, parameters)
    return [Interval(start, end) for booking_id, start, end in rows if booking_id != ignored_booking_id]


def list_conflicts(booking: Booking) -> list[Booking]:
    if booking.status not in BLOCKING_STATUSES:
        return []
    return [other for other in _list_overlapping_bookings(booking) if not _are_ranked_holds(booking, other)]


def can_confirm_automatically(booking: Booking) -> bool:
    """A hold that shares its time waits for the artist, who decides what happens to the other bookings."""
    return booking.status is BookingStatus.REQUESTED and not (booking.is_hold and _list_overlapping_bookings(booking))


def _list_overlapping_bookings(booking: Booking) -> list[Booking]:
    statement = (
        select(Booking)
        .where(
            Booking.business_id == booking.business_id,
            Booking.id != booking.id,
            Booking.status.in_(BLOCKING_STATUSES),
            build_overlap_filter(Interval(booking.busy_start_at, booking.busy_end_at)),
        )
        .order_by(Booking.start_at, Booking.created_at)
    )
    return list(db.session.scalars(statement))


def check_no_conflicts(booking: Booking) -> None:
    conflicts = list_conflicts(booking)
    if conflicts:
        message = f"Booking id={booking.id} overlaps {len(conflicts)} booking(s); send allow_conflict=true to save it"
        raise ConflictError("booking_conflict", message, {"conflicts": [_describe(other) for other in conflicts]})


def _are_ranked_holds(first: Booking, second: Booking) -> bool:
    return first.is_hold and second.is_hold and first.hold_rank != second.hold_rank


def _describe(booking: Booking) -> dict[str, str]:
    return {
        "id": str(booking.id),
        "client_name": booking.client.name,
        "start_at": booking.start_at.isoformat(),
        "end_at": booking.end_at.isoformat(),
        "busy_start_at": booking.busy_start_at.isoformat(),
        "busy_end_at": booking.busy_end_at.isoformat(),
    }
