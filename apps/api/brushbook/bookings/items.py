"""A booking's child rows: its party members and the services booked for them."""

from collections.abc import Sequence

from brushbook.bookings.models import Booking, BookingItem, PartyMember
from brushbook.businesses.models import Business
from brushbook.clients.models import Client
from brushbook.database.records import get_record_or_404
from brushbook.errors import NotFoundError
from brushbook.services.models import PriceType, Service
from brushbook.sync.children import merge_children, require_child_fields
from brushbook.sync.edits import Edit, Values


def copy_service_values(service: Service) -> Values:
    return {
        "service_id": service.id,
        "name": service.name,
        "duration_min": service.duration_min,
        "buffer_min": service.buffer_min,
        "price_cents": service.price_cents if service.price_type is PriceType.FIXED else None,
    }


def merge_members_and_items(
    business: Business, booking: Booking, member_changes: Sequence[Values], item_changes: Sequence[Values], edit: Edit
) -> None:
    for change in member_changes:
        if change.get("client_id"):
            get_record_or_404(Client, business, change["client_id"])
    previous_member_ids = {member.id for member in booking.party_members}
    merge_children(booking.party_members, member_changes, edit, _build_member)
    merge_children(booking.items, [_add_service_values(business, item) for item in item_changes], edit, _build_item)

    member_names = {member.id: member.name for member in booking.party_members}
    for item in list(booking.items):
        if item.party_member_id is None:
            continue
        if item.party_member_id in member_names:
            item.party_member_name = member_names[item.party_member_id]
        elif item.party_member_id in previous_member_ids:
            booking.items.remove(item)
        else:
            raise NotFoundError(f"PartyMember id={item.party_member_id} does not exist in this booking")


def _add_service_values(business: Business, change: Values) -> Values:
    """Fill in what `change` omits from its service, and clear the member name of an unassigned item."""
    if "party_member_id" in change:
        change = {"party_member_name": None, **change}
    if change.get("service_id") is None:
        return change
    return {**copy_service_values(get_record_or_404(Service, business, change["service_id"])), **change}


def _build_member(values: Values) -> PartyMember:
    require_child_fields(values, "name")
    return PartyMember(**values)


def _build_item(values: Values) -> BookingItem:
    require_child_fields(values, "name", "duration_min")
    return BookingItem(**values)
