"""Identifies a person across bookings. A party member is a new row in each booking."""

from dataclasses import dataclass
from uuid import UUID

from brushbook.bookings.models import Booking, PartyMember
from brushbook.clients.normalization import normalize_text


@dataclass(frozen=True)
class Person:
    """A client or, with `member_name`, someone without a client record in that client's bookings."""

    client_id: UUID
    member_name: str = ""


def identify_person(booking: Booking, member: PartyMember | None) -> Person:
    if member is not None and member.client_id is not None:
        return Person(member.client_id)
    if member is None or normalize_text(member.name) == booking.client.normalized_name:
        return Person(booking.client_id)
    return Person(booking.client_id, member.name)
