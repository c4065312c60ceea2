from uuid import UUID

from brushbook.bookings.models import Booking
from brushbook.businesses.models import Business
from brushbook.database.records import get_record_or_404
from brushbook.errors import NotFoundError


def check_is_member(business: Business, booking_id: UUID | None, party_member_id: UUID) -> None:
    members = get_record_or_404(Booking, business, booking_id).party_members if booking_id else []
    if all(member.id != party_member_id for member in members):
        raise NotFoundError(f"PartyMember id={party_member_id} does not exist in booking_id={booking_id}")
