from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import InstrumentedAttribute

from brushbook.bookings.models import Booking
from brushbook.businesses.models import Business
from brushbook.clock import get_now

RECENT_PERIOD = timedelta(days=7)


def select_upcoming(
    column: InstrumentedAttribute[UUID] | InstrumentedAttribute[UUID | None], business: Business
) -> Select[UUID | None]:
    """Select `column` of the bookings whose related records the app keeps for offline use."""
    return select(column).where(Booking.business_id == business.id, Booking.start_at >= get_now() - RECENT_PERIOD)
